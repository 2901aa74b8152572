import type {Entitlement} from '@/types/billing';
import type {ProjectDraft, Settings} from '@/types/records';

export const DEFAULT_DRAFT: ProjectDraft = {
  name: '',
  note: '',
  frequency: 'daily',
  frequencyDays: null,
  reminderOn: false,
  reminderTime: '09:00',
};

export const DEFAULT_SETTINGS: Settings = {
  appLock: false,
  backupReminderDays: null,
  lastBackupAt: null,
  summaryOn: false,
  newestFirst: false,
};

export const NO_ENTITLEMENT: Entitlement = {
  premium: false,
  productId: null,
  expiresAt: null,
  lastCheckedAt: 0,
  standing: null,
  nextProductId: null,
};
