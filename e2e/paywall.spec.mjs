import {configureStore, openHome} from './support/seed.mjs';
import {
  button,
  expect,
  expectAccessible,
  press,
  SHARED,
  hasShared,
  test,
} from './support/test.mjs';

const SUBSCRIBE = 'Subscribe for $2.99 a month';
const LATE_MS = 600_000;
const SLOW_MS = 9000;
const status = (page, text) => page.getByRole('status').filter({hasText: text});

async function openPaywall(page) {
  await page.clock.install();
  await openHome(page);
  await press(page, 'Settings', 'Premium');
  await expect(button(page, SUBSCRIBE)).toBeEnabled();
}

/** Presses a button while the store takes ten minutes, and waits for the words. */
async function pressSlow(page, name, held = {}) {
  await configureStore(page, {...held, delayMs: LATE_MS});
  await press(page, name);
  await expect(button(page, name)).toHaveAttribute('aria-busy', 'true');
  await page.clock.fastForward(SLOW_MS);
  await expect(page.getByRole('alert')).toContainText('has not answered yet');
}

test('Retry buys once when the store is back, whatever the first call then says', async ({
  page,
}) => {
  await openPaywall(page);
  await pressSlow(page, SUBSCRIBE);
  await configureStore(page, {});
  await press(page, 'Retry');
  await expect(page.getByText('Monthly plan', {exact: true})).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expectAccessible(page);
  await press(page, 'End demo subscription');
  await expect(button(page, SUBSCRIBE)).toBeEnabled();
  await page.clock.fastForward(LATE_MS);
  await press(page, 'Restore purchases');
  await expect(status(page, 'No subscription was found')).toBeVisible();
});

for (const [name, held, words] of [
  [SUBSCRIBE, {}, 'Premium is active'],
  ['Restore purchases', {productId: 'premium_yearly'}, 'Premium is restored'],
]) {
  test(`a late answer to ${name} is announced on Home`, async ({page}) => {
    await openPaywall(page);
    await pressSlow(page, name, held);
    await press(page, 'Back', 'Back');
    await page.clock.fastForward(LATE_MS);
    await expect(status(page, words)).toBeVisible();
    await expect(page.getByText('0 of 2')).toBeHidden();
  });
}

test('the restore preview gets words and Retry from a slow store', async ({
  page,
}) => {
  test.skip(!hasShared);
  await page.clock.install();
  await openHome(page);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'Restore a backup'),
  ]);
  await chooser.setFiles(`${SHARED}/backups/five-active.zip`);
  await expect(page.getByText(/Going to Memories/)).toBeVisible();
  await pressSlow(page, 'Restore purchases');
  await expect(button(page, 'Merge')).toBeEnabled();
  await configureStore(page, {productId: 'premium_monthly'});
  await press(page, 'Retry');
  await expect(page.getByText(/Going to Memories/)).toBeHidden();
});

test('on a small phone the benefit leads, and the price and renewal are on show', async ({
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await page.goto('/paywall?feature=lock');
  for (const shown of [
    page.getByRole('heading', {name: 'App lock'}),
    page.getByText('Backup reminder'),
    page.getByText('Renews every month until you cancel.'),
    button(page, SUBSCRIBE),
  ])
    await expect(shown).toBeInViewport({ratio: 1});
  await page.getByRole('radio', {name: /Yearly.*Save 44%/}).click();
  await expect(button(page, 'Subscribe for $19.99 a year')).toBeVisible();
  await page.context().setOffline(true);
  for (const name of ['Privacy policy', 'Terms of use']) {
    await press(page, name);
    await expect(page.getByRole('heading', {name})).toBeVisible();
    await expectAccessible(page);
    await press(page, 'Back');
  }
});

test('a link with an unknown feature opens the plain Paywall', async ({
  page,
}) => {
  await page.goto('/paywall?feature=constructor');
  await expect(page.getByText('You are on the free plan.')).toBeVisible();
});

test('Settings leads to the privacy policy and the terms', async ({page}) => {
  await page.goto('/settings');
  for (const name of ['Privacy policy', 'Terms of use']) {
    await press(page, name);
    await expect(page.getByRole('heading', {name})).toBeVisible();
    await press(page, 'Back');
  }
});
