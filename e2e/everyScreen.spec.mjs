import {doubleText} from './support/largeText.mjs';
import {seed, subscribe} from './support/seed.mjs';
import {
  button,
  card,
  expect,
  expectAccessible,
  press,
  test,
} from './support/test.mjs';

const NAME = 'The long north wall of the kitchen, from the door (part two)';

const routesOf = ({id, photos}) => [
  '/project/new',
  '/settings',
  '/settings/backup',
  '/settings/restore',
  '/paywall',
  '/summary',
  '/privacy',
  '/terms',
  '/nowhere',
  ...[
    '',
    '/edit',
    '/calendar',
    '/camera',
    '/compare',
    '/timelapse',
    `/slider-video?a=${photos[0].id}&b=${photos[1].id}`,
    `/photo/${photos[1].id}`,
    `/align/${photos[1].id}`,
  ].map(screen => `/project/${id}${screen}`),
];

/** Controls that stick out of the window, other than in a strip that scrolls sideways. */
const clippedControls = page =>
  page
    .locator('button, input, [role=radio], [role=switch], [role=slider]')
    .evaluateAll(controls => {
      const scrolls = element =>
        element &&
        (getComputedStyle(element).overflowX === 'auto' ||
          scrolls(element.parentElement));
      return controls
        .filter(
          control =>
            control.checkVisibility() && !scrolls(control.parentElement),
        )
        .filter(control => {
          const {left, right} = control.getBoundingClientRect();
          return left < -1 || right > innerWidth + 1;
        })
        .map(control => control.ariaLabel);
    });

/** Words that a line's end cuts in two. */
const brokenWords = page =>
  page.evaluate(() => {
    const texts = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    const broken = [];
    for (let text; (text = texts.nextNode());)
      for (const {0: word, index} of text.data.matchAll(/\p{L}+/gu)) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const lines = [...range.getClientRects()].map(({top}) => top);
        if (new Set(lines).size > 1) broken.push(word);
      }
    return broken;
  });

async function expectUnclipped(page) {
  expect(await clippedControls(page)).toEqual([]);
  await doubleText(page);
  expect(await clippedControls(page)).toEqual([]);
  expect(await brokenWords(page)).toEqual([]);
}

async function pressByKeyboard(page, target) {
  for (let tabs = 0; tabs < 40; tabs++) {
    if (await target.evaluate(element => element === document.activeElement))
      break;
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
  await page.keyboard.press('Enter');
}

for (const [width, height, colorScheme] of [
  [320, 568, 'dark'],
  [1024, 768, 'light'],
]) {
  test(`every screen at ${width} wide, ${colorScheme}: accessible, unclipped also at 200% text, and left by keyboard`, async ({
    page,
  }) => {
    test.slow();
    await page.setViewportSize({width, height});
    await page.emulateMedia({colorScheme});
    await subscribe(page);
    const [project] = await seed(
      page,
      [{name: NAME, note: 'Stand by the door. '.repeat(20), photos: 40}],
      {shareFiles: true},
    );
    await expectAccessible(page);
    for (const route of routesOf(project)) {
      await test.step(route, async () => {
        await page.goto(route);
        await button(page, 'Back').waitFor();
        await page.waitForTimeout(400);
        await expectAccessible(page);
        await expectUnclipped(page);
        const here = page.url();
        await pressByKeyboard(page, button(page, 'Back'));
        if (route === '/settings/backup')
          await pressByKeyboard(
            page,
            page.getByRole('button', {name: /^(Discard|Stop)$/}),
          );
        await expect(page).not.toHaveURL(here);
      });
    }
    for (const [screen, action, shown] of [
      ['compare', 'Save image', 'Share'],
      ['camera', 'Shutter', 'Retake'],
    ]) {
      await page.goto(`/project/${project.id}/${screen}`);
      await press(page, action);
      await button(page, shown).waitFor();
      await expectUnclipped(page);
    }
  });
}

test('the keyboard opens a project and its menu, and the browser’s Back retraces the way', async ({
  page,
}) => {
  await seed(page, [{photos: 2}]);
  await pressByKeyboard(page, card(page, 'Beard'));
  await pressByKeyboard(page, button(page, 'Project menu'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  for (const screen of ['Camera', 'Compare', 'Timelapse']) {
    await press(page, screen);
    await expect(button(page, 'Project menu')).toBeHidden();
    await page.goBack();
    await expect(button(page, 'Project menu')).toBeVisible();
  }
  await page.goBack();
  await expect(card(page, 'Beard')).toBeVisible();
});

test('the browser’s Back does not drop a shot without asking', async ({
  page,
}) => {
  await seed(page, [{}]);
  await card(page, 'Beard').click();
  await press(page, 'Camera', 'Shutter');
  await button(page, 'Keep').waitFor();
  // The app cancels this navigation, so there is no load to wait for.
  await page.goBack({timeout: 1000}).catch(() => {});
  await press(page, 'Cancel', 'Keep');
  await expect(page.getByRole('button', {name: /^Day 1, /})).toBeVisible();
});

for (const [width, height] of [
  [320, 568],
  [844, 390],
]) {
  test(`at ${width} by ${height}, an empty screen's buttons need no scrolling`, async ({
    page,
  }) => {
    await page.setViewportSize({width, height});
    await page.goto('/');
    await expect(button(page, 'Start your first project')).toBeInViewport({
      ratio: 1,
    });
    await expect(button(page, 'Restore a backup')).toBeInViewport({ratio: 0.7});
    await seed(page, [{}]);
    await card(page, 'Beard').click();
    await expect(button(page, 'Take the first photo')).toBeInViewport({
      ratio: 1,
    });
  });
}
