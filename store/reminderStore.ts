import {create} from 'zustand';

import {SCHEDULING_FAILED} from '@/constants/reminders';
import type {Armed} from '@/rules/reminders/reminderTimes';
import {services} from '@/services/device';
import {syncReminders} from '@/tasks/reminders/syncReminders';
import type {NotifyPermission} from '@/types/notifier';
import {createQueue} from '@/utils/async';
import {describeError} from '@/utils/errors';

import {showToast} from './toastStore';

type ReminderState = {
  /** Null until the device has answered. */
  permission: NotifyPermission | null;
  failure: string | null;
  /** Whether every pending reminder has been set anew since launch. */
  renewed: boolean;
  armed: Armed;
};

export const useReminderStore = create<ReminderState>(() => ({
  permission: null,
  failure: null,
  renewed: false,
  armed: {},
}));

const inTurn = createQueue();
let queued: Promise<void> | null = null;

async function replan(): Promise<void> {
  const {failure, renewed} = useReminderStore.getState();
  try {
    const permission = await services.notifier.permission();
    useReminderStore.setState({permission});
    const armed = await syncReminders(services, {renew: !renewed});
    useReminderStore.setState({
      armed,
      failure: null,
      renewed: permission === 'granted',
    });
  } catch (error) {
    services.log.note('reminders', error);
    if (!failure) showToast({text: SCHEDULING_FAILED, role: 'alert'});
    useReminderStore.setState({failure: describeError(error)});
  }
}

/** Never rejects. Calls made during a run share the one run after it. */
export function refreshReminders(): Promise<void> {
  queued ??= inTurn(async () => {
    // A free queue starts at once, before `queued` is assigned.
    await Promise.resolve();
    queued = null;
    await replan();
  });
  return queued;
}

export async function askToNotify(): Promise<boolean> {
  const answer = await services.notifier.requestPermission();
  useReminderStore.setState({permission: answer});
  void refreshReminders();
  return answer === 'granted';
}
