import {create} from 'zustand';

import {UNDO_MS} from '@/constants/limits';
import {log} from '@/services/shell/log';
import {codeOf, describeError} from '@/utils/errors';

export type ToastAction = {label: string; run(): void};

type Toast = {
  text: string;
  role: 'status' | 'alert';
  /** Names a family of toasts, to merge or dismiss. */
  kind?: string;
  /** The one address at which its actions make sense. */
  onlyAt?: string;
  actions?: ToastAction[];
};

type Undoable = Pick<Toast, 'onlyAt'> & {
  /** Undos of one kind that overlap become one. */
  kind: string;
  count: number;
  text(count: number): string;
  undo(): Promise<unknown>;
  /** Runs once the chance to undo is over. */
  commit?(): Promise<unknown>;
  /** Offered beside Undo. */
  actions?: ToastAction[];
};

type Queued = Toast & {id: number; changes: Undoable[]};

const SHOWN_MS = {status: 5000, alert: 10_000};

/** The first is on show. The time of the others has not begun. */
export const useToastStore = create<{toasts: Queued[]}>(() => ({toasts: []}));

const queued = (): Queued[] => useToastStore.getState().toasts;
let lastId = 0;
let timer: ReturnType<typeof setTimeout> | undefined;

function setQueue(toasts: Queued[]): void {
  const [shown] = toasts;
  const same = shown === queued()[0];
  useToastStore.setState({toasts});
  if (same) return;
  clearTimeout(timer);
  if (shown)
    timer = setTimeout(
      () => close(shown.id),
      shown.changes.length ? UNDO_MS : SHOWN_MS[shown.role],
    );
}

async function settle(
  changes: Undoable[],
  how: 'undo' | 'commit',
): Promise<void> {
  for (const change of changes) await change[how]?.().catch(announceError);
}

function close(id: number, how: 'undo' | 'commit' = 'commit'): void {
  const changes = queued().find(toast => toast.id === id)?.changes ?? [];
  setQueue(queued().filter(toast => toast.id !== id));
  void settle(changes, how);
}

export function dismissToasts(kind?: string): void {
  for (const toast of queued())
    if (!kind || toast.kind === kind) close(toast.id);
}

/** Every action closes its toast. */
function closing(id: number, actions: ToastAction[] = []): ToastAction[] {
  return actions.map(({label, run}) => ({
    label,
    run() {
      close(id);
      run();
    },
  }));
}

/** Outlives the screen that shows it. It replaces a plain toast, and waits behind an Undo. */
export function showToast(toast: Toast): void {
  const id = ++lastId;
  setQueue([
    ...queued().filter(each => each.changes.length > 0),
    {...toast, id, changes: [], actions: closing(id, toast.actions)},
  ]);
}

/** Shows at once. An Undo of another kind steps back, and gets its five seconds afterwards. */
export function offerUndo(change: Undoable): void {
  const id = ++lastId;
  const {kind} = change;
  const undos = queued().filter(each => each.changes.length > 0);
  const changes = [
    change,
    ...(undos.find(each => each.kind === kind)?.changes ?? []),
  ];
  setQueue([
    {
      id,
      kind,
      changes,
      onlyAt: change.onlyAt,
      role: 'status',
      text: change.text(changes.reduce((sum, {count}) => sum + count, 0)),
      actions: [
        ...closing(id, change.actions),
        {label: 'Undo', run: () => close(id, 'undo')},
      ],
    },
    ...undos.filter(each => each.kind !== kind),
  ]);
}

export function announce(text: string): void {
  showToast({text, role: 'status'});
}

export function announceError(error: unknown): void {
  log.note('toast', error);
  showToast({text: describeError(error), role: 'alert', kind: codeOf(error)});
}
