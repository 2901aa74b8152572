import type {Photo} from './records';
import type {Instant} from './time';

export type CompareMode = Comparison['mode'];
export type LabelStyle = Comparison['labelStyle'];

/** A is at the left, on top, or where a fade starts. */
export type Side = 'a' | 'b';
export type Pair<T> = Record<Side, T>;

export type CompareChoice = {
  photos: Pair<Photo>;
  /** Each photo's place in its series. */
  places: Pair<number>;
  mode: CompareMode;
  labelStyle: LabelStyle;
};

/** Offsets are fractions of the pane's size, so they survive a change of mode. */
export type Zoom = {scale: number; x: number; y: number};

export type Comparison = {
  id: string;
  projectId: string;
  /** Null follows the first photo, and for B the latest. */
  photoAId: string | null;
  photoBId: string | null;
  mode: 'slider' | 'sideBySide' | 'fade';
  labelStyle: 'days' | 'weeks';
  createdAt: Instant;
};
