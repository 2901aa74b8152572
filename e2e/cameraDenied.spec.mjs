import {seed} from './support/seed.mjs';
import {
  button,
  card,
  expect,
  expectAccessible,
  press,
  test,
} from './support/test.mjs';

test.use({denyCamera: true});

test('check 4: a denied camera is explained, with a way to settings', async ({
  page,
}) => {
  await seed(page, [{photos: 1}]);
  await card(page, 'Beard').click();
  await press(page, 'Camera');
  await expect(page.getByRole('alert')).toHaveText('Camera access is off');
  await expect(button(page, 'Shutter')).toBeDisabled();
  await expectAccessible(page);
  await press(page, 'Open settings');
  await expect(page.getByRole('status')).toContainText('left of the address');
});
