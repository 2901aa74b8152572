import {configureStore, seed, subscribe} from './support/seed.mjs';
import {
  button,
  card,
  cells,
  expect,
  expectAccessible,
  press,
  test,
} from './support/test.mjs';

const TWO = [{name: 'Beard', photos: 1}, {name: 'Fern'}];
const nameField = page => page.getByRole('textbox', {name: 'Name'});

test('check 2: a third project opens the Paywall, and a purchase carries on', async ({
  page,
}) => {
  await seed(page, TWO);
  await expect(page.getByText('2 of 2')).toBeVisible();
  await press(page, 'New project');
  await expect(page.getByText(/room for two active projects/)).toBeVisible();
  await expect(page.getByText(/charges nothing/)).toBeVisible();
  await expect(page.getByRole('radio', {checked: true})).toHaveCount(1);
  await expectAccessible(page);
  await press(page, /^Subscribe/);
  await nameField(page).fill('Kitchen');
  await expect(page).toHaveURL(/project\/new$/);
  await press(page, 'Save');
  await expect(button(page, 'Camera')).toBeVisible();
  await press(page, 'Back');
  await expect(card(page, 'Kitchen')).toBeVisible();
});

test('a link to the editor meets the limit, and the free way out keeps the text', async ({
  page,
}) => {
  await seed(page, TWO);
  await page.goto('/project/new');
  await nameField(page).fill('Kitchen');
  await press(page, 'Save', 'Move to Memories: Fern');
  await expect(page.getByRole('heading', {name: 'Kitchen'})).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByText('2 of 2')).toBeVisible();
  await page.getByRole('tab', {name: 'Memories'}).click();
  await expect(card(page, 'Fern')).toBeVisible();
  await expectAccessible(page);
});

test('a double tap on Save makes one project', async ({page}) => {
  await page.goto('/project/new');
  await nameField(page).fill('Kitchen');
  await button(page, 'Save').evaluate(save => [save.click(), save.click()]);
  await expect(button(page, 'Camera')).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByText('1 of 2')).toBeVisible();
});

test('the camera of a Memory offers Restore to active, which meets the limit', async ({
  page,
}) => {
  await seed(page, [...TWO, {name: 'Old', status: 'memory'}]);
  await page.getByRole('tab', {name: 'Memories'}).click();
  await card(page, 'Old').click();
  await press(page, 'Camera', 'Restore to active', /^Subscribe/);
  await expect(button(page, 'Shutter')).toBeEnabled();
});

test('a lapse keeps every project usable, and blocks only new ones', async ({
  page,
}) => {
  await subscribe(page);
  await seed(page, [...TWO, {name: 'Kitchen'}]);
  await press(page, 'Settings');
  await expectAccessible(page);
  await press(page, 'Premium', 'End demo subscription');
  await expect(button(page, /^Subscribe/)).toBeVisible();
  await press(page, 'Back', 'Back');
  await expect(page.getByText('3 of 2')).toBeVisible();
  await expect(
    page.getByText(/Premium has ended, and all 3 projects keep working/),
  ).toBeVisible();
  await card(page, 'Kitchen').click();
  await press(page, 'Camera', 'Shutter', 'Keep');
  await expect(cells(page)).toHaveCount(1);
  await press(page, 'Back', 'New project');
  await expect(page.getByText(/Move 2 projects to Memories/)).toBeVisible();
});

test('Undo after a lapse puts a project back, over the limit', async ({
  page,
}) => {
  await seed(page, [...TWO, {name: 'Kitchen'}]);
  await card(page, 'Fern').click();
  await press(page, 'Project menu', 'Move to Memories', 'Undo', 'Back');
  await expect(page.getByText('3 of 2')).toBeVisible();
});

test('Undo does not bring a project back beside the one that took its place', async ({
  page,
}) => {
  await seed(page, TWO);
  await page.goto('/project/new');
  await nameField(page).fill('Kitchen');
  await press(page, 'Save', 'Move to Memories: Fern');
  await expect(page.getByRole('heading', {name: 'Kitchen'})).toBeVisible();
  await press(page, 'Undo');
  await expect(page.getByRole('alert')).toContainText(
    '“Fern” stays in Memories',
  );
  await press(page, 'Back');
  await expect(page.getByText('2 of 2')).toBeVisible();
});

test('a slow store gives a spinner and then Retry; a refusal changes nothing', async ({
  page,
}) => {
  await seed(page, TWO);
  await configureStore(page, {delayMs: 60_000});
  await page.reload();
  await press(page, 'New project');
  await expect(
    page.getByRole('progressbar', {name: 'Loading plans'}),
  ).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Plans are unavailable');
  await configureStore(page, {answer: 'refused'});
  await press(page, 'Retry', /^Subscribe/);
  await expect(page.getByRole('alert')).toContainText('refused');
  await configureStore(page, {answer: 'pending'});
  await press(page, /^Subscribe/);
  await expect(page.getByRole('status')).toContainText('waiting for approval');
  await press(page, 'Back');
  await expect(page.getByText('2 of 2')).toBeVisible();
});
