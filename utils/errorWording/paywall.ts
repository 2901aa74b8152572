export const PAYWALL_ERRORS = {
  premiumNeeded: 'This needs Premium.',
  storeUnreachable:
    'The store cannot be reached. Check your connection and try again.',
  purchaseRefused:
    'The store refused the purchase, and nothing has changed. Check your payment method in the store.',
  placeTaken: ({name}: {name: string}): string =>
    `“${name}” stays in Memories, because another project has taken its place on the free plan.`,
};
