import {DAY_MS} from '@/constants/limits';
import {type Read, useRead} from '@/hooks/common/useRead';
import {addMonths} from '@/rules/photo/days';
import {firstOfMonth} from '@/rules/reminders/reminderTimes';
import {services} from '@/services/device';
import {useTodayStore} from '@/store/todayStore';
import {
  type ProjectMonth,
  summariseMonth,
} from '@/tasks/summary/monthlySummary';
import type {EpochDay} from '@/types/time';

export type {ProjectMonth};

/** `month` is YYYY-MM. Anything else means last month. */
export function useMonthlySummary(
  month = '',
): Read<ProjectMonth[]> & {firstDay: EpochDay} {
  const today = useTodayStore(state => state.today);
  const firstDay = /^\d{4}-(0[1-9]|1[0-2])$/.test(month)
    ? Date.parse(`${month}-01`) / DAY_MS
    : addMonths(firstOfMonth(today), -1);
  const loaded = useRead(['journal', 'month', firstDay], () =>
    summariseMonth(services, firstDay),
  );
  return {...loaded, firstDay};
}
