export const PAYWALL_ERRORS = {
  premiumNeeded: 'This needs Premium.',
  storeUnreachable:
    'The store cannot be reached, and nothing has changed. Check your connection and try again.',
  purchaseRefused: 'The store refused the purchase, and nothing has changed.',
};
