export type Notifier = {
  requestPermission(): Promise<'granted' | 'denied'>;
};
