import type {VideoTools} from '@/types/video';

export const encode: VideoTools['encode'] = async job =>
  (await import('./encodeVideo')).encodeVideo(job);
