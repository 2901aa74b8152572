import type {PlanPeriod, PremiumFeature} from '@/types/billing';

export const PREMIUM_BENEFITS = [
  'Unlimited active projects',
  'Every photo in a timelapse, at 1080p',
  'No watermark on images or videos',
  'Slider videos of a comparison',
  'Lining photos up by hand',
  'App lock',
  'Monthly summary and backup reminder',
];

export const PAYWALL_REASONS: Record<PremiumFeature, string> = {
  projects: 'The free plan has room for two active projects.',
  fullExport:
    'Exports at full quality, with no watermark, are part of Premium.',
  sliderVideo: 'Slider videos are part of Premium.',
  alignment: 'Lining photos up by hand is part of Premium.',
  lock: 'The app lock is part of Premium.',
  summary: 'The monthly summary is part of Premium.',
  backupReminder: 'The backup reminder is part of Premium.',
};

export const PLAN_NAMES: Record<PlanPeriod, string> = {
  week: 'Weekly',
  month: 'Monthly',
  year: 'Yearly',
};
