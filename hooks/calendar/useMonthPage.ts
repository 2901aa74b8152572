import {useState} from 'react';

import {MINUTE_MS} from '@/constants/limits';
import {type Read, useRead} from '@/hooks/common/useRead';
import {useMonths} from '@/hooks/project/useMonths';
import {epochDayOf} from '@/rules/photo/days';
import {monthOfDay, monthOfPhoto, runOf} from '@/rules/photo/months';
import {services} from '@/services/device';
import {useTodayStore} from '@/store/todayStore';
import type {Photo, ProjectSummary} from '@/types/records';
import type {Month, MonthCount} from '@/types/series';
import type {EpochDay} from '@/types/time';
import {clamp} from '@/utils/numbers';

type ShownMonth = {
  month: Month;
  show(month: Month): void;
  /** From the first photo's month to this one. */
  range: {min: Month; max: Month};
  months: MonthCount[];
  /** Each day's photos, in order. */
  days: Read<Record<EpochDay, Photo[]>>;
};

async function readDays(
  projectId: string,
  {start, count}: {start: number; count: number},
): Promise<Record<EpochDay, Photo[]>> {
  const days: Record<EpochDay, Photo[]> = {};
  for (const photo of await services.db.photos.page(projectId, start, count))
    (days[epochDayOf(photo)] ??= []).push(photo);
  return days;
}

/** Opens on the latest photo's month. */
export function useMonthPage({id, first, latest}: ProjectSummary): ShownMonth {
  const thisMonth = monthOfDay(useTodayStore(state => state.today));
  const [min, last] = [first, latest].map(photo =>
    photo ? monthOfPhoto(photo) : thisMonth,
  ) as [Month, Month];
  const range = {min, max: Math.max(last, thisMonth)};
  const [wanted, show] = useState(last);
  const month = clamp(wanted, range.min, range.max);
  const months = useMonths(id);
  const run = months.value && runOf(months.value, month);
  const days = useRead(
    run ? ['project', id, 'days', run] : null,
    () => readDays(id, run!),
    {keepMs: MINUTE_MS},
  );
  return {
    month,
    show,
    range,
    months: months.value ?? [],
    days: months.error ? {...months, value: undefined} : days,
  };
}
