import {loadSkiaTools} from '@/services/skia/loadSkiaTools';
import type {VideoTools} from '@/types/video';

import {encode} from './encoder';

export const video: VideoTools = {
  openPainter: async plan => (await loadSkiaTools()).openPainter(plan),
  encode,
};
