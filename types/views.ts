import type {ReactNode} from 'react';

import type {WallTime} from './time';

export type OverlayProps = {
  label: string;
  onClose(): void;
  children: ReactNode;
};

export type DateTimeFieldProps = {
  label: string;
  /** A time of day is a wall time whose date does not matter. */
  mode: 'datetime' | 'time';
  value: WallTime;
  /** The last time on offer, where that is not now. */
  latest?: WallTime;
  /** In a browser, a half-typed value arrives as NaN. */
  onChange(value: WallTime): void;
};
