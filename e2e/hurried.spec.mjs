import {seed} from './support/seed.mjs';
import {button, card, cells, expect, press, test} from './support/test.mjs';

/** Two taps on one spot, whatever has come to lie there. The page times them, so load cannot stretch the gap. */
async function tapTwice(page, target, gapMs) {
  await target.hover();
  await target.evaluate(async (element, gap) => {
    const {x, y, width, height} = element.getBoundingClientRect();
    const at = {clientX: x + width / 2, clientY: y + height / 2};
    const tap = () =>
      document
        .elementFromPoint(at.clientX, at.clientY)
        .dispatchEvent(new MouseEvent('click', {bubbles: true, ...at}));
    const pause = ms => new Promise(done => setTimeout(done, ms));
    const second = pause(gap).then(tap);
    tap();
    await second;
    await pause(700);
  }, gapMs);
}

/** The names of the controls on show that the toast lies on. */
const underToast = page =>
  page.getByTestId('toast').evaluate(toast => {
    const box = toast.getBoundingClientRect();
    const covered = [];
    for (let x = box.left + 2; x < box.right; x += 12) {
      for (const element of document.elementsFromPoint(
        x,
        box.top + box.height / 2,
      )) {
        if (
          element.matches('button, [role=radio], [role=switch]') &&
          !toast.contains(element)
        )
          covered.push(element.ariaLabel);
      }
    }
    return covered;
  });

for (const gapMs of [200, 550]) {
  test.describe(`a second tap after ${gapMs} ms`, () => {
    test('on Shutter or Retake does nothing', async ({page}) => {
      const [{id}] = await seed(page, [{photos: 1}]);
      await page.goto(`/project/${id}/camera`);
      await expect(button(page, 'Shutter')).toBeEnabled();
      await tapTwice(page, button(page, 'Shutter'), gapMs);
      await expect(button(page, 'Keep')).toBeVisible();
      await tapTwice(page, button(page, 'Retake'), gapMs);
      await expect(button(page, 'Timer, off')).toBeVisible();
    });

    test('on Render, Save or Save image acts once', async ({page}) => {
      const [{id}] = await seed(page, [{photos: 6}], {shareFiles: true});
      const downloads = [];
      page.on('download', file => downloads.push(file));
      await page.goto(`/project/${id}/timelapse`);
      await expect(button(page, 'Render')).toBeEnabled();
      await tapTwice(page, button(page, 'Render'), gapMs);
      await button(page, 'Save').waitFor();
      await tapTwice(page, button(page, 'Save'), gapMs);
      await expect.poll(() => downloads.length).toBe(1);
      await page.goto(`/project/${id}/compare`);
      await tapTwice(page, button(page, 'Save image'), gapMs);
      await expect(button(page, 'Share')).toBeVisible();
      expect(downloads).toHaveLength(1);
    });

    test('on Timelapse does not start the render', async ({page}) => {
      const [{id}] = await seed(page, [{photos: 2}], {shareFiles: true});
      await page.goto(`/project/${id}`);
      await tapTwice(page, button(page, 'Timelapse'), gapMs);
      await expect(button(page, 'Render')).toBeEnabled();
    });

    test('on Move to Memories moves one project', async ({page}) => {
      await seed(
        page,
        ['A', 'B', 'C', 'D'].map(name => ({name})),
      );
      await press(page, 'New project');
      const rows = page.getByRole('button', {name: /^Move to Memories: /});
      await tapTwice(page, rows.first(), gapMs);
      await expect(rows).toHaveCount(3);
    });
  });
}

test('after Delete the next photo is a tap away, and the toast covers no control', async ({
  page,
}) => {
  await page.setViewportSize({width: 360, height: 640});
  await seed(page, [{photos: 3}], {shareFiles: true});
  await card(page, 'Beard').click();
  await cells(page).first().click();
  await press(page, 'Delete', 'Delete photo');
  await expect(button(page, 'Undo')).toBeVisible();
  expect(await underToast(page)).toEqual([]);
  await expect(page.getByTestId('toast')).toHaveCSS(
    'background-color',
    'rgb(255, 255, 255)',
  );
  await press(page, 'Next photo');
  await expect(page.getByText('2 of 2')).toBeVisible();
});

test('Back asks before it drops a backup, whose toast covers no control', async ({
  page,
}) => {
  await page.setViewportSize({width: 360, height: 640});
  await seed(page, [{photos: 1}]);
  await press(page, 'Settings', 'Back up');
  await button(page, 'Save').waitFor();
  await press(page, 'Back');
  await expect(
    page.getByText('Leave without saving the backup?'),
  ).toBeVisible();
  await press(page, 'Cancel', 'Save');
  await expect(page.getByTestId('toast')).toHaveText('Backup saved');
  expect(await underToast(page)).toEqual([]);
  await press(page, 'Back');
  await expect(page).toHaveURL('/settings');
});

test('on a small screen the editor brings its messages into view', async ({
  page,
}) => {
  await page.setViewportSize({width: 360, height: 640});
  await page.addInitScript(() => {
    Object.defineProperty(Notification, 'permission', {value: 'denied'});
    Notification.requestPermission = async () => 'denied';
  });
  await page.goto('/project/new');
  await page.getByRole('switch', {name: 'Reminders'}).click();
  const refusal = page.getByText(/^Notifications are off/);
  await expect(refusal).toBeInViewport({ratio: 1});
  await press(page, 'Save');
  await expect(page.getByText('Give the project a name.')).toBeInViewport({
    ratio: 1,
  });
});

test('a sheet follows its handle, and closes when dragged far enough', async ({
  page,
}) => {
  await seed(page, [{}]);
  await card(page, 'Beard').click();
  await press(page, 'Project menu');
  const handle = page.getByTestId('sheet-handle');
  await handle.hover();
  const {y} = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(195, y + 200, {steps: 10});
  await expect
    .poll(async () => (await handle.boundingBox()).y)
    .toBeGreaterThan(y + 100);
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
