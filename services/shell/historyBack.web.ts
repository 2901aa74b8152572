/** The browser's own Back resets the navigator without asking its screens. */
export function holdHistoryBack(onAttempt: () => void): () => void {
  const hold = (event: NavigateEvent): void => {
    if (
      event.navigationType !== 'traverse' ||
      !event.userInitiated ||
      !event.cancelable
    )
      return;
    event.preventDefault();
    onAttempt();
  };
  window.navigation?.addEventListener('navigate', hold);
  return () => window.navigation?.removeEventListener('navigate', hold);
}
