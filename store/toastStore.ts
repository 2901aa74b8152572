import {create} from 'zustand';

import {describeError} from '@/utils/errors';

type Toast = {
  text: string;
  role: 'status' | 'alert';
  /** The one screen that shows it, where it would cover other screens' controls. */
  onlyAt?: string;
  action?: {label: string; run(): void};
};

const SHOWN_MS = {status: 5000, alert: 10_000};

export const useToastStore = create<{toasts: (Toast & {id: number})[]}>(() => ({
  toasts: [],
}));

let lastId = 0;

export function dismissToast(id: number): void {
  useToastStore.setState(({toasts}) => ({
    toasts: toasts.filter(toast => toast.id !== id),
  }));
}

/** Outlives the screen that shows it. Toasts with an action are never displaced. */
export function showToast(toast: Toast, ms = SHOWN_MS[toast.role]): void {
  const id = ++lastId;
  useToastStore.setState(({toasts}) => ({
    toasts: [
      ...toasts.filter(each => each.action || each.role !== toast.role),
      {...toast, id},
    ],
  }));
  setTimeout(() => dismissToast(id), ms);
}

export function announce(text: string): void {
  showToast({text, role: 'status'});
}

export function announceError(error: unknown): void {
  showToast({text: describeError(error), role: 'alert'});
}
