import {log} from './log';

/** Logs what nothing caught, then lets the platform deal with it. */
export function logCrashes(): () => void {
  const earlier = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => {
    log.note('uncaught', error);
    earlier(error, fatal);
  });
  return () => ErrorUtils.setGlobalHandler(earlier);
}
