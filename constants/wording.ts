import type {Frequency} from '@/types/records';

export const APP_NAME = 'Progress Photo Journal';

export const FREQUENCY_NAMES: Record<Frequency, string> = {
  none: 'None',
  daily: 'Daily',
  everyNDays: 'Every N days',
  weekly: 'Weekly',
  monthly: 'Monthly',
};

export const DISK_FULL =
  'There is not enough free space on this device. Free some up and try again.';

export const OPEN_ELSEWHERE =
  'The journal is open in another tab. Close that tab, then retry.';
