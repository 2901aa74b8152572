import {useState} from 'react';

import {wallTimeOf} from '@/rules/photo/days';
import {chosenDate} from '@/rules/photo/redating';
import {services} from '@/services/device';
import type {ImportSession} from '@/store/importStore';
import type {ReviewItem} from '@/types/import';
import type {WallTime} from '@/types/time';
import {describeError} from '@/utils/errors';

type Dating = {
  open(held: ReviewItem): void;
  /** Props for the date sheet, while it is open. */
  sheet: {
    initial: WallTime;
    error: string | null;
    onSave(time: WallTime): void;
    onClose(): void;
  } | null;
};

export function useImportDating(session: ImportSession): Dating {
  const [editing, setEditing] = useState<{held: ReviewItem; error?: string}>();
  return {
    open: held => setEditing({held}),
    sheet: editing
      ? {
          initial: wallTimeOf(editing.held.date),
          error: editing.error ?? null,
          onClose: () => setEditing(undefined),
          onSave(time) {
            try {
              session.revise([editing.held.id], {
                date: {
                  ...chosenDate(services.clock, time, editing.held.date),
                  origin: 'chosen',
                },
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
