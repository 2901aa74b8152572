import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

import {log} from './log';

let holds = 0;

/** Keeps the screen on until the returned function is called. */
export function stayAwake(): () => void {
  const tag = `hold-${++holds}`;
  const active = activateKeepAwakeAsync(tag).then(
    () => true,
    log.catcher('keep awake'),
  );
  return () =>
    void active
      .then(held => (held ? deactivateKeepAwake(tag) : undefined))
      .catch(log.catcher('keep awake'));
}
