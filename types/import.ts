import type {Size} from './geometry';
import type {Dated, Photo} from './records';
import type {Bytes} from './services';
import type {EpochDay, Instant} from './time';

/** `other` is whatever else a phone may know how to decode, such as DNG. */
export type PictureFormat = 'jpeg' | 'heic' | 'avif' | 'png' | 'webp' | 'other';

/** A JPEG outside the journal. */
export type OutsideJpeg = {
  read(): Promise<Bytes>;
  /** Rejects when the picture cannot be decoded. `bytes` are its own, already read. */
  makeCopies(copies: (Size & {path: string})[], bytes: Bytes): Promise<void>;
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
  readStart(length: number): Promise<Bytes>;
};

export type PickSource = 'gallery' | 'files';

export type PhotoPicker = {
  /** How many photos may be in memory at once. */
  lanes: number;
  /** Whether the gallery and the files are picked from in different places. */
  hasFiles: boolean;
  /**
   * Empty when the user cancels. Call it straight from a tap. A picker that
   * fetches files before it answers says now and then how many it has.
   */
  pick(
    source: PickSource,
    onWait: (fetched: number) => void,
  ): Promise<PickedFile[]>;
  /** Upright, with transparency on white. */
  toJpeg(picture: Conversion): Promise<OutsideJpeg>;
};

export type DateTag = {text?: string; offset?: string};

/** Each list is in order of trust. */
export type PictureTags = {
  captured: DateTag[];
  modified: DateTag[];
  orientation: number;
  /** As the metadata claims, or zero. */
  pixels: number;
};

export type DateOrigin =
  'capture' | 'name' | 'nameDay' | 'metadata' | 'file' | 'now' | 'chosen';

export type ImportDate = Dated & {
  origin: DateOrigin;
  /** The same with day and month the other way round, where nothing says which. */
  swapped?: Dated;
};

export type StraySide = 'before' | 'after';

/** Where a series and the photos that join it lie. */
export type SeriesRange = {
  first: EpochDay;
  last: EpochDay;
  /** More days than this between two photos is out of the series' habit. */
  longestPause: number;
};

/** A decoded photo, whose smaller copies wait in the temporary folder. */
export type Prepared = Size & {jpeg: OutsideJpeg; converted: boolean};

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

/** Why a photo waits in the review. */
export type Doubt =
  Duplicate['kind'] | StraySide | 'eitherWay' | 'undated' | 'guessed';

export type ReviewItem = Candidate & {
  /** Settled when it arrives, so that no row moves while the user works. */
  doubt: Doubt;
  duplicate: Duplicate | null;
  keep: boolean;
};

export type Unread = {name: string; cause: string};

export type ImportOutcome = {
  /** The ids of the photos that are in. */
  added: string[];
  /** Stored photos whose damaged or missing file a picked one made good. */
  mended: number;
  held: ReviewItem[];
  unread: Unread[];
  /** Files that a failure or Cancel kept from their turn. */
  unreached: PickedFile[];
  range: SeriesRange | null;
  /** What stopped the whole job, such as a full disk. */
  error: string | null;
};
