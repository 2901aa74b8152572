import type {TimelapseSettings} from '@/types/video';

export const DEFAULT_TIMELAPSE: TimelapseSettings = {
  secondsPerPhoto: 0.5,
  transition: 'cut',
  aspect: 'portrait',
  labels: true,
  fit: 'fill',
  bgColor: '#000000',
};
