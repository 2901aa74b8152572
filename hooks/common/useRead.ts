import {keepPreviousData, useQuery} from '@tanstack/react-query';

import {type ReadKey, reads} from '@/store/reads';
import {describeError} from '@/utils/errors';

export type Read<T> = {value?: T; error?: string; retry(): void};

type Options<T> = {
  /** How long the value is kept after its last use. */
  keepMs?: number;
  /** Frees a value that is replaced or no longer kept. */
  release?(value: T): void;
  /** Gives the last key's value until the new one is read. */
  holdPrevious?: boolean;
};

/** The one way that a screen reads. `key` names all that `load` depends on; null reads nothing. */
export function useRead<T>(
  key: ReadKey | null,
  load: (signal: AbortSignal) => Promise<T>,
  {keepMs = 0, release, holdPrevious}: Options<T> = {},
): Read<T> {
  const {data, error, refetch} = useQuery<T>(
    {
      queryKey: key ?? ['once'],
      enabled: key !== null,
      gcTime: keepMs,
      meta: {release},
      placeholderData: holdPrevious ? keepPreviousData : undefined,
      async queryFn({queryKey, signal}) {
        const value = await load(signal);
        const unused = signal.aborted ? value : reads.getQueryData<T>(queryKey);
        if (unused !== undefined) release?.(unused);
        return value;
      },
    },
    reads,
  );
  return {
    value: data,
    error: error ? describeError(error) : undefined,
    retry: () => void refetch(),
  };
}
