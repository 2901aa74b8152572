import {useState} from 'react';

import {withDayAndMonthSwapped} from '@/rules/import/importReview';
import {likelyShift} from '@/rules/import/strayDates';
import {epochDayOf} from '@/rules/photo/days';
import {changedDates, type DateChange} from '@/rules/photo/redating';
import {services} from '@/services/device';
import {importInto} from '@/store/importStore';
import type {ImportOutcome, ReviewItem} from '@/types/import';
import type {Dated} from '@/types/records';
import {describeError} from '@/utils/errors';

import {startImport} from './useImportStart';

type Dating = {
  items: ReviewItem[];
  suggested?: DateChange;
  error: string | null;
};

export type Review = {
  /** Null unless the user is selecting. */
  selected: ReviewItem[] | null;
  isSelected(item: ReviewItem): boolean;
  select(items: ReviewItem[], on: boolean): void;
  endSelecting(): void;
  keep(items: ReviewItem[], keep: boolean): void;
  swap(items: ReviewItem[]): void;
  editDates(items: ReviewItem[]): void;
  /** The same, opened on the likeliest mend of a wrong clock. */
  shiftTogether(items: ReviewItem[]): void;
  /** Null where there is no second picker. */
  pickFromFiles: (() => void) | null;
  /** Props for the dates sheet, while it is open. */
  sheet: {
    photos: Dated[];
    suggested?: DateChange;
    error: string | null;
    onSave(change: DateChange): void;
    onClose(): void;
  } | null;
};

const datesOf = (items: ReviewItem[]): Dated[] => items.map(({date}) => date);

export function useImportReview(
  projectId: string,
  {held, range}: ImportOutcome,
): Review {
  const {revise} = importInto(projectId);
  const {clock, picker} = services;
  const [chosen, setChosen] = useState<ReadonlySet<string> | null>(null);
  const [dating, setDating] = useState<Dating | null>(null);

  const saveDates = (open: Dating, change: DateChange): void => {
    try {
      const dates = changedDates(datesOf(open.items), change, clock);
      revise(
        open.items.map(({id}, index) => [
          id,
          {date: {...dates[index]!, origin: 'chosen'}},
        ]),
      );
      setDating(null);
      setChosen(null);
    } catch (error) {
      setDating({...open, error: describeError(error)});
    }
  };

  return {
    selected: chosen && held.filter(({id}) => chosen.has(id)),
    isSelected: ({id}) => Boolean(chosen?.has(id)),
    select(items, on) {
      const next = new Set(chosen);
      for (const {id} of items) next[on ? 'add' : 'delete'](id);
      setChosen(next);
    },
    endSelecting: () => setChosen(null),
    keep(items, keep) {
      revise(items.map(({id}) => [id, {keep}]));
      setChosen(null);
    },
    swap: items =>
      revise(
        items.map(({id, date}) => [id, {date: withDayAndMonthSwapped(date)}]),
      ),
    editDates: items => setDating({items, error: null}),
    shiftTogether(items) {
      const now = clock.now();
      const today = epochDayOf({
        takenAt: now,
        utcOffsetMin: clock.offsetAt(now),
      });
      const suggested = range
        ? likelyShift(datesOf(items), range, today)
        : undefined;
      setDating({items, suggested, error: null});
    },
    pickFromFiles: picker.hasFiles
      ? () => startImport(projectId, 'files')
      : null,
    sheet: dating && {
      photos: datesOf(dating.items),
      suggested: dating.suggested,
      error: dating.error,
      onSave: change => saveDates(dating, change),
      onClose: () => setDating(null),
    },
  };
}
