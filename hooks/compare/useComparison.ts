import {useMutation} from '@tanstack/react-query';

import {type Read, useRead} from '@/hooks/common/useRead';
import {services} from '@/services/device';
import {reads} from '@/store/reads';
import {announceError} from '@/store/toastStore';
import {
  keepComparison,
  movedTo,
  openComparison,
} from '@/tasks/compare/comparisons';
import type {CompareChoice, Pair} from '@/types/compare';
import type {ProjectSummary} from '@/types/records';

export type Move = (places: Pair<number>) => Pair<number> | null;

export type ComparisonControls = {
  move(to: Move): void;
  restyle(changes: Partial<Pick<CompareChoice, 'mode' | 'labelStyle'>>): void;
};

type Change = (choice: CompareChoice) => Promise<CompareChoice | null>;

export function useComparison({
  id,
}: ProjectSummary): Read<CompareChoice | null> & {
  controls: ComparisonControls;
} {
  const key = ['project', id, 'comparison'] as const;
  const read = useRead(key, async () => {
    const [project] = await services.db.projects.summaries([id]);
    return project ? openComparison(services, project) : null;
  });

  const {mutate} = useMutation(
    {
      // Changes take turns, so that each of several quick steps counts.
      scope: {id},
      async mutationFn(change: Change) {
        const shown = reads.getQueryData<CompareChoice | null>(key);
        const choice = shown && (await change(shown));
        if (!choice) return;
        // Shown before it is written: a full disk must not stop anyone looking.
        reads.setQueryData(key, choice);
        await keepComparison(services, choice);
      },
      onError: announceError,
    },
    reads,
  );

  return {
    ...read,
    controls: {
      restyle: changes => mutate(async choice => ({...choice, ...changes})),
      move: to =>
        mutate(async choice => {
          const places = to(choice.places);
          return places && movedTo(services, choice, places);
        }),
    },
  };
}
