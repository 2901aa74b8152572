import {useMutation} from '@tanstack/react-query';
import {useLocalSearchParams} from 'expo-router';
import {useRef} from 'react';

import {type Read, useRead} from '@/hooks/common/useRead';
import {services} from '@/services/device';
import {reads} from '@/store/reads';
import {announceError} from '@/store/toastStore';
import {
  findSpans,
  keepComparison,
  keepPair,
  type LinkedPair,
  movedTo,
  openComparison,
} from '@/tasks/compare/comparisons';
import type {CompareChoice, Pair, Span} from '@/types/compare';
import type {Photo, ProjectSummary} from '@/types/records';

export type Move = (places: Pair<number>) => Pair<number> | null;

export type ComparisonControls = {
  move(to: Move): void;
  restyle(changes: Partial<Pick<CompareChoice, 'mode' | 'labelStyle'>>): void;
};

/** A link's pair is shown, but not kept, until the user picks another. */
export function useComparison({
  id,
}: ProjectSummary): Read<CompareChoice | null> & {
  controls: ComparisonControls;
} {
  const {a, b} = useLocalSearchParams<LinkedPair>();
  const link = [a, b].join();
  const leftLink = useRef<string>(null);
  const key = ['project', id, 'comparison', link] as const;
  const read = useRead(key, async () => {
    const [project] = await services.db.projects.summaries([id]);
    const linked = leftLink.current === link ? {} : {a, b};
    return project ? openComparison(services, project, linked) : null;
  });

  const {mutate} = useMutation(
    {
      // Changes take turns, so that each of several quick steps counts.
      scope: {id},
      async mutationFn(change: (shown: CompareChoice) => Promise<void>) {
        const shown = reads.getQueryData<CompareChoice | null>(key);
        if (shown) await change(shown);
      },
      onError: announceError,
    },
    reads,
  );

  // Each change is shown before it is written: a full disk must not stop anyone looking.
  return {
    ...read,
    controls: {
      restyle: changes =>
        mutate(shown => {
          reads.setQueryData(key, {...shown, ...changes});
          return keepComparison(services, id, changes);
        }),
      move: to =>
        mutate(async shown => {
          const places = to(shown.places);
          if (!places) return;
          const choice = await movedTo(services, shown, places);
          leftLink.current = link;
          reads.setQueryData(key, choice);
          await keepPair(services, choice);
        }),
    },
  };
}

export function useSpans(later: Photo): Span[] | undefined {
  return useRead(
    ['project', later.projectId, 'spans', later.id],
    () => findSpans(services, later),
    {holdPrevious: true},
  ).value;
}
