import {useState} from 'react';

import {openSystemSettings} from '@/services/shell/systemSettings';
import {announceError} from '@/store/toastStore';

export function useSystemSettings(): {open(): void; directions: string | null} {
  const [directions, setDirections] = useState<string | null>(null);
  return {
    directions,
    open: () => void openSystemSettings().then(setDirections, announceError),
  };
}
