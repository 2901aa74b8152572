import type {Bytes} from './services';
import type {Instant} from './time';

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
  /** Null where the platform does not say. */
  modifiedAt(path: string): Promise<Instant | null>;
  /** Every file under a folder, at any depth. */
  list(folder: string): Promise<string[]>;
  /** Moves a file to a path that is free. */
  move(from: string, to: string): Promise<void>;
  /** A file or a whole folder; one that is absent is no error. */
  remove(path: string): Promise<void>;
  /** For image and video views. Give it back with `releaseUri`. */
  uri(path: string): Promise<string>;
  releaseUri(uri: string): void;
  /** `withPurgeable` adds what the system would clear to make room. */
  freeBytes(options?: {withPurgeable: boolean}): Promise<number | null>;
};
