import sharp from 'sharp';

import {DAY_MS} from '@/constants/limits';
import {clockDoubt, latestShotTime, nextDue} from '@/rules/camera/review';
import {epochDayOf} from '@/rules/photo/days';
import {findHeldShots, holdShot, releaseShot} from '@/tasks/camera/heldShots';
import {ensureOutline} from '@/tasks/camera/outlines';
import {keepShot} from '@/tasks/camera/shots';
import {readPictureTags} from '@/tasks/import/pictureTags';
import {deleteProject} from '@/tasks/project/projects';

import {createTestDevice, START} from '../support/testDevice';

const at = (days, utcOffsetMin = 0) => ({
  takenAt: START + days * DAY_MS,
  utcOffsetMin,
});

test('a clock is doubted before the latest photo’s date, or over a year after it', () => {
  const in2001 = {takenAt: Date.UTC(2001, 0, 1), utcOffsetMin: 0};
  expect(
    [-1, -0.1, 0, 366, 367].map(days => clockDoubt(at(days), at(0))),
  ).toEqual(['behind', null, null, null, 'ahead']);
  expect(clockDoubt(at(0.1, -600), at(0, 780))).toBeNull();
  expect(clockDoubt(in2001, null)).toBe('unset');
  expect(clockDoubt(at(0), null)).toBeNull();
  expect(latestShotTime(START, at(-1))).toBe(START);
  expect(latestShotTime(in2001.takenAt, at(-1))).toBeGreaterThan(START);
  expect(latestShotTime(in2001.takenAt, null)).toBeGreaterThan(START);
});

test('a round goes through the due projects in the order they were made', () => {
  const project = (id, createdAt, rest) => ({
    id,
    createdAt,
    status: 'active',
    frequency: 'daily',
    latest: at(-1),
    ...rest,
  });
  const [front, side, back] = ['front', 'side', 'back'].map((id, i) =>
    project(id, i),
  );
  const idle = [
    project('done', 0.5, {latest: at(0)}),
    project('memory', 0.6, {status: 'memory'}),
  ];
  const after = (current, others) =>
    nextDue([...others, ...idle, current], current, epochDayOf(at(0)))?.id;
  expect(after(front, [back, side])).toBe('side');
  expect(after(side, [front, back])).toBe('back');
  expect(after(back, [side, front])).toBe('front');
  expect(after(back, [])).toBeUndefined();
});

describe('a shot in review', () => {
  let jpeg;
  beforeAll(async () => {
    const create = {width: 6, height: 8, channels: 3, background: 'red'};
    jpeg = Uint8Array.from(await sharp({create}).jpeg().toBuffer());
  });

  async function prepare() {
    const device = await createTestDevice({
      imaging: {clearLeftovers: async () => {}, readCapture: async () => jpeg},
    });
    const shot = {
      id: 'shot',
      projectId: await device.addProject(),
      uri: 'cache/shot.jpg',
      width: 6,
      height: 8,
      shotAt: START,
      ...at(0, 120),
      dateSource: 'camera',
      lens: 'back',
      pose: {pitch: 3, roll: -1, zoom: 2},
    };
    return {device, shot};
  }

  test('is kept with its pose, and its date in the file', async () => {
    const {device, shot} = await prepare();
    const {id, fileUri} = await keepShot(device.services, shot);
    expect((await device.services.db.photos.get(id)).pose).toEqual(shot.pose);
    const tags = await readPictureTags(device.disk.get(fileUri));
    expect(JSON.stringify(tags)).toMatch(/2026:06:01 14:00:00.*\+02:00/);
  });

  test('is either kept or offered again, never both, wherever Keep is killed', async () => {
    let step = 0;
    for (let struck = true; struck; step++) {
      const {device, shot} = await prepare();
      const {faults, services} = device;
      await holdShot(services, shot);
      faults.arm('kill', step);
      await keepShot(services, shot)
        .then(() => releaseShot(services, shot.id))
        .catch(() => {});
      struck = faults.struck;
      await device.restart();
      const held = await findHeldShots(device.services);
      const kept = await device.services.db.photos.series(shot.projectId);
      expect([...held, ...kept]).toMatchObject([
        {takenAt: START, pose: shot.pose},
      ]);
      expect(await device.services.files.list('review')).toHaveLength(
        2 * held.length,
      );
    }
    expect(step).toBeGreaterThan(4);
  });

  test.each([
    [
      'was cut short',
      ({disk}) => disk.set('review/shot.jpg', jpeg.slice(0, 9)),
    ],
    [
      'lost its project',
      ({services}, shot) => deleteProject(services, shot.projectId),
    ],
  ])('is cleared away if it %s', async (_, harm) => {
    const {device, shot} = await prepare();
    await holdShot(device.services, shot);
    await harm(device, shot);
    expect(await findHeldShots(device.services)).toEqual([]);
    expect(await device.services.files.list('review')).toEqual([]);
  });
});

test('an outline is drawn once, and goes with its photo', async () => {
  const device = await createTestDevice();
  const photo = await device.addPhoto(await device.addProject());
  const drawOutline = jest.fn(() => Uint8Array.of(1));
  const outline = () =>
    ensureOutline(device.services, photo, async () => ({drawOutline}));
  const path = await outline();
  await device.restart();
  expect(await outline()).toBe(path);
  expect(drawOutline).toHaveBeenCalledTimes(1);
  await (
    await deleteProject(device.services, photo.projectId)
  ).cleanedUp;
  expect(device.disk.has(path)).toBe(false);
});
