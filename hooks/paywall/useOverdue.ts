import {useEffect, useState} from 'react';

import {STORE_TIMEOUT_MS} from '@/constants/limits';

/** Whether this attempt has waited too long for the store. Null is no wait. */
export function useOverdue(attempt: object | number | null): boolean {
  const [overdue, setOverdue] = useState<typeof attempt>(null);
  useEffect(() => {
    if (attempt === null) return;
    const timer = setTimeout(() => setOverdue(attempt), STORE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [attempt]);
  return attempt !== null && attempt === overdue;
}
