import type {Instant} from './time';

export type PlanPeriod = 'week' | 'month' | 'year';

export type Plan = {
  productId: string;
  period: PlanPeriod;
  /** As the store formats it, in the buyer's currency. */
  price: string;
};

export type PurchaseResult =
  | {outcome: 'purchased'; entitlement: Entitlement}
  | {outcome: 'pending' | 'cancelled' | 'refused'};

/** Every call rejects when the store cannot be reached. */
export type Billing = {
  /** Shown under the plans: who charges, and how to stop. */
  terms: string;
  manageLabel: string;
  getPlans(): Promise<Plan[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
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

export type Entitlement = {
  premium: boolean;
  productId: string | null;
  expiresAt: Instant | null;
  lastCheckedAt: Instant;
};
