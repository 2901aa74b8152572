/** Milliseconds since 1970 UTC. */
export type Instant = number;

/** What a clock on the wall showed, encoded as if that wall were in UTC. */
export type WallTime = number;

/** A calendar date, as days since 1 January 1970. */
export type CalendarDay = number;

export type Frequency = 'none' | 'daily' | 'everyNDays' | 'weekly' | 'monthly';

export type ProjectDraft = {
  name: string;
  note: string;
  frequency: Frequency;
  frequencyDays: number | null;
  reminderOn: boolean;
  /** "HH:mm" */
  reminderTime: string;
};

export type Project = ProjectDraft & {
  id: string;
  /** Null means the latest photo. */
  coverPhotoId: string | null;
  status: 'active' | 'memory';
  pinned: boolean;
  camera: CameraSettings;
  createdAt: Instant;
  updatedAt: Instant;
};

/** Offsets are fractions of the photo's size; rotation is degrees clockwise. */
export type Transform = {
  scale: number;
  dx: number;
  dy: number;
  rotation: number;
};

export type Dated = {takenAt: Instant; utcOffsetMin: number};

export type Photo = Dated & {
  id: string;
  projectId: string;
  /** Relative to the journal's folder, and never reused for other bytes. */
  fileUri: string;
  /** As shown upright. */
  width: number;
  height: number;
  dateSource: 'camera' | 'exif' | 'file' | 'manual';
  lens: Lens | 'import';
  transform: Transform | null;
  byteSize: number;
  sha256: string;
  crc32: number;
  /** Of the picked file, before any conversion. */
  sourceSha256: string;
  createdAt: Instant;
};

/** A project with what its card, its ghost and its reminders need. */
export type ProjectSummary = Project & {
  photoCount: number;
  first: Photo | null;
  latest: Photo | null;
  cover: Photo | null;
};

export type Comparison = {
  id: string;
  projectId: string;
  photoAId: string;
  photoBId: string;
  mode: 'slider' | 'sideBySide' | 'fade';
  labelStyle: 'days' | 'weeks';
  createdAt: Instant;
};

export type Lens = 'front' | 'back';
export type Guide = 'none' | 'outline' | 'grid' | 'cross';

export type CameraSettings = {
  lens: Lens;
  ghost: 'first' | 'latest';
  /** 0 to 100. */
  opacity: number;
  guide: Guide;
  timerSeconds: 0 | 3 | 10;
  flipGhost: Record<Lens, boolean>;
};

export type TimelapseSettings = {
  secondsPerPhoto: number;
  transition: 'cut' | 'crossfade';
  aspect: 'portrait' | 'square' | 'wide';
  labels: boolean;
  fit: 'fill' | 'fit';
  bgColor: string;
};

export type ExportJob = {
  id: string;
  kind: 'timelapse' | 'sliderVideo' | 'comparisonImage' | 'backup';
  state: 'queued' | 'rendering' | 'done' | 'failed' | 'cancelled';
  /** 0 to 1. */
  progress: number;
  outputUri: string | null;
  error: string | null;
};

export type Settings = {
  appLock: boolean;
  backupReminderDays: number | null;
  lastBackupAt: Instant | null;
  summaryOn: boolean;
  newestFirst: boolean;
};

export type Entitlement = {
  premium: boolean;
  productId: string | null;
  expiresAt: Instant | null;
  lastCheckedAt: Instant;
};
