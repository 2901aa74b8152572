import {create} from 'zustand';

/** For what must stop under the lock gate, such as the camera. */
export const useLockStore = create<{locked: boolean}>(() => ({locked: false}));
