import {useCallback} from 'react';

import {DAY_MS} from '@/constants/limits';
import {addMonths} from '@/rules/days';
import {services} from '@/services/device';
import {useTodayStore} from '@/store/todayStore';
import {type ProjectMonth, summariseMonth} from '@/tasks/monthlySummary';
import type {CalendarDay} from '@/types/records';

import {type Loaded, useLoaded} from './useLoaded';

export type {ProjectMonth};

/** `month` is YYYY-MM. Anything else means last month. */
export function useMonthlySummary(
  month = '',
): Loaded<ProjectMonth[]> & {firstDay: CalendarDay} {
  const today = useTodayStore(state => state.today);
  const firstDay = /^\d{4}-(0[1-9]|1[0-2])$/.test(month)
    ? Date.parse(`${month}-01`) / DAY_MS
    : addMonths(today - new Date(today * DAY_MS).getUTCDate() + 1, -1);
  const loaded = useLoaded(
    useCallback(() => summariseMonth(services, firstDay), [firstDay]),
  );
  return {...loaded, firstDay};
}
