import type {Comparison} from './compare';
import type {Photo, Project, ProjectSummary} from './records';
import type {SeriesRecords} from './series';
import type {Instant, WallTime} from './time';

export type SqlValue = string | number | null;

/** One SQLite connection. */
export type Sql = {
  script(source: string): Promise<void>;
  run(source: string, values?: SqlValue[]): Promise<void>;
  all<Row>(source: string, values?: SqlValue[]): Promise<Row[]>;
};

export type Connection = Sql & {close(): Promise<void>};

export type Connector = {
  connect(): Promise<Connection>;
  /** Deletes the database's file, which must be closed. */
  erase(): Promise<void>;
};

/** Only the thorough check compares the indexes with their tables. */
export type CheckDepth = 'quick' | 'thorough';

export type ProjectRecords = {
  /** In Home's order: these projects, or all. Without `now`, no photo counts as future. */
  summaries(ids?: string[], now?: Instant): Promise<ProjectSummary[]>;
  get(id: string): Promise<Project | null>;
  countActive(): Promise<number>;
  add(projects: Project[]): Promise<void>;
  update(id: string, changes: Partial<Project>): Promise<void>;
  /** Takes its photos and comparison with it. */
  remove(id: string): Promise<void>;
};

/** Lists are in series order, and leave out photos that await their Undo. */
export type PhotoRecords = SeriesRecords & {
  get(id: string): Promise<Photo | null>;
  page(projectId: string, offset: number, limit: number): Promise<Photo[]>;
  series(projectId: string): Promise<Photo[]>;
  /** How many photos of its series come before this one. */
  position(photo: Photo): Promise<number>;
  countBefore(projectId: string, time: WallTime): Promise<number>;
  /** Every original of the project, deleted or not. */
  fileUris(projectId: string): Promise<string[]>;
  add(photos: Photo[]): Promise<void>;
  update(id: string, changes: Partial<Photo>): Promise<void>;
  setDeleted(ids: string[], at: Instant | null): Promise<void>;
  deleted(): Promise<Photo[]>;
  remove(ids: string[]): Promise<void>;
  /** In every project, those added after one moment or at any of the others. */
  countAdded(after: Instant, at: Instant[]): Promise<number>;
};

export type ComparisonRecords = {
  /** A side is null also while its photo awaits its Undo. */
  get(projectId: string): Promise<Comparison | null>;
  /** A project has one; this replaces it. */
  put(comparison: Comparison): Promise<void>;
};

/** Work outside SQLite that the next launch finishes if this run does not. */
export type PendingRecords = {
  /**
   * Files or folders under photos/ to remove, with their smaller copies. A folder
   * written with a final slash goes only if nothing is left in it.
   */
  removals(): Promise<string[]>;
  addRemovals(paths: string[]): Promise<void>;
  dropRemovals(paths: string[]): Promise<void>;
  /** Values for the key-value store; null removes the key. */
  values(): Promise<{key: string; value: string | null}[]>;
  addValue(key: string, value: string | null): Promise<void>;
  dropValue(key: string): Promise<void>;
};

export type Records = {
  projects: ProjectRecords;
  photos: PhotoRecords;
  comparisons: ComparisonRecords;
  pending: PendingRecords;
};

export type Database = Records & {
  /** Opens and migrates. Until this succeeds, every other call rejects. */
  open(): Promise<void>;
  /** Gives up a damaged database for an empty one. */
  reset(): Promise<void>;
  /** Rejects with `journalDamaged` unless SQLite's own check passes. */
  verify(depth: CheckDepth): Promise<void>;
  /** Hears of damage that any call meets. There is one listener. */
  onDamage(listener: (error: unknown) => void): void;
  /** Reads no other table, which may be the damaged one. */
  projectIds(): Promise<string[]>;
  close(): Promise<void>;
  /** Runs alone. Use only `tx` inside: the outer records would wait for it. */
  transaction<T>(work: (tx: Records) => Promise<T>): Promise<T>;
};
