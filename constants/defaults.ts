import type {
  CameraSettings,
  Entitlement,
  ProjectDraft,
  Settings,
  TimelapseSettings,
} from '@/types/records';

export const DEFAULT_DRAFT: ProjectDraft = {
  name: '',
  note: '',
  frequency: 'daily',
  frequencyDays: null,
  reminderOn: false,
  reminderTime: '09:00',
};

export const DEFAULT_CAMERA: CameraSettings = {
  lens: 'back',
  ghost: 'first',
  opacity: 40,
  guide: 'none',
  timerSeconds: 0,
  flipGhost: {front: false, back: false},
};

export const DEFAULT_TIMELAPSE: TimelapseSettings = {
  secondsPerPhoto: 0.5,
  transition: 'cut',
  aspect: 'portrait',
  labels: true,
  fit: 'fill',
  bgColor: '#000000',
};

export const DEFAULT_SETTINGS: Settings = {
  appLock: false,
  backupReminderDays: null,
  lastBackupAt: null,
  summaryOn: false,
  newestFirst: false,
};

export const NO_ENTITLEMENT: Entitlement = {
  premium: false,
  productId: null,
  expiresAt: null,
  lastCheckedAt: 0,
};
