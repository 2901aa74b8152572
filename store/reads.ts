import {notifyManager, QueryCache, QueryClient} from '@tanstack/react-query';

import {log} from '@/services/shell/log';

/**
 * The first part says what outdates a read: a change to that `project`, any
 * change to the `journal`, a restore for a `file`, and nothing for `once`,
 * which is read anew by each screen.
 */
export type ReadKey =
  | readonly ['project', string, ...unknown[]]
  | readonly ['journal' | 'file' | 'once', ...unknown[]];

// The default, a timer, would draw every screen empty for a frame first.
notifyManager.setScheduler(notify => void Promise.resolve().then(notify));

export const reads = new QueryClient({
  queryCache: new QueryCache({
    onError: (error, {queryKey}) => log.note(`read ${queryKey[0]}`, error),
  }),
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      staleTime: Infinity,
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
    },
    mutations: {networkMode: 'always', gcTime: 0},
  },
});

reads.getQueryCache().subscribe(({type, query: {meta, state}}) => {
  if (type === 'removed' && state.data !== undefined)
    (meta?.release as ((value: unknown) => void) | undefined)?.(state.data);
});

/** Reads again what is on show, and forgets the rest so that it never shows stale. */
export async function outdate(queryKey: readonly unknown[]): Promise<void> {
  reads.removeQueries({queryKey, type: 'inactive'});
  // A first read that is under way would otherwise be taken for a fresh one.
  await reads.cancelQueries({queryKey});
  await reads.invalidateQueries({queryKey});
}
