import {seed, subscribe} from './support/seed.mjs';
import {
  button,
  expect,
  expectAccessible,
  press,
  test,
} from './support/test.mjs';

const on = days => days.map(day => ({takenAt: `2026-${day}T09:00Z`}));

test('the summary counts each project’s due photos, and lists an empty one', async ({
  page,
}) => {
  const weekly = {frequency: 'weekly', createdAt: Date.parse('2026-02-01')};
  await subscribe(page);
  await seed(page, [
    {
      ...weekly,
      name: 'Kept',
      photos: on(['02-20', '03-01', '03-09', '03-16', '03-24']),
    },
    {...weekly, name: 'Late', photos: on(['03-30', '04-01'])},
    {name: 'Empty'},
  ]);
  await page.goto('/summary?month=2026-03');
  for (const text of [
    '1 of 2 projects on schedule',
    '4 of 4 due photos taken, on schedule',
    '1 of 4 due photos taken, off schedule',
    'Latest, Day 33',
    'No photos yet',
  ]) {
    await expect(page.getByText(text).filter({visible: true})).toBeVisible();
  }
  await expectAccessible(page);
  await press(page, 'Open Empty');
  await expect(button(page, 'Project menu')).toBeVisible();
});
