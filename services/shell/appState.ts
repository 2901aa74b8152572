import {AppState} from 'react-native';

/** Calls back on each return to the app. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

export function onBackground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'background') listener();
  });
  return () => subscription.remove();
}
