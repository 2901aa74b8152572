import {useState} from 'react';

import {services} from '@/services/device';
import {askToNotify, useReminderStore} from '@/store/reminderStore';
import {announceError} from '@/store/toastStore';
import type {NotifyPermission} from '@/types/notifier';

export type NotifyAccess = {
  /** Null until the device has answered. Read again on each return to the app. */
  permission: NotifyPermission | null;
  /** This screen asked and was refused, and permission is still missing. */
  refused: boolean;
  caveat: string | null;
  /** Resolves to whether notifications are allowed. It never rejects. */
  ask(): Promise<boolean>;
};

export function useNotifyPermission(): NotifyAccess {
  const permission = useReminderStore(state => state.permission);
  const [refused, setRefused] = useState(false);
  return {
    permission,
    refused: refused && permission !== 'granted',
    caveat: services.notifier.caveat,
    async ask() {
      try {
        const allowed = await askToNotify();
        setRefused(!allowed);
        return allowed;
      } catch (error) {
        announceError(error);
        return false;
      }
    },
  };
}
