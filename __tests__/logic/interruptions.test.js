import {makeCopies} from '@/tasks/photo/copies';
import {deletePhotos, purgePhotos} from '@/tasks/photo/deletePhoto';
import {deleteProject} from '@/tasks/project/projects';

import {atEveryStep, createTestDevice} from '../support/testDevice';

async function prepare() {
  const device = await createTestDevice();
  const id = await device.addProject();
  const photos = [
    await device.addPhoto(id, {daysAgo: 2}),
    await device.addPhoto(id, {daysAgo: 1}),
  ];
  for (const photo of photos) await makeCopies(device.services, photo);
  return {device, id, photos};
}

const countOf = async (device, id) => {
  const series = await device.services.db.photos.series(id);
  const [summary] = await device.services.db.projects.summaries();
  expect(summary?.photoCount ?? 0).toBe(series.length);
  return series.length;
};

describe.each(['kill', 'full'])('%s at every step', kind => {
  test('of saving leaves the photo whole or absent', async () => {
    const steps = await atEveryStep(kind, {
      prepare,
      act: (device, {id}) => device.addPhoto(id),
      check: async (device, {id}, failure) =>
        expect(await countOf(device, id)).toBe(failure ? 2 : 3),
    });
    expect(steps).toBeGreaterThanOrEqual(6);
  });

  test('of deleting a photo ends with it there or gone', async () => {
    const counts = new Set();
    await atEveryStep(kind, {
      prepare,
      async act({services}, {photos}) {
        await deletePhotos(services, [photos[0].id]);
        await purgePhotos(services, [photos[0].id]);
      },
      check: async (device, {id}) => counts.add(await countOf(device, id)),
    });
    expect([...counts]).toEqual([2, 1]);
  });

  test('of deleting a project ends with all of it or none', async () => {
    const counts = new Set();
    await atEveryStep(kind, {
      prepare,
      act: ({services}, {id}) =>
        deleteProject(services, id).then(({cleanedUp}) => cleanedUp),
      check: async (device, {id}) => counts.add(await countOf(device, id)),
    });
    expect([...counts]).toEqual([2, 0]);
  });
});

test('an original that the database does not know is never cleaned up', async () => {
  const {device} = await prepare();
  device.disk.set('photos/unknown/stray.jpg', Uint8Array.of(1));
  await device.restart();
  expect(device.disk.has('photos/unknown/stray.jpg')).toBe(true);
});
