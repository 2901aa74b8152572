import type {Notifier} from '@/types/notifier';

export const notifier: Notifier = {requestPermission: async () => 'denied'};
