import {useState} from 'react';

import {useAction} from '@/hooks/common/useAction';
import {services} from '@/services/device';
import {sendTestReminder} from '@/tasks/reminders/testReminder';

type TestReminder = {
  send(): void;
  sent: boolean;
  error: string | null;
};

export function useTestReminder(): TestReminder {
  const {run, error} = useAction();
  const [sent, setSent] = useState(false);
  return {
    send: () =>
      run(async () => {
        await sendTestReminder(services);
        setSent(true);
      }),
    sent: sent && !error,
    error,
  };
}
