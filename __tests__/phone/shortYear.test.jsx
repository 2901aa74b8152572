import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, fireEvent, screen} from 'expo-router/testing-library';
import {Platform} from 'react-native';

import {services} from '@/services/device';

import {launch, press, storeProject} from '../support/phoneApp';

test('the year 24 from a phone’s picker is refused, and nothing is stored', async () => {
  const id = await storeProject({photos: 1});
  const before = await services.db.photos.series(id);
  await launch(`/project/${id}/photo/${before[0].id}`);
  await press('Edit date');
  const date = new Date('0024-03-05T09:00:00Z');
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText('Date and time'), 'valueChange', {}, date);
  } else {
    const open = jest.spyOn(DateTimePickerAndroid, 'open');
    fireEvent.press(screen.getAllByRole('button', {name: /^Date and time/})[0]);
    act(() => open.mock.lastCall[0].onValueChange({}, date));
  }
  await press('Save');
  expect(screen.getByText(/a year from 1900 on/)).toBeOnTheScreen();
  expect(await services.db.photos.series(id)).toEqual(before);
});
