import {createStore, type StoreApi} from 'zustand';

import {services} from '@/services/device';
import {stayAwake} from '@/services/shell/keepAwake';
import type {PickedFile, PickSource} from '@/types/import';

export type Picking = {
  /** How many photos a slow picker has fetched. Null while nobody waits for one. */
  state: StoreApi<{fetched: number | null}>;
  /**
   * `onWait` is called once if the picker keeps the user waiting. `take` gets
   * the files before the wait is over, so that the screen never falls idle.
   */
  run(
    source: PickSource,
    onWait: () => void,
    take: (files: PickedFile[]) => void,
  ): Promise<void>;
  /** A picker cannot be stopped, so what it still brings is dropped. */
  abandon(): void;
};

export function createPicking(): Picking {
  const state = createStore<{fetched: number | null}>(() => ({fetched: null}));
  let waiting: {abandoned: boolean; letSleep(): void} | null = null;

  const endWait = (): void => {
    waiting?.letSleep();
    waiting = null;
    state.setState({fetched: null});
  };

  return {
    state,
    async run(source, onWait, take) {
      const mine = {abandoned: false, letSleep() {}};
      try {
        const files = await services.picker.pick(source, fetched => {
          if (mine.abandoned || (waiting && waiting !== mine)) return;
          state.setState({fetched});
          if (waiting) return;
          mine.letSleep = stayAwake();
          waiting = mine;
          onWait();
        });
        if (mine.abandoned) files.forEach(file => file.release());
        else if (files.length > 0) take(files);
      } catch (error) {
        if (!mine.abandoned) throw error;
        services.log.note('import', error);
      } finally {
        if (waiting === mine) endWait();
      }
    },
    abandon() {
      if (waiting) waiting.abandoned = true;
      endWait();
    },
  };
}
