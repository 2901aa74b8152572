import {create} from 'zustand';

import {DEFAULT_SETTINGS} from '@/constants/defaults';
import {services} from '@/services/device';
import {changeSettings, readSettings} from '@/tasks/storedValues';
import type {Settings} from '@/types/records';
import {createQueue} from '@/utils/async';

export const usePreferencesStore = create<Settings>(() => DEFAULT_SETTINGS);

const inTurn = createQueue();

export function loadPreferences(): Promise<void> {
  return inTurn(async () =>
    usePreferencesStore.setState(await readSettings(services)),
  );
}

export function changePreferences(changes: Partial<Settings>): Promise<void> {
  return inTurn(async () =>
    usePreferencesStore.setState(await changeSettings(services, changes)),
  );
}
