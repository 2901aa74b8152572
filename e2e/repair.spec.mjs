import {backUp, hashes, pick, status} from './support/backup.mjs';
import {test} from './support/killable.mjs';
import {targetJpeg} from './support/pictures.mjs';
import {listFiles, openHome, putFile, readFile, seed} from './support/seed.mjs';
import {
  button,
  card,
  cells,
  expect,
  expectAccessible,
  press,
} from './support/test.mjs';

const FIXTURE = '__tests__/fixtures/backup-v1.zip';
const PAGE_BYTES = 4096;

const copied = (page, count) =>
  expect
    .poll(async () =>
      (await listFiles(page, 'records/').catch(() => [])).filter(
        ({size}) => size > 0,
      ),
    )
    .toHaveLength(count);
const noise = bytes => bytes.fill(7);

/** Zeroes the page that holds this photo's row. */
const withoutRow =
  ({fileUri}) =>
  bytes => {
    const start =
      bytes.lastIndexOf(fileUri) - (bytes.lastIndexOf(fileUri) % PAGE_BYTES);
    return bytes.fill(0, start, start + PAGE_BYTES);
  };

for (const [fault, change] of Object.entries({
  'has a page of photos zeroed': withoutRow,
  'is empty': () => () => Buffer.alloc(0),
  'is no database': () => noise,
})) {
  test(`a database that ${fault} leads to the repair screen, and is rebuilt`, async ({
    device,
  }) => {
    let page = await device.start();
    const [{photos}] = await seed(page, [
      {name: 'Fern', note: 'By the window', photos: 30},
    ]);
    await copied(page, 1);
    await device.kill();
    device.changeDatabase(change(photos[15]));
    page = await device.start();
    await page.goto('/');
    await button(page, 'Rebuild my journal').waitFor();
    await expectAccessible(page);
    await press(page, 'Rebuild my journal');
    await expect(
      status(page, /^Rebuilt your journal: 1 project, 30 photos$/),
    ).toBeVisible();
    await device.kill();
    page = await device.start();
    await openHome(page);
    await card(page, 'Fern').click();
    await expect(page.getByText('By the window')).toBeVisible();
    await expect(cells(page).first()).toBeVisible();
  });
}

for (const viewport of [
  {width: 320, height: 568},
  {width: 844, height: 390},
]) {
  test(`at ${viewport.width} points the repair screen opens on its reason, and brings Save into view`, async ({
    device,
  }) => {
    let page = await device.start();
    await seed(page, [{photos: 1}]);
    await copied(page, 1);
    await device.kill();
    device.changeDatabase(noise);
    page = await device.start();
    await page.setViewportSize(viewport);
    await page.goto('/');
    await button(page, 'Rebuild my journal').waitFor();
    // Long enough for a scroll to have carried them away.
    await page.waitForTimeout(600);
    for (const role of ['heading', 'alert'])
      await expect(page.getByRole(role)).toBeInViewport({ratio: 1});
    await press(page, 'Save my photos');
    await expect(button(page, 'Save')).toBeInViewport({ratio: 1});
  });
}

test('Restore from the repair screen keeps newer photos, and a kill after Keep loses none', async ({
  device,
}) => {
  let page = await device.start();
  await seed(page, [{name: 'Newer', photos: 1}]);
  await copied(page, 1);
  for (const count of [3, 4]) {
    await device.kill();
    device.changeDatabase(noise);
    page = await device.start();
    await page.goto('/');
    await pick(page, 'Restore', FIXTURE);
    await press(page, 'Merge');
    await expect(card(page, 'Newer')).toContainText('1 photo');
    await expect(card(page, 'Fern')).toContainText(`${count - 1} photos`);
    expect(await hashes(page, 'photos/')).toHaveLength(count);
    if (count === 4) break;
    await press(page, 'Take photo: Fern', 'Shutter', 'Keep');
    await expect(page.getByText(/^Day \d+ kept$/)).toBeVisible();
  }
});

test('a launch tells of a restore that was killed', async ({device}) => {
  let page = await device.start();
  await openHome(page);
  await pick(page, 'Restore a backup', FIXTURE);
  await button(page, 'Replace').waitFor();
  await device.kill();
  page = await device.start();
  await openHome(page);
  await expect(page.getByRole('alert')).toContainText(
    'A restore was interrupted',
  );
  expect(await listFiles(page)).toEqual([]);
});

test('Check my photos names a cut-off original, and Merge mends it', async ({
  page,
}) => {
  const [{photos}] = await seed(page, [
    {photos: [{}, {jpeg: await targetJpeg(300, 400)}]},
  ]);
  const before = await hashes(page, 'photos/');
  const {bytes} = await backUp(page);
  const {fileUri} = photos[1];
  await putFile(
    page,
    fileUri,
    (await readFile(page, fileUri)).subarray(0, 2000),
  );
  await page.goto('/settings');
  await press(page, 'Check my photos');
  await expect(page.getByRole('alert')).toContainText(
    '1 photo damaged: Beard,',
  );
  await expectAccessible(page);
  await pick(page, 'Mend from a backup', bytes);
  await press(page, 'Merge');
  await expect(status(page, 'Mended 1 photo')).toBeVisible();
  expect(await hashes(page, 'photos/')).toEqual(before);
});

test('a journal that the first release moved to a second database opens, and is offered what was set aside', async ({
  page,
}) => {
  await page.addInitScript(() =>
    localStorage.setItem('databaseGeneration', '1'),
  );
  const [{id}] = await seed(page, [{photos: 1}]);
  await putFile(
    page,
    `aside/1/photos/${id}/newer.jpg`,
    await targetJpeg(300, 400),
  );
  await openHome(page);
  await press(
    page,
    '1 photo set aside can be brought back',
    'Rebuild my journal',
  );
  await expect(card(page, 'Beard')).toContainText('2 photos');
  await expect(page.getByText(/set aside/)).toBeHidden();
  expect(await listFiles(page, 'aside/')).toEqual([]);
});

test('a project can be deleted after a launch with no free space, and leaves nothing', async ({
  device,
  server,
}) => {
  let page = await device.start();
  const [{id}] = await seed(page, [{photos: 3}], {copies: true});
  await putFile(page, `photos/${id}/killed.jpg.crswap`, Buffer.alloc(9));
  await expect
    .poll(() => listFiles(page, 'reserve').catch(() => []))
    .toMatchObject([{size: 4e6}]);
  await device.kill();
  device.recountSpace();
  page = await device.start();
  const session = await page.context().newCDPSession(page);
  const {origin} = new URL(server.url);
  await page.goto('/metadata.json');
  const {usage} = await session.send('Storage.getUsageAndQuota', {origin});
  expect(usage).toBeGreaterThan(4e6);
  await session.send('Storage.overrideQuotaForOrigin', {
    origin,
    quotaSize: usage,
  });
  await openHome(page);
  await card(page, 'Beard').click();
  await press(page, 'Project menu', 'Delete');
  await page.getByRole('textbox').fill('Beard');
  await press(page, 'Delete project');
  await expect(status(page, 'Project deleted')).toBeVisible();
  expect(await listFiles(page, 'reserve')).toEqual([]);
  const folders = () =>
    page.evaluate(async () => {
      const journal = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('journal');
      return Array.fromAsync(
        (await journal.getDirectoryHandle('photos')).keys(),
      );
    });
  await expect.poll(folders).toEqual([]);
});
