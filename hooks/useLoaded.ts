import {useEffect, useState} from 'react';

import {describeError} from '@/utils/errors';

export type Loaded<T> = {value?: T; error?: string};

/**
 * The result of `load`, which must be memoised; empty until it settles. An
 * earlier load's result is never returned, and `release` frees each one.
 */
export function useLoaded<T>(
  load: ((signal: AbortSignal) => Promise<T>) | null,
  release?: (value: T) => void,
): Loaded<T> {
  const [settled, setSettled] = useState<Loaded<T> & {load: unknown}>();

  useEffect(() => {
    if (!load) return;
    const controller = new AbortController();
    const {signal} = controller;
    const loading = load(signal);
    loading.then(
      value => signal.aborted || setSettled({load, value}),
      error =>
        signal.aborted || setSettled({load, error: describeError(error)}),
    );
    return () => {
      controller.abort();
      loading.then(release, () => {});
    };
  }, [load, release]);

  return settled?.load === load ? settled : {};
}
