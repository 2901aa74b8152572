import {create} from 'zustand';

import {DAY_MS} from '@/constants/limits';
import {calendarDayOf} from '@/rules/days';
import {onForeground} from '@/services/appState';
import {clock} from '@/services/clock';
import type {CalendarDay} from '@/types/records';

function currentDay(): CalendarDay {
  const takenAt = clock.now();
  return calendarDayOf({takenAt, utcOffsetMin: clock.offsetAt(takenAt)});
}

export const useTodayStore = create<{today: CalendarDay}>(() => ({
  today: currentDay(),
}));

/** Rolls the date over at midnight, and on return, since timers sleep meanwhile. */
export function followToday(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const update = (): void => {
    const today = currentDay();
    useTodayStore.setState({today});
    clearTimeout(timer);
    timer = setTimeout(
      update,
      clock.instantOf((today + 1) * DAY_MS) - clock.now(),
    );
  };
  update();
  const stop = onForeground(update);
  return () => {
    clearTimeout(timer);
    stop();
  };
}
