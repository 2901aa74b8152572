/** On phones, every kind of Back goes through the navigator already. */
export const holdBrowserBack: (onAttempt: () => void) => () => void =
  () => () => {};
