import AsyncStorage from '@react-native-async-storage/async-storage';
import {Paths} from 'expo-file-system';
import {
  act,
  fireEvent,
  renderRouter,
  screen,
} from 'expo-router/testing-library';
import {AppState} from 'react-native';

import {DEFAULT_DRAFT} from '@/constants/defaults';
import {DAY_MS} from '@/constants/limits';
import {services} from '@/services/device';
import {dismissToasts} from '@/store/toastStore';
import {storePhoto} from '@/tasks/photo/storePhoto';
import {createProject} from '@/tasks/project/projects';
import {openJournal} from '@/tasks/shell/openJournal';

import {purchaseOf, store} from './libraries/iap';
import {storage} from './libraries/sqlite';
import {openSqlite} from './sqlite';

const appStateListeners = new Set();

beforeEach(async () => {
  jest.clearAllMocks();
  AppState.addEventListener = (_, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  };
  dismissToasts();
  await services.db.close();
  await AsyncStorage.clear();
  [...Paths.document.list(), ...Paths.cache.list()].forEach(entry =>
    entry.delete(),
  );
  storage.sqlite = openSqlite();
});

/** Lets pending work finish, moving the fake clock on by `ms`. */
export const settle = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Starts the whole app at an address, on the phone's services. */
export async function launch(initialUrl = '/') {
  renderRouter('./app', {initialUrl});
  await settle();
  await settle();
}

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name}));
  await settle();
}

export async function setAppState(state) {
  AppState.currentState = state;
  act(() => [...appStateListeners].forEach(listener => listener(state)));
  await settle();
}

export const ownPremium = () => store.owned.push(purchaseOf('premium_monthly'));

/** Stores a project before launch, with a photo a day up to yesterday. */
export async function storeProject({
  photos = 0,
  size = {width: 3024, height: 4032},
  ...draft
} = {}) {
  await openJournal(services);
  const projectId = await createProject(services, {
    ...DEFAULT_DRAFT,
    name: 'Beard',
    ...draft,
  });
  for (let daysAgo = photos; daysAgo > 0; daysAgo--) {
    await storePhoto(
      services,
      {
        projectId,
        ...size,
        takenAt: Date.now() - daysAgo * DAY_MS,
        utcOffsetMin: 0,
        dateSource: 'camera',
        lens: 'back',
      },
      Uint8Array.of(daysAgo),
    );
  }
  return projectId;
}
