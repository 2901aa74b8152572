import type {ZipLibrary} from './backup';
import type {Billing} from './billing';
import type {Database} from './database';
import type {Files} from './files';
import type {Imaging} from './imaging';
import type {PhotoPicker} from './import';
import type {Notifier} from './notifier';
import type {Instant, WallTime} from './time';
import type {VideoTools} from './video';

export type Bytes = Uint8Array<ArrayBuffer>;

export type Clock = {
  now(): Instant;
  /** The device's offset from UTC at that moment, in minutes east. */
  offsetAt(instant: Instant): number;
  /** When the device's clock shows this time; inside a gap, just after it. */
  instantOf(time: WallTime): Instant;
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

/** Failures, kept on the device without anything that the user wrote or named. */
export type Log = {
  /** `where` is a fixed word or two of our own. Never throws. */
  note(where: string, error: unknown): void;
  /** For `.catch`, where a failure need not stop anything. */
  catcher(where: string): (error: unknown) => null;
  text(): Promise<string>;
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
  picker: PhotoPicker;
  zipFor(byteSize: number): Promise<ZipLibrary>;
  log: Log;
  clock: Clock;
  newId(): string;
};

export type JobControl = {
  signal: AbortSignal;
  onProgress(done: number, total: number): void;
};
