import type {CameraSettings, Lens, Pose} from './camera';
import type {Instant} from './time';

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
  /** Clockwise turns that the user gave it, 0 to 3. `width` and `height` are after them. */
  quarterTurns: number;
  /** Null for an import, and for a shot from before poses were kept. */
  pose: Pose | null;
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
  /** The latest that a wrong clock has not dated in the future. */
  latestPast: Photo | null;
  cover: Photo | null;
};

export type Settings = {
  appLock: boolean;
  backupReminderDays: number | null;
  lastBackupAt: Instant | null;
  summaryOn: boolean;
  newestFirst: boolean;
};
