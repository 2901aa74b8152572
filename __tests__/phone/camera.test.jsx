import {createAudioPlayer} from 'expo-audio';
import {
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import {Paths} from 'expo-file-system';
import {impactAsync} from 'expo-haptics';
import {act, fireEvent, screen} from 'expo-router/testing-library';
import {lockAsync, OrientationLock} from 'expo-screen-orientation';
import {Linking, Platform} from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {services} from '@/services/device';

import {lens} from '../support/libraries/camera';
import {holdPhone} from '../support/libraries/motion';
import {
  launch,
  press,
  setAppState,
  settle,
  storeProject,
} from '../support/phoneApp';

const view = () => screen.getByTestId('camera-view');

async function openCamera(project) {
  const id = await storeProject(project);
  await launch(`/project/${id}`);
  await press('Camera');
  if (screen.queryByTestId('camera-view')) fireEvent(view(), 'cameraReady');
  await screen.findByRole('button', {name: 'Shutter'});
  return id;
}

async function stepsOfLatest(id) {
  const photo = (await services.db.photos.series(id)).at(-1);
  return JSON.parse(Buffer.from(await services.files.read(photo.fileUri)));
}

test('check 1: a fresh install shows the empty state, and a project can be started', async () => {
  await launch();
  await press('Start your first project');
  await press('Save');
  expect(screen.getByText('Give the project a name.')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Beard');
  await press('Save');
  expect(screen.getByRole('button', {name: 'Camera'})).toBeOnTheScreen();
});

test('check 3: the ghost shows at 60%, and changing that leaves the camera alone', async () => {
  const id = await openCamera({photos: 2});
  const {renders} = lens;
  for (let step = 0; step < 2; step++) {
    fireEvent(
      screen.getByRole('slider', {name: 'Ghost opacity'}),
      'accessibilityAction',
      {nativeEvent: {actionName: 'increment'}},
    );
    await settle(50);
  }
  expect(screen.getByText('60%', {hidden: true})).toBeOnTheScreen();
  expect((await services.db.projects.get(id)).camera.opacity).toBe(60);
  expect(screen.getByTestId('ghost')).toHaveStyle({opacity: 0.6});
  expect(lens.renders).toBe(renders);
  expect(view().props).toMatchObject({mirror: true, ratio: '4:3'});
});

test('check 4: a refusal is explained, asked once, and recovers after settings', async () => {
  Object.assign(lens, {granted: false, grantsWhenAsked: false});
  Linking.openSettings = jest.fn(async () => {});
  await openCamera();
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await setAppState('background');
  await setAppState('active');
  expect(lens.asked).toBe(1);
  await setAppState('background');
  lens.granted = true;
  await setAppState('active');
  expect(view()).toBeOnTheScreen();
});

test('Keep dates the photo at the shutter, and nothing stays in the cache', async () => {
  const id = await openCamera();
  await press('Shutter');
  await press('Retake');
  expect(Paths.cache.list()).toEqual([]);
  expect(await services.files.list('review')).toEqual([]);
  const shutterAt = Date.now();
  await press('Shutter');
  await settle(60_000);
  await press('Keep');
  const photos = await services.db.photos.series(id);
  expect(photos).toMatchObject([
    {width: 3024, height: 4032, dateSource: 'camera'},
  ]);
  expect(photos[0].takenAt - shutterAt).toBeLessThan(1000);
  expect(await services.files.list('copies')).toHaveLength(2);
  expect(Paths.cache.list()).toEqual([]);
  expect(await services.files.list('review')).toEqual([]);
});

test('the timer beeps and fires, and the background cancels it', async () => {
  await openCamera();
  await press('Timer, off');
  await press('Shutter');
  await settle(1500);
  await setAppState('background');
  expect(screen.queryByTestId('camera-view')).toBeNull();
  await setAppState('active');
  await settle(5000);
  expect(screen.queryByText('Keep')).toBeNull();
  expect(screen.getByRole('button', {name: 'Shutter'})).toBeDisabled();

  fireEvent(view(), 'cameraReady');
  createAudioPlayer().play.mockClear();
  await press('Shutter');
  await settle(3000);
  expect(createAudioPlayer().play).toHaveBeenCalledTimes(5);
  expect(screen.getByText('Keep')).toBeOnTheScreen();
});

test('a landscape series locks the layout, and a busy camera can be retried', async () => {
  await openCamera({photos: 1, size: {width: 4032, height: 3024}});
  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.LANDSCAPE);
  fireEvent(view(), 'mountError', {message: 'Camera could not be started'});
  expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
  await press('Try again');
  expect(view()).toBeOnTheScreen();
});

const WIDE = {photos: 1, size: {width: 4032, height: 3024}};
const hold = up => act(() => holdPhone(up));
const latestOf = async id => (await services.db.photos.series(id)).at(-1);

async function shootAndKeep() {
  await press('Shutter');
  await press('Keep');
}

async function reopenCamera() {
  await press('Camera');
  fireEvent(view(), 'cameraReady');
  await settle();
}

test('a photo that gravity turned is turned back to match the frame', async () => {
  const id = await openCamera();
  hold([-0.8, 0.1, 0.6]);
  await shootAndKeep();
  expect(await stepsOfLatest(id)).toEqual([
    ['rotate', 270],
    ['crop', {originX: 0, originY: 0, width: 3024, height: 4032}],
  ]);
});

test.each([16, 17])(
  'a landscape shot over a table is saved landscape (iOS %i, or Android)',
  async iosVersion => {
    lens.iosVersion = iosVersion;
    const id = await openCamera(WIDE);
    hold([0.4, 0, 0.9]);
    await shootAndKeep();
    expect(await latestOf(id)).toMatchObject({
      width: 4032,
      height: 3024,
      pose: {roll: 0},
    });
    const shotPortrait = Platform.OS === 'ios' && iosVersion === 17;
    expect((await stepsOfLatest(id))[0]).toEqual(
      shotPortrait ? ['rotate', 270] : undefined,
    );
  },
);

test('the tilt is stored, and the next shot is led back to it without rendering the camera', async () => {
  const tipped = degrees => [
    0,
    Math.cos((degrees * Math.PI) / 180),
    Math.sin((degrees * Math.PI) / 180),
  ];
  const id = await openCamera();
  await settle();
  expect(screen.queryByTestId('tilt-mark')).toBeNull();
  hold(tipped(20));
  expect(screen.getByLabelText('Level')).toBeOnTheScreen();
  await shootAndKeep();
  expect((await latestOf(id)).pose).toEqual({pitch: 20, roll: 0, zoom: 1});

  await reopenCamera();
  const {renders} = lens;
  impactAsync.mockClear();
  hold(tipped(23));
  expect(
    screen.getByLabelText('Tilt differs from the ghost'),
  ).toBeOnTheScreen();
  expect(impactAsync).not.toHaveBeenCalled();
  for (const degrees of [20.8, 21.3, 20.2]) hold(tipped(degrees));
  expect(screen.getByText('Tilt matched')).toBeOnTheScreen();
  expect(impactAsync).toHaveBeenCalledTimes(1);
  expect(lens.renders).toBe(renders);
});

test('a pinch crops the photo, and the ghost brings that zoom back', async () => {
  const id = await openCamera();
  fireGestureHandler(getByGestureTestId('frame-pinch'), [
    {scale: 1},
    {scale: 1.2},
    {scale: 1.5},
    {scale: 1.5},
  ]);
  await settle();
  await shootAndKeep();
  expect(await stepsOfLatest(id)).toEqual([
    ['crop', {originX: 504, originY: 672, width: 2016, height: 2688}],
  ]);
  await reopenCamera();
  expect(
    await screen.findByRole('button', {name: 'Zoom, 1.5x'}),
  ).toBeOnTheScreen();
});

test('the light is the torch or the screen, by lens, and the brightness is put back', async () => {
  const id = await openCamera();
  await press('Light', 'switch');
  expect(view().props.enableTorch).toBe(true);
  expect(setBrightnessAsync).not.toHaveBeenCalled();
  await press('Flip camera');
  await press('Light', 'switch');
  expect(view().props.enableTorch).toBe(false);
  expect(setBrightnessAsync.mock.calls).toEqual([[1]]);
  await setAppState('inactive');
  if (Platform.OS === 'ios')
    expect(setBrightnessAsync).toHaveBeenLastCalledWith(0.3);
  else expect(restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
  await setAppState('active');
  expect(setBrightnessAsync).toHaveBeenLastCalledWith(1);
  expect((await services.db.projects.get(id)).camera.light).toEqual({
    front: true,
    back: true,
  });
});

test('a review outlives the app and its emptied cache', async () => {
  const id = await openCamera();
  const shutterAt = Date.now();
  await press('Shutter');
  screen.unmount();
  await jest.advanceTimersByTimeAsync(60_000);
  await launch();
  expect(Paths.cache.list()).toEqual([]);
  await press('Keep');
  expect((await latestOf(id)).takenAt - shutterAt).toBeLessThan(1000);
  expect(screen).toHavePathname(`/project/${id}`);
  expect(screen.getByText('Day 1 kept')).toBeOnTheScreen();
  expect(await services.files.list('review')).toEqual([]);
});

test('Back asks while the shot is being processed, and Discard leaves nothing', async () => {
  const id = await openCamera();
  let finish;
  lens.developing = new Promise(resolve => (finish = resolve));
  await press('Shutter');
  await press('Back');
  await press('Discard');
  finish();
  await settle();
  expect(screen).toHavePathname(`/project/${id}`);
  expect(Paths.cache.list()).toEqual([]);
  expect(await services.files.list('review')).toEqual([]);
});
