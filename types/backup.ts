import type {Comparison} from './compare';
import type {FileReader} from './files';
import type {Photo, Project} from './records';
import type {Bytes} from './services';
import type {Instant} from './time';
import type {TimelapseSettings} from './video';

export type ZipEntry = {
  name: string;
  /** As the directory declares them. */
  size: number;
  crc32: number;
  /** Stops at the declared size. Checks no CRC: the caller knows a faster way. */
  read(): Promise<Bytes>;
};

export type ZipBuilder = {
  /** Stores the bytes uncompressed. One call at a time. */
  add(name: string, bytes: Bytes, crc32: number): Promise<void>;
  finish(): Promise<void>;
};

export type ZipLibrary = {
  /** Files only, not folders. */
  list(file: FileReader): Promise<ZipEntry[]>;
  build(write: (bytes: Bytes) => Promise<void>): ZipBuilder;
};

export type BackupProject = Project & {timelapse?: TimelapseSettings};

export type BackupContents<P = Photo> = {
  exportedAt: Instant;
  projects: BackupProject[];
  photos: P[];
  comparisons: Comparison[];
};

type Measured = 'byteSize' | 'sha256' | 'crc32' | 'sourceSha256';

/** As a manifest lists it: `fileUri` is its path inside the ZIP. */
export type ListedPhoto = Omit<Photo, Measured> &
  Partial<Pick<Photo, Measured>>;

/** Checked and unpacked: each `fileUri` is in `folder`, under tmp/. */
export type UnpackedBackup = BackupContents & {folder: string};

export type RestoreMode = 'merge' | 'replace';

export type RestoreResult = {
  projects: number;
  addedProjects: number;
  addedPhotos: number;
  toMemories: number;
};

export type MadeZip = {
  path: string;
  byteSize: number;
  photos: number;
  /** Names of the photos that were left out. */
  damaged: string[];
};

export type RestorePreview = {
  emptyHere: boolean;
  /** What Merge would add. */
  newProjects: number;
  newPhotos: number;
  /** What is only here, and Replace would remove. */
  lostProjects: string[];
  lostPhotos: number;
  /** Names of the projects that the free tier would put in Memories. */
  toMemories: Record<RestoreMode, string[]>;
};
