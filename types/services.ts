import type {Billing} from './billing';
import type {Database} from './database';
import type {Rect, Size} from './geometry';
import type {Notifier} from './notifier';
import type {Instant, WallTime} from './records';
import type {VideoTools} from './video';

export type Bytes = Uint8Array<ArrayBuffer>;

export type Clock = {
  now(): Instant;
  /** The device's offset from UTC at that moment, in minutes east. */
  offsetAt(instant: Instant): number;
  /** When the device's clock shows this time; inside a gap, just after it. */
  instantOf(time: WallTime): Instant;
};

export type FileReader = {
  size: number;
  read(offset: number, length: number): Promise<Bytes>;
  close(): Promise<void>;
};

export type FileWriter = {
  /** Appends, unless given a position. */
  write(bytes: Bytes, position?: number): Promise<void>;
  close(): Promise<void>;
};

/** Paths are relative to the journal's folder. Writes create their folders. */
export type Files = {
  /** Creates the journal's folder. */
  prepare(): Promise<void>;
  read(path: string): Promise<Bytes>;
  write(path: string, bytes: Bytes): Promise<void>;
  openReader(path: string): Promise<FileReader>;
  openWriter(path: string): Promise<FileWriter>;
  /** Zero when there is no such file. */
  size(path: string): Promise<number>;
  /** Every file under a folder, at any depth. */
  list(folder: string): Promise<string[]>;
  /** Moves a file to a path that is free. */
  move(from: string, to: string): Promise<void>;
  /** A file or a whole folder; one that is absent is no error. */
  remove(path: string): Promise<void>;
  /** For image and video views. Give it back with `releaseUri`. */
  uri(path: string): Promise<string>;
  releaseUri(uri: string): void;
  freeBytes(): Promise<number | null>;
};

/** A picture that the camera left outside the journal. */
export type Capture = Size & {uri: string};

/** Applied in this order: turn clockwise, crop, flip left to right. */
export type CaptureEdit = {turn: number; crop: Rect; flip: boolean};

export type Imaging = {
  /** Writes upright JPEG copies, largest first; each appears whole or not at all. */
  makeCopies(
    original: Size & {path: string},
    copies: (Size & {path: string})[],
  ): Promise<void>;
  editCapture(capture: Capture, edit: CaptureEdit): Promise<Capture>;
  readCapture(capture: Capture): Promise<Bytes>;
  discardCapture(capture: Capture): Promise<void>;
  /** Removes pictures that the camera, picker and decoders left outside the journal. */
  clearLeftovers(): Promise<void>;
};

export type Digests = {
  /** Lower-case hex. */
  sha256(bytes: Bytes): Promise<string>;
  /** Unsigned, as ZIP stores it. */
  crc32(bytes: Bytes): Promise<number>;
};

export type KeyValues = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type Services = {
  db: Database;
  files: Files;
  imaging: Imaging;
  digests: Digests;
  keyValues: KeyValues;
  billing: Billing;
  notifier: Notifier;
  video: VideoTools;
  clock: Clock;
  newId(): string;
};

export type JobControl = {
  signal: AbortSignal;
  onProgress(done: number, total: number): void;
};
