type Queue = <T>(work: () => Promise<T>) => Promise<T>;

/** Runs at most `width` jobs at a time, in the order given. */
export function createQueue(width = 1): Queue {
  const waiting: (() => void)[] = [];
  let running = 0;
  return async work => {
    if (running < width) running++;
    else await new Promise<void>(resolve => waiting.push(resolve));
    try {
      return await work();
    } finally {
      const next = waiting.shift();
      if (next) next();
      else running--;
    }
  };
}

export function pause(ms: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, ms));
}

export function withTimeout<T>(work: Promise<T>, ms: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('Timed out')), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Passes a call on at once, and after that only the latest of each interval. */
export function throttle<Args extends unknown[]>(
  ms: number,
  act: (...args: Args) => void,
): (...args: Args) => void {
  let latest: Args | null = null;
  let resting = false;
  const flush = (): void => {
    const args = latest;
    latest = null;
    resting = args !== null;
    if (!args) return;
    setTimeout(flush, ms);
    act(...args);
  };
  return (...args) => {
    latest = args;
    if (!resting) flush();
  };
}
