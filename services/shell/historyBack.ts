/** On phones, every kind of Back goes through the navigator already. */
export const holdHistoryBack: (onAttempt: () => void) => () => void =
  () => () => {};
