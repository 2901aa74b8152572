import {createAudioPlayer} from 'expo-audio';
import {Paths} from 'expo-file-system';
import {act, fireEvent, screen} from 'expo-router/testing-library';
import {lockAsync, OrientationLock} from 'expo-screen-orientation';
import {Accelerometer} from 'expo-sensors';
import {Linking, Platform} from 'react-native';

import {services} from '@/services/device';

import {lens} from '../support/libraries/camera';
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

test('a photo that gravity turned is turned back to match the frame', async () => {
  const id = await openCamera();
  lens.size = {width: 4032, height: 3024};
  if (Platform.OS === 'ios') {
    fireEvent(view(), 'responsiveOrientationChanged', {
      orientation: 'landscapeRight',
    });
  } else {
    act(() =>
      Accelerometer.addListener.mock.lastCall[0]({x: -0.6, y: 0.1, z: 0.8}),
    );
  }
  await press('Shutter');
  await press('Keep');
  expect(await stepsOfLatest(id)).toEqual([
    ['rotate', 270],
    ['crop', {originX: 0, originY: 0, width: 3024, height: 4032}],
  ]);
});
