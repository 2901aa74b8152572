import {create} from 'zustand';

type LockState = {
  /** For what must stop under the lock gate, such as the camera. */
  locked: boolean;
  /** Unless the lock's switch could be read, the journal counts as locked. */
  setting: 'unread' | 'read' | 'lost';
};

export const useLockStore = create<LockState>(() => ({
  locked: false,
  setting: 'unread',
}));
