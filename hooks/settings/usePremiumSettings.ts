import {useAction} from '@/hooks/common/useAction';
import {
  type NotifyAccess,
  useNotifyPermission,
} from '@/hooks/reminders/useNotifyPermission';
import {services} from '@/services/device';
import {askOwner} from '@/services/lock/deviceLock';
import {changePreferences} from '@/store/preferencesStore';
import {requireExtras} from '@/tasks/paywall/entitlement';
import type {PremiumFeature} from '@/types/billing';
import type {Settings} from '@/types/records';
import {JournalError} from '@/utils/errors';

type PremiumSettings = {
  error: string | null;
  notify: NotifyAccess;
  setLock(on: boolean): void;
  setSummary(on: boolean): void;
  setBackupReminder(days: number | null): void;
};

/** Proves that the lock can be opened before it is turned on. */
async function ownerPasses(): Promise<boolean> {
  const answer = await askOwner();
  if (answer === 'unsecured') {
    throw new JournalError('noScreenLock');
  }
  return answer === 'passed';
}

export function usePremiumSettings(): PremiumSettings {
  const {run, error} = useAction();
  const notify = useNotifyPermission();
  // Switching off needs neither Premium nor the device's consent.
  const set = (
    feature: PremiumFeature,
    on: boolean,
    consents: () => Promise<boolean>,
    changes: Partial<Settings>,
  ): void =>
    run(async () => {
      if (on) await requireExtras(services, feature);
      if (!on || (await consents())) await changePreferences(changes);
    });
  return {
    error,
    notify,
    setLock: appLock => set('lock', appLock, ownerPasses, {appLock}),
    setSummary: summaryOn => set('summary', summaryOn, notify.ask, {summaryOn}),
    setBackupReminder: backupReminderDays =>
      set('backupReminder', backupReminderDays !== null, notify.ask, {
        backupReminderDays,
      }),
  };
}
