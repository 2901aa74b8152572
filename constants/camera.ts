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
