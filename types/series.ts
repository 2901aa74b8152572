import type {Size} from './geometry';
import type {Dated, Photo} from './records';

/** A calendar month, as year × 12 + its number from zero. */
export type Month = number;

export type MonthCount = {month: Month; count: number};

/** What browsing and editing a long series needs. Each call is one statement. */
export type SeriesRecords = {
  /** The months that have photos, earliest first. */
  months(projectId: string): Promise<MonthCount[]>;
  /** Each size of photo in the series, with how many have it. */
  shapes(projectId: string): Promise<(Size & {count: number})[]>;
  moveTo(projectId: string, ids: string[]): Promise<void>;
  withIds(ids: string[]): Promise<Photo[]>;
  setDates(dates: (Dated & Pick<Photo, 'id' | 'dateSource'>)[]): Promise<void>;
};
