import type {Instant} from './time';

export type PlanPeriod = 'week' | 'month' | 'year';

export type Plan = {
  productId: string;
  period: PlanPeriod;
  /** As the store formats it, in the buyer's currency. */
  price: string;
  /** The same price as a number, to compare plans. */
  amount: number;
};

export type PurchaseResult =
  /** The account holds a subscription: the new one, or one that it had already. */
  | {outcome: 'owned'; entitlement: Entitlement}
  | {outcome: 'pending' | 'cancelled' | 'refused'};

/** A call rejects when the store cannot be reached, and may take any time. */
export type Billing = {
  /** Shown under the plans: who charges, and how to stop. */
  terms: string;
  manageLabel: string;
  /** False where the app has to work out the end of a period by itself. */
  exactDates: boolean;
  getPlans(): Promise<Plan[]>;
  /**
   * Safe to call again at any moment: it never adds a second subscription.
   * With `change`, the plan takes the place of the one that is held.
   */
  purchase(
    productId: string,
    options?: {change: boolean},
  ): Promise<PurchaseResult>;
  /** Null when the store's sign-in was left unfinished. */
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement>;
  manage(productId: string | null): Promise<void>;
  /** Purchases that finish later, such as a parent's approval or a renewal. */
  onPurchase(listener: (entitlement: Entitlement) => void): () => void;
};

export type PremiumFeature =
  | 'projects'
  | 'fullExport'
  | 'sliderVideo'
  | 'alignment'
  | 'lock'
  | 'summary'
  | 'backupReminder';

/**
 * `grace`: a payment failed, and Premium lasts while Apple tries again.
 * `suspended`: paused or on hold in Google Play, which grants nothing.
 */
export type Standing = 'renews' | 'ends' | 'grace' | 'suspended';

export type Entitlement = {
  premium: boolean;
  productId: string | null;
  expiresAt: Instant | null;
  lastCheckedAt: Instant;
  /** Null without a subscription, or when the store does not say. */
  standing: Standing | null;
  /** The plan that takes over at the next renewal, if it is another. */
  nextProductId: string | null;
};
