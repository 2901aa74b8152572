import {create} from 'zustand';

import {epochDayOf} from '@/rules/photo/days';
import {onForeground} from '@/services/shell/appState';
import {clock} from '@/services/shell/clock';
import type {EpochDay} from '@/types/time';
import {midnightOf} from '@/utils/wallTime';

function currentDay(): EpochDay {
  const takenAt = clock.now();
  return epochDayOf({takenAt, utcOffsetMin: clock.offsetAt(takenAt)});
}

export const useTodayStore = create<{today: EpochDay}>(() => ({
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
      clock.instantOf(midnightOf(today + 1)) - clock.now(),
    );
  };
  update();
  const stop = onForeground(update);
  return () => {
    clearTimeout(timer);
    stop();
  };
}
