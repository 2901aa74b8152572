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

async function send(action) {
  await openCompare();
  await press('Save image');
  await press(action);
}

test('the capture waits for both photos, at one device pixel per pixel', async () => {
  await openCompare();
  await press('Save image');
  await press('Story', 'radio');
  await press('Save');
  await draw(0, 0);
  expect(captureRef).not.toHaveBeenCalled();
  const pixels = {width: 1080, height: 1920};
  expect(canvas()).toHaveStyle({width: pixels.width / PixelRatio.get()});
  expect(within(canvas()).getByText(WATERMARK_TEXT, UNSEEN)).toBeTruthy();
  await draw(1);
  expect(captureRef).toHaveBeenCalledTimes(1);
  expect(captureRef.mock.calls[0][1]).toEqual({
    format: 'png',
    result: 'tmpfile',
    ...(Platform.OS === 'ios' ? {useRenderInContext: true} : pixels),
  });
});

test('Save asks only to add to the gallery', async () => {
  ownPremium();
  await send('Save');
  await draw(0, 1);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(Asset.create.mock.calls).toEqual([[expect.stringMatching(FILE)]]);
  expect(screen.getByText('Saved to your gallery')).toBeOnTheScreen();
  expect(screen.queryByText(WATERMARK_TEXT, UNSEEN)).toBeNull();
});

test('a refused gallery is explained, and Share still works', async () => {
  requestPermissionsAsync.mockResolvedValueOnce({granted: false});
  await send('Save');
  await draw(0, 1);
  expect(screen.getByRole('alert')).toHaveTextContent(/not allowed.+Share/);
  expect(Asset.create).not.toHaveBeenCalled();
  await press('Share');
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(FILE), {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});

test('a photo that is never drawn ends in Retry, not in a blank image', async () => {
  await send('Save');
  await draw(0);
  await settle(30_000);
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be drawn/);
  expect(captureRef).not.toHaveBeenCalled();
  await press('Retry');
  await draw(0, 1);
  expect(screen.getByText('Saved to your gallery')).toBeOnTheScreen();
});

test('closing the preview does not stop a save', async () => {
  await send('Save');
  await settle(1000);
  await press('Close');
  await draw(0, 1);
  expect(Asset.create).toHaveBeenCalledTimes(1);
});

test('a step keeps the last photo until the next is drawn', async () => {
  await openCompare();
  const layout = {width: 390, height: 500};
  fireEvent(screen.getByTestId('compare-room'), 'layout', {
    nativeEvent: {layout},
  });
  const shown = () =>
    within(screen.getByTestId('compare-stage')).getAllByTestId('image', UNSEEN);
  const uris = () => shown().map(image => image.props.source.uri);
  await settle();
  const [first, latest] = uris();
  await press(/^Second photo/, 'radio');
  await press('Previous photo');
  await settle();
  const next = uris()[2];
  expect(uris()).toEqual([first, latest, next]);
  act(() => shown()[2].props.onDisplay());
  expect(uris()).toEqual([first, next]);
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
