import type {Size} from './geometry';
import type {Dated, Photo} from './records';
import type {Bytes} from './services';
import type {Instant} from './time';

export type PictureFormat = 'jpeg' | 'heic' | 'png' | 'webp';

/** A JPEG outside the journal. */
export type OutsideJpeg = {
  read(): Promise<Bytes>;
  /** Rejects when the picture cannot be decoded. */
  makeCopies(copies: (Size & {path: string})[]): Promise<void>;
  /** Drops a temporary copy, never the gallery's own file. */
  release(): void;
};

/** `orientation` is EXIF's, 1 to 8, and the bytes no longer carry it. */
export type Conversion = {
  format: Exclude<PictureFormat, 'jpeg'>;
  bytes: Bytes;
  orientation: number;
};

export type PickedFile = OutsideJpeg & {
  name: string;
  size: number;
  /** Null where the platform gives only the time of its own copy. */
  modifiedAt: Instant | null;
};

export type PhotoPicker = {
  /** How many photos may be in memory at once. */
  lanes: number;
  /** Empty when the user cancels. Call it straight from a tap. */
  pick(): Promise<PickedFile[]>;
  /** Upright, with transparency on white. */
  toJpeg(picture: Conversion): Promise<OutsideJpeg>;
};

export type DateTag = {text?: string; offset?: string};

/** Each list is in order of trust. */
export type PictureTags = {
  captured: DateTag[];
  modified: DateTag[];
  orientation: number;
};

export type DateOrigin =
  'capture' | 'name' | 'nameDay' | 'metadata' | 'file' | 'now' | 'chosen';

export type ImportDate = Dated & {origin: DateOrigin};

/** A decoded photo, whose smaller copies wait in the temporary folder. */
export type Prepared = Size & {jpeg: OutsideJpeg};

export type Candidate = {
  id: string;
  file: PickedFile;
  sha256: string;
  date: ImportDate;
  /** Rises in the order picked, which settles ties in the series. */
  createdAt: Instant;
  /** Null for a file that the project already has: it is decoded only if kept. */
  prepared: Prepared | null;
};

/** A stored photo, or one that awaits the same review. */
export type Match = {photo: Photo} | {candidate: Candidate};

export type Duplicate = {kind: 'sameFile' | 'sameMoment'; match: Match};

export type ReviewItem = Candidate & {
  duplicate: Duplicate | null;
  keep: boolean;
};

export type Unread = {name: string; cause: string};

export type ImportOutcome = {
  added: number;
  held: ReviewItem[];
  unread: Unread[];
  /** What stopped the whole job, such as a full disk. */
  error: string | null;
};
