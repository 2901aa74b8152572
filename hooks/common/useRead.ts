import {
  type FetchQueryOptions,
  keepPreviousData,
  useQuery,
} from '@tanstack/react-query';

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

function queryOf<T>(
  queryKey: ReadKey,
  load: (signal: AbortSignal) => Promise<T>,
  {keepMs = 0, release}: Options<T>,
): FetchQueryOptions<T> {
  return {
    queryKey,
    gcTime: keepMs,
    meta: {release},
    async queryFn({signal}) {
      const value = await load(signal);
      const unused = signal.aborted ? value : reads.getQueryData<T>(queryKey);
      if (unused !== undefined) release?.(unused);
      return value;
    },
  };
}

/** Starts a read for a screen that is about to open. A failure is left for that screen to meet. */
export function readEarly<T>(
  key: ReadKey,
  load: (signal: AbortSignal) => Promise<T>,
  options: Options<T>,
): void {
  void reads.prefetchQuery(queryOf(key, load, options));
}

/** The one way that a screen reads. `key` names all that `load` depends on; null reads nothing. */
export function useRead<T>(
  key: ReadKey | null,
  load: (signal: AbortSignal) => Promise<T>,
  options: Options<T> = {},
): Read<T> {
  const {data, error, refetch} = useQuery<T>(
    {
      ...queryOf(key ?? ['once'], load, options),
      enabled: key !== null,
      placeholderData: options.holdPrevious ? keepPreviousData : undefined,
    },
    reads,
  );
  return {
    value: data,
    error: error ? describeError(error) : undefined,
    retry: () => void refetch(),
  };
}
