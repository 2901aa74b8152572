import {log} from './log';

export function logCrashes(): () => void {
  const listening = new AbortController();
  window.addEventListener(
    'error',
    ({error}) => log.note('uncaught', error),
    listening,
  );
  window.addEventListener(
    'unhandledrejection',
    ({reason}) => log.note('uncaught', reason),
    listening,
  );
  return () => listening.abort();
}
