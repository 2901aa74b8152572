import {useEffect, useRef, useState} from 'react';

import {services} from '@/services/device';
import {announceError} from '@/store/toastStore';
import {keepComparison, movedTo, openComparison} from '@/tasks/comparisons';
import type {CompareChoice, Pair} from '@/types/compare';
import type {ProjectSummary} from '@/types/records';
import {createQueue} from '@/utils/async';
import {describeError} from '@/utils/errors';

export type Move = (places: Pair<number>) => Pair<number> | null;

export type ComparisonControls = {
  move(to: Move): void;
  restyle(changes: Partial<Pick<CompareChoice, 'mode' | 'labelStyle'>>): void;
};

type State = {choice?: CompareChoice | null; error?: string};

/** Changes take turns, so that each of several quick steps counts. */
const inTurn = createQueue();

export function useComparison(
  project: ProjectSummary,
): State & {controls: ComparisonControls} {
  const [state, setState] = useState<State>({});
  const latest = useRef<CompareChoice | null>(null);

  useEffect(() => {
    inTurn(async () => {
      latest.current = await openComparison(services, project);
      setState({choice: latest.current});
    }).catch(error => setState({error: describeError(error)}));
  }, [project]);

  // Shown before it is written: a full disk must not stop anyone looking.
  const change = (
    next: (choice: CompareChoice) => Promise<CompareChoice | null>,
  ): void =>
    void inTurn(async () => {
      const choice = latest.current && (await next(latest.current));
      if (!choice) return;
      latest.current = choice;
      setState({choice});
      await keepComparison(services, choice);
    }).catch(announceError);

  return {
    ...state,
    controls: {
      restyle: changes => change(async choice => ({...choice, ...changes})),
      move: to =>
        change(async choice => {
          const places = to(choice.places);
          return places && movedTo(services, choice, places);
        }),
    },
  };
}
