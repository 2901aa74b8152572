import {seed} from './support/seed.mjs';
import {
  button,
  card,
  cells,
  choice,
  expect,
  expectAccessible,
  press,
  test,
} from './support/test.mjs';

const YESTERDAY = [{takenAt: '2026-06-09T12:00Z'}];
const toggle = page => page.getByRole('switch', {name: 'Reminders'});
const shown = page =>
  page.evaluate(() => window.shown.map(({title, body}) => `${title}: ${body}`));

/** Chromium's own Notification, recorded, since a test cannot see the desktop. */
function recordNotifications() {
  window.shown = [];
  window.Notification = class extends Notification {
    constructor(...args) {
      super(...args);
      window.shown.push(this);
    }
  };
}

test.beforeEach(async ({page}) => {
  await page.clock.install({time: '2026-06-10T12:00Z'});
  await page.addInitScript(recordNotifications);
});

test.describe('allowed', () => {
  test.use({permissions: ['notifications', 'camera']});

  test('a reminder set in the editor fires on time, and its tap opens the camera', async ({
    page,
  }) => {
    await seed(page, [{photos: YESTERDAY}]);
    await card(page, 'Beard').click();
    await press(page, 'Project menu', 'Edit');
    await toggle(page).click();
    await expect(
      page.getByText(/Next reminder tomorrow at 0?9:00/),
    ).toBeVisible();
    await page.getByLabel('Reminder time').fill('20:00');
    await expect(page.getByText('Next reminder today at 20:00.')).toBeVisible();
    await expect(page.getByText(/only while this tab is open/)).toBeVisible();
    await expectAccessible(page);
    await press(page, 'Save');
    await expect(button(page, 'Project menu')).toBeVisible();
    await press(page, 'Back');
    await page.waitForTimeout(1500);

    await page.clock.fastForward('07:50:00');
    expect(await shown(page)).toEqual([]);
    await page.clock.fastForward('11:00');
    await expect
      .poll(() => shown(page))
      .toEqual(['Beard: Time for the Day 2 photo.']);
    await page.evaluate(() =>
      window.shown[0].dispatchEvent(new Event('click')),
    );
    await expect(button(page, 'Shutter')).toBeVisible();
    await press(page, 'Back');
    await expect(button(page, 'Project menu')).toBeVisible();
  });

  test('projects at one minute are one reminder, which leads through their cameras', async ({
    page,
  }) => {
    const due = {photos: YESTERDAY, reminderOn: true, reminderTime: '20:00'};
    const [front, side] = await seed(page, [
      {...due, name: 'Front', createdAt: 1},
      {...due, name: 'Side', createdAt: 2},
    ]);
    await page.waitForFunction(() => localStorage.getItem('remindersArmed'));
    await page.clock.fastForward('08:01:00');
    await expect
      .poll(() => shown(page))
      .toEqual(['Front and Side: Time for 2 photos.']);
    await page.evaluate(() =>
      window.shown[0].dispatchEvent(new Event('click')),
    );
    await expect(page).toHaveURL(`/project/${front.id}/camera`);
    await press(page, 'Shutter', 'Keep and next');
    await expect(page).toHaveURL(new RegExp(`/project/${side.id}/camera`));
  });

  test('a test reminder comes before the project is saved', async ({page}) => {
    await page.goto('/project/new');
    await choice(page, 'Every few days').click();
    await toggle(page).click();
    await press(page, 'Send a test reminder');
    await expect(page.getByText(/^It comes in a few seconds/)).toBeVisible();
    await page.clock.fastForward(4000);
    await expect
      .poll(() => shown(page))
      .toEqual(['Test reminder: Reminders can reach you on this device.']);
    await expectAccessible(page);
  });

  test("none comes after the day's photo, and the next day's does", async ({
    page,
  }) => {
    await seed(page, [
      {photos: YESTERDAY, reminderOn: true, reminderTime: '20:00'},
    ]);
    await card(page, 'Beard').click();
    await press(page, 'Camera', 'Shutter', 'Keep');
    await expect(
      page.getByText('Next photo due tomorrow').last(),
    ).toBeVisible();
    // Hours must not pass in the instant between the save and the new plan.
    await expect(cells(page).locator('img')).toHaveCount(2);
    await page.waitForTimeout(1500);
    await page.clock.fastForward('09:00:00');
    expect(await shown(page)).toEqual([]);
    await page.clock.fastForward(23.1 * 3_600_000);
    await expect
      .poll(() => shown(page))
      .toEqual(['Beard: Time for the Day 3 photo.']);
  });
});

test.describe('denied', () => {
  test.use({permissions: []});

  test('the editor explains, and saves the reminder as off', async ({page}) => {
    await page.goto('/project/new');
    await page.getByLabel('Name').fill('Fern');
    await choice(page, 'None').click();
    await expect(toggle(page)).toBeDisabled();
    await choice(page, 'Weekly').click();
    await toggle(page).click();
    await expect(page.getByRole('alert')).toContainText('reminders stay off');
    await press(page, 'Open settings');
    await expect(page.getByText(/allow the permission/)).toBeVisible();
    await expectAccessible(page);
    await press(page, 'Save', 'Project menu', 'Edit');
    await expect(toggle(page)).not.toBeChecked();
  });

  test('a project whose reminders cannot come says so, until they can', async ({
    page,
    context,
  }) => {
    await seed(page, [{photos: YESTERDAY, reminderOn: true}]);
    await card(page, 'Beard').click();
    await expect(page.getByRole('alert')).toContainText('cannot reach you');
    await context.grantPermissions(['notifications']);
    await page.waitForFunction(() => Notification.permission === 'granted');
    await page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
    await expect(page.getByRole('alert')).toHaveCount(0);
  });
});

test('Home and the project roll over at midnight without a restart', async ({
  page,
}) => {
  await seed(page, [{photos: [{takenAt: '2026-06-10T08:00Z'}]}]);
  await expect(card(page, 'Beard')).toContainText('Next photo due tomorrow');
  await page.clock.fastForward('12:00:00');
  await expect(card(page, 'Beard')).toContainText('Next photo due today');
  await card(page, 'Beard').click();
  await page.clock.fastForward(24 * 3_600_000);
  await expect(page.getByText('Overdue by 1 day').last()).toBeVisible();
});
