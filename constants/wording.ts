import type {Frequency} from '@/types/records';

export const APP_NAME = 'Progress Photo Journal';

export const FREQUENCY_NAMES: Record<Frequency, string> = {
  none: 'None',
  daily: 'Daily',
  everyNDays: 'Every few days',
  weekly: 'Weekly',
  monthly: 'Monthly',
};
