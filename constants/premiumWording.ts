import type {PlanPeriod, PremiumFeature} from '@/types/billing';

/** A benefit, and what the Paywall says when the want of it brought the user. */
export const PREMIUM_BENEFITS: Record<
  PremiumFeature,
  {name: string; reason: string}
> = {
  projects: {
    name: 'Unlimited active projects',
    reason: 'The free plan has room for two active projects.',
  },
  fullExport: {
    name: 'Full timelapses at 1080p, no watermarks',
    reason:
      'A free timelapse has ten photos at 720p, and free images and videos carry a watermark.',
  },
  sliderVideo: {
    name: 'Slider videos of a comparison',
    reason: 'Slider videos are part of Premium.',
  },
  alignment: {
    name: 'Line photos up by hand',
    reason: 'Lining photos up by hand is part of Premium.',
  },
  lock: {name: 'App lock', reason: 'The app lock is part of Premium.'},
  summary: {
    name: 'Monthly summary',
    reason: 'The monthly summary is part of Premium.',
  },
  backupReminder: {
    name: 'Backup reminder',
    reason: 'The backup reminder is part of Premium.',
  },
};

export const PLAN_NAMES: Record<PlanPeriod, string> = {
  week: 'Weekly',
  month: 'Monthly',
  year: 'Yearly',
};

export const PREMIUM_IS_ACTIVE = 'Premium is active';
export const PURCHASE_PENDING =
  'The purchase is waiting for approval or payment. It starts once that goes through.';
