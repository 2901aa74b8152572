import {useState} from 'react';

import {wallTimeOf} from '@/rules/days';
import {services} from '@/services/device';
import {reviseHeld} from '@/store/importStore';
import {chosenDate} from '@/tasks/editPhoto';
import type {Held} from '@/types/import';
import type {WallTime} from '@/types/records';
import {describeError} from '@/utils/errors';

type Dating = {
  open(held: Held): void;
  /** Props for the date sheet, while it is open. */
  sheet: {
    initial: WallTime;
    error: string | null;
    onSave(time: WallTime): void;
    onClose(): void;
  } | null;
};

export function useImportDating(): Dating {
  const [editing, setEditing] = useState<{held: Held; error?: string}>();
  return {
    open: held => setEditing({held}),
    sheet: editing
      ? {
          initial: wallTimeOf(editing.held.date),
          error: editing.error ?? null,
          onClose: () => setEditing(undefined),
          onSave(time) {
            try {
              reviseHeld([editing.held.id], {
                date: {...chosenDate(services.clock, time), origin: 'chosen'},
              });
              setEditing(undefined);
            } catch (error) {
              setEditing({...editing, error: describeError(error)});
            }
          },
        }
      : null,
  };
}
