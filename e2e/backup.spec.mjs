import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';

import JSZip from 'jszip';

import {backUp, hashes, pick, status} from './support/backup.mjs';
import {targetJpeg} from './support/pictures.mjs';
import {
  listFiles,
  openHome,
  runSql,
  seed,
  configureStore,
} from './support/seed.mjs';
import {
  button,
  card,
  download,
  expect,
  expectAccessible,
  hasShared,
  press,
  SHARED,
  test,
} from './support/test.mjs';

const FIXTURE = '__tests__/fixtures/backup-v1.zip';

async function recordsIn({bytes}) {
  const zip = await JSZip.loadAsync(bytes);
  return {
    ...JSON.parse(await zip.file('manifest.json').async('string')),
    exportedAt: null,
  };
}

test('check 10: two projects come back whole on an empty device', async ({
  page,
  browser,
  baseURL,
}) => {
  await seed(page, [
    {
      name: 'Beard',
      note: 'Left side',
      pinned: true,
      photos: [
        {jpeg: await targetJpeg(600, 800), utcOffsetMin: 540},
        {transform: {scale: 1.1, dx: 0.1, dy: 0, rotation: 2}},
      ],
    },
    {
      name: 'Kitchen',
      frequency: 'weekly',
      camera: {opacity: 60},
      photos: [{jpeg: await targetJpeg(800, 600)}],
    },
  ]);
  await press(page, 'Settings', 'Back up');
  await button(page, 'Share').waitFor();
  await expect(page.getByText('Last backup: never').last()).toBeVisible();
  await expect(page.getByText(/not encrypted/)).toBeVisible();
  await expectAccessible(page);
  const saved = await download(page, 'Save');
  await expect(page.getByText(/Last backup: \d/).last()).toBeVisible();
  expect(String(execFileSync('unzip', ['-t', saved.path]))).toMatch(
    'No errors',
  );

  const fresh = await browser.newPage({baseURL});
  await openHome(fresh);
  await pick(fresh, 'Restore a backup', saved.bytes);
  await expect(fresh.getByText('2 projects, 3 photos')).toBeVisible();
  await press(fresh, 'Replace');
  await expect(status(fresh, 'Restored 2 projects')).toBeVisible();
  await expect(card(fresh, 'Kitchen').locator('img')).toBeVisible();
  expect(await hashes(fresh, 'photos/')).toEqual(await hashes(page, 'photos/'));
  expect(await hashes(fresh, 'tmp/')).toEqual([]);
  expect(await recordsIn(await backUp(fresh))).toEqual(await recordsIn(saved));
  await fresh.close();
});

test('check 11: a corrupt ZIP is refused and changes nothing, and its intact photos can be rescued', async ({
  page,
}) => {
  await seed(page, [{photos: 2}], {copies: true});
  const before = await hashes(page);
  const whole = readFileSync(FIXTURE);
  const flipped = Buffer.from(whole);
  flipped[300] ^= 1;
  await press(page, 'Settings');
  await pick(page, 'Restore', whole.subarray(0, 900));
  await expect(page.getByRole('alert')).toContainText('incomplete');
  await pick(page, 'Choose a file', flipped);
  await expect(page.getByRole('alert')).toContainText(
    /Fern, 23 May 2026\) is damaged/,
  );
  expect(await hashes(page)).toEqual(before);
  await openHome(page);
  await expect(card(page, 'Beard')).toContainText('2 photos');

  await press(page, 'Settings');
  await pick(page, 'Restore', flipped);
  await press(page, 'Rescue intact photos');
  await expect(status(page, 'Left out 1 photo')).toBeVisible();
  await expect(card(page, 'Fern')).toContainText('1 photo');
  await expect(card(page, 'Beard')).toContainText('2 photos');
});

test('a rescue that would send a project to Memories says so first, and can only merge', async ({
  page,
}) => {
  await seed(page, [{photos: 1}, {name: 'Porch', photos: 1}]);
  const flipped = readFileSync(FIXTURE);
  flipped[300] ^= 1;
  await press(page, 'Settings');
  await pick(page, 'Restore', flipped);
  await press(page, 'Rescue intact photos');
  await expect(page.getByText('Going to Memories: Fern.')).toBeVisible();
  await expect(page.getByText(/Left out 1 photo/)).toBeVisible();
  await expect(page.getByText(/replace/i)).toHaveCount(0);
  expect(await hashes(page, 'photos/')).toHaveLength(2);
  await press(page, 'Merge');
  await expect(status(page, 'see Memories')).toBeVisible();
  expect(await hashes(page, 'photos/')).toHaveLength(3);
});

