import type {TimelapseSettings} from '@/types/video';

export const DEFAULT_TIMELAPSE: TimelapseSettings = {
  secondsPerPhoto: 0.5,
  transition: 'cut',
  aspect: null,
  labels: true,
  fit: 'fill',
  bgColor: '#000000',
};

/** A tag's measures: its margin in short sides of the video, the rest in ems. */
export const VIDEO_TAG = {margin: 0.04, padding: 0.6, height: 1.7};
export const DIVIDER_PX = 6;

/** How long a phone's encoder page may say nothing before its render fails. */
export const ENCODER_PATIENCE_S = 45;
