import {File, Paths} from 'expo-file-system';
import {act, screen} from 'expo-router/testing-library';

import {services} from '@/services/device';
import {changeSeries} from '@/store/journalStore';
import {editProject} from '@/tasks/project/projects';

import {storage} from '../support/libraries/sqlite';
import {
  launch,
  press,
  setAppState,
  settle,
  storeProject,
} from '../support/phoneApp';
import {withPageZeroed} from '../support/sqlite';

test('damage met while the app runs leads to the repair screen, which keeps the last edit', async () => {
  const id = await storeProject({photos: 2});
  await launch();
  await settle(1000);
  const project = await services.db.projects.get(id);
  await act(() =>
    changeSeries([id], s => editProject(s, id, {...project, name: 'Renamed'})),
  );
  await setAppState('background');
  await setAppState('active');
  storage.sqlite = withPageZeroed(storage.sqlite, 'projects');
  await act(() => services.db.projects.get(id).catch(() => {}));
  await press('Rebuild my journal');
  expect(
    await screen.findByRole('button', {name: /^Renamed, 2 photos/}),
  ).toBeOnTheScreen();
});

test('a large file is written and read a few megabytes at a time', async () => {
  const bytes = new Uint8Array(9e6).fill(1, 4e6).fill(2, 8e6);
  const probe = new File(Paths.cache, 'probe');
  probe.create();
  const handles = Object.getPrototypeOf(probe.open());
  const reads = jest.spyOn(handles, 'readBytes');
  const writes = jest.spyOn(handles, 'writeBytes');
  await services.files.write('large.bin', bytes);
  expect(Buffer.compare(await services.files.read('large.bin'), bytes)).toBe(0);
  expect(reads.mock.calls.flat()).toEqual([4e6, 4e6, 1e6]);
  expect(writes.mock.calls.map(([piece]) => piece.length)).toEqual([
    4e6, 4e6, 1e6,
  ]);
});
