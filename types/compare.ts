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

/** The photo that is about a week, a month or a year before the later one. */
export type Span = {name: 'week' | 'month' | 'year'; place: number};

export type ImageShape = 'original' | 'story' | 'post' | 'square';

export type ImageStyle = {
  shape: ImageShape;
  dark: boolean;
  dates: boolean;
  name: boolean;
};

/** All that a saved image shows. */
export type ImageContent = {
  /** The earlier first. */
  photos: Pair<Photo>;
  first: Photo;
  projectName: string;
  labelStyle: LabelStyle;
  style: ImageStyle;
  watermark: boolean;
};

/** Offsets are fractions of the picture's size, so they survive a change of mode. */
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
