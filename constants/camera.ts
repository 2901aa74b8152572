import type {CameraSettings} from '@/types/camera';

export const DEFAULT_CAMERA: CameraSettings = {
  lens: 'back',
  ghost: 'first',
  ghostPhotoId: null,
  opacity: 40,
  guide: 'none',
  timerSeconds: 0,
  flipGhost: {front: false, back: false},
  light: {front: false, back: false},
};

/** Zoom is a crop, so further in than this too few pixels are left. */
export const MAX_ZOOM = 3;
