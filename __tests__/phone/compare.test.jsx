import {File, Paths} from 'expo-file-system';
import {Asset, requestPermissionsAsync} from 'expo-media-library';
import {act, fireEvent, screen, within} from 'expo-router/testing-library';
import {shareAsync} from 'expo-sharing';
import {PixelRatio, Platform} from 'react-native';
import {captureRef} from 'react-native-view-shot';

import {WATERMARK_TEXT} from '@/constants/watermark';
import {services} from '@/services/device';

import {
  launch,
  ownPremium,
  press,
  settle,
  storeProject,
} from '../support/phoneApp';

jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));
jest.mock('expo-media-library', () => ({
  Asset: {create: jest.fn(async () => {})},
  requestPermissionsAsync: jest.fn(async () => ({granted: true})),
}));

const UNSEEN = {includeHiddenElements: true};
const FILE = /\/tmp\/.+\/Beard-day-1-to-day-3\.png$/;
const canvas = () => screen.getByTestId('comparison-canvas', UNSEEN);
const pictures = () => within(canvas()).getAllByTestId('image', UNSEEN);

beforeEach(() =>
  captureRef.mockImplementation(async () => {
    const file = new File(Paths.cache, 'capture.png');
    file.write(Uint8Array.of(1, 2, 3));
    return Platform.OS === 'ios' ? file.uri.replace('file://', '') : file.uri;
  }),
);

async function openCompare() {
  const id = await storeProject({photos: 3});
  await launch(`/project/${id}/compare`);
  await screen.findByRole('button', {name: 'Save image'});
  return id;
}

async function draw(...indexes) {
  act(() => indexes.forEach(index => pictures()[index].props.onDisplay()));
  await settle();
  await settle();
}

async function openPreview() {
  await openCompare();
  await press('Save image');
  await draw(0, 1);
}

test('the capture waits for both photos, at one device pixel per pixel', async () => {
  await openCompare();
  await press('Save image');
  await draw(0, 0);
  expect(captureRef).not.toHaveBeenCalled();
  await draw(1);
  expect(captureRef).toHaveBeenCalledTimes(1);
  const pixels = {width: 2304, height: 1728};
  expect(canvas()).toHaveStyle({width: pixels.width / PixelRatio.get()});
  expect(captureRef.mock.calls[0][1]).toEqual({
    format: 'png',
    result: 'tmpfile',
    ...(Platform.OS === 'ios' ? {useRenderInContext: true} : pixels),
  });
  expect(screen.getByText(WATERMARK_TEXT, UNSEEN)).toBeTruthy();
});

test('Save asks only to add to the gallery', async () => {
  ownPremium();
  await openPreview();
  await press('Save');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(Asset.create.mock.calls).toEqual([[expect.stringMatching(FILE)]]);
  expect(screen.getByText('Saved to your gallery')).toBeOnTheScreen();
  expect(screen.queryByText(WATERMARK_TEXT, UNSEEN)).toBeNull();
});

test('a refused gallery is explained, and Share still works', async () => {
  requestPermissionsAsync.mockResolvedValueOnce({granted: false});
  await openPreview();
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/not allowed.+Share/);
  expect(Asset.create).not.toHaveBeenCalled();
  await press('Share');
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(FILE), {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});

test('a photo that is never drawn ends in Retry, not in a blank image', async () => {
  await openCompare();
  await press('Save image');
  await draw(0);
  await settle(30_000);
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be drawn/);
  expect(captureRef).not.toHaveBeenCalled();
  await press('Retry');
  await draw(0, 1);
  expect(screen.getByRole('button', {name: 'Save'})).toBeOnTheScreen();
});

test('the mode is chosen on the segmented control, and is kept', async () => {
  const id = await openCompare();
  if (Platform.OS === 'ios') {
    const values = ['Slider', 'Side by side', 'Fade'];
    const [control] = screen.UNSAFE_root.findAll(
      node => String(node.props.values) === String(values),
    );
    fireEvent(control, 'change', {nativeEvent: {selectedSegmentIndex: 2}});
    await settle();
  } else {
    await press('Fade', 'radio');
    expect(screen.getByRole('radio', {name: 'Fade'})).toBeChecked();
  }
  expect(screen.getByRole('slider', {name: 'Fade'})).toBeOnTheScreen();
  expect((await services.db.comparisons.get(id)).mode).toBe('fade');
});
