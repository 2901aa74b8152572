import type {Comparison} from './compare';
import type {FileReader} from './files';
import type {Photo, Project, Settings} from './records';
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

export type JournalRecords<P = Photo> = {
  projects: BackupProject[];
  photos: P[];
  comparisons: Comparison[];
};

export type BackupContents<P = Photo> = JournalRecords<P> & {
  exportedAt: Instant;
  settings?: Partial<Settings>;
};

type Measured = 'byteSize' | 'sha256' | 'crc32' | 'sourceSha256';

/** As a manifest lists it: `fileUri` is its path inside the ZIP. */
export type ListedPhoto = Omit<Photo, Measured> &
  Partial<Pick<Photo, Measured>>;

/** Checked and unpacked: each `fileUri` is in `folder`, under tmp/. */
export type UnpackedBackup = BackupContents & {
  folder: string;
  /** How many bad photos a rescue passed over. */
  leftOut: number;
};

export type RestoreMode = 'merge' | 'replace';

export type RestoreResult = {
  projects: number;
  addedProjects: number;
  addedPhotos: number;
  mended: number;
  leftOut: number;
  toMemories: number;
};

export type MadeZip = {
  path: string;
  byteSize: number;
  /** It holds the journal as it was then. */
  madeAt: Instant;
  photos: number;
  /** Names of the photos that were left out. */
  damaged: string[];
};

export type RestorePreview = {
  emptyHere: boolean;
  /** Of a backup with photos left out, which may only add to the journal. */
  mergeOnly: boolean;
  /** What Merge would add. */
  newProjects: number;
  newPhotos: number;
  /** What is only here, and Replace would remove. */
  lostProjects: string[];
  lostPhotos: number;
  room: Record<RestoreMode, ActiveRoom>;
};

/** `candidates` would be newly active, in Home's order, and the tier has room for `slots` of them. */
export type ActiveRoom = {
  slots: number;
  candidates: {id: string; name: string}[];
};

/** The first two count the whole journal. `guessed` photos had no record anywhere. */
export type RebuildResult = {
  projects: number;
  photos: number;
  guessed: number;
  toMemories: number;
};

/** The lists hold names. `strays` are originals that the journal does not list. */
export type PhotoCheck = {
  checked: number;
  damaged: string[];
  missing: string[];
  strays: number;
};
