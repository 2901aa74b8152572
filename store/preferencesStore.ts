import {create} from 'zustand';

import {DEFAULT_SETTINGS} from '@/constants/defaults';
import {services} from '@/services/device';
import {
  changeSettings,
  readSettingsChecked,
} from '@/tasks/settings/storedValues';
import type {Settings} from '@/types/records';
import {createQueue} from '@/utils/async';

import {useLockStore} from './lockStore';

export const usePreferencesStore = create<Settings>(() => DEFAULT_SETTINGS);

const inTurn = createQueue();

export function loadPreferences(): Promise<void> {
  return inTurn(async () => {
    useLockStore.setState({setting: 'unread'});
    const {value, intact} = await readSettingsChecked(services);
    usePreferencesStore.setState(value);
    useLockStore.setState({setting: intact ? 'read' : 'lost'});
  });
}

export function changePreferences(changes: Partial<Settings>): Promise<void> {
  return inTurn(async () =>
    usePreferencesStore.setState(await changeSettings(services, changes)),
  );
}