test('Merge adds, and Replace names what it removes and asks', async ({
  page,
}) => {
  await seed(page, [{photos: 2}], {copies: true});
  await press(page, 'Settings');
  await pick(page, 'Restore', FIXTURE);
  await expect(
    page.getByText(/2 photos and 1 project \(Beard\)/),
  ).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Merge');
  await expect(status(page, /^Restored 1 project$/)).toBeVisible();
  await expect(card(page, 'Beard')).toBeVisible();
  await press(page, 'Settings');
  await pick(page, 'Restore', FIXTURE);
  await press(page, 'Replace', 'Replace everything');
  await expect(card(page, 'Fern')).toBeVisible();
  await expect(card(page, 'Beard')).toBeHidden();
  expect(await hashes(page, 'photos/')).toHaveLength(2);
  const originals = (await listFiles(page, 'photos/')).map(({path}) => path);
  const strays = (await listFiles(page, 'copies/')).filter(
    ({path}) => !originals.includes(path.replace(/^copies\/\d+\//, '')),
  );
  expect(strays).toEqual([]);
});

test('a shared backup counts only once the user says that it arrived', async ({
  page,
}) => {
  await seed(page, [{photos: 1}]);
  await press(page, 'Settings', 'Back up', 'Share', 'Not yet');
  await expect(page.getByText('Last backup: never').last()).toBeVisible();
  await press(page, 'Share', 'Yes, it is saved');
  await expect(page.getByText(/Last backup: \d/).last()).toBeVisible();
});

test('the preview names what goes to Memories, until purchases are restored', async ({
  page,
}) => {
  test.skip(!hasShared);
  await openHome(page);
  await pick(page, 'Restore a backup', `${SHARED}/backups/five-active.zip`);
  await expect(page.getByText(/Going to Memories: .+; .+; /)).toBeVisible();
  await configureStore(page, {productId: 'premium_monthly'});
  await press(page, 'Restore purchases');
  await expect(status(page, 'Premium is restored')).toBeVisible();
  await expect(page.getByText(/Going to Memories/)).toBeHidden();
  await press(page, 'Merge');
  await expect(status(page, /^Restored 5 projects$/)).toBeVisible();
});

test('a journal from a newer version gives up its photos, and is left alone', async ({
  page,
}) => {
  await seed(page, [{photos: 2}]);
  await runSql(page, 'PRAGMA user_version = 99');
  await page.goto('/');
  await expect(page.getByRole('button')).toHaveText([
    'Retry',
    'Save my photos',
  ]);
  await expect(page.getByText(/not a backup/)).toBeVisible();
  await press(page, 'Save my photos');
  const saved = await JSZip.loadAsync((await download(page, 'Save')).bytes);
  expect(Object.keys(saved.files)).toHaveLength(2);
});

test('the free plan’s two places go to the projects that the user picks', async ({
  page,
}) => {
  test.skip(!hasShared);
  await openHome(page);
  await pick(page, 'Restore a backup', `${SHARED}/backups/five-active.zip`);
  const last = page.getByRole('checkbox').last();
  const name = await last.getAttribute('aria-label');
  await last.click();
  await expect(page.getByRole('checkbox', {checked: true})).toHaveCount(2);
  await expectAccessible(page);
  await press(page, 'Replace');
  await expect(card(page, name)).toBeVisible();
  await expect(page.getByText('2 of 2')).toBeVisible();
});

test('Home says how many photos are in no backup, until one is saved', async ({
  page,
}) => {
  await seed(page, [{photos: 3}]);
  await press(page, '3 photos are in no backup');
  await expect(page.getByText(/place where they were taken/)).toBeVisible();
  await download(page, 'Save');
  await expect(status(page, 'Backup saved')).toBeVisible();
  await press(page, 'Back');
  await expect(card(page, 'Beard')).toBeVisible();
  await expect(page.getByText(/in no backup/)).toBeHidden();
});

test('a second tab is offered no rescue', async ({page, context}) => {
  await openHome(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByRole('alert')).toContainText('another tab');
  await expect(second.getByRole('button')).toHaveText(['Retry']);
});
