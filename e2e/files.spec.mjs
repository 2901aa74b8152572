import {createHash} from 'node:crypto';

import {buildSync} from 'esbuild';

import {openHome} from './support/seed.mjs';
import {expect, test} from './support/test.mjs';

test.beforeEach(async ({page}) => {
  const {outputFiles} = buildSync({
    stdin: {
      contents: `export {files} from './services/files/files.web';
        export {sha256} from './services/files/sha256.web';
        export * from './__tests__/support/filesContract';`,
      resolveDir: '.',
    },
    bundle: true,
    write: false,
    globalName: 'contract',
  });
  const [worker] = buildSync({
    entryPoints: ['services/browser/fileWorker.ts'],
    bundle: true,
    write: false,
  }).outputFiles;
  await page.route('**/fileWorker', route =>
    route.fulfill({body: worker.text, contentType: 'text/javascript'}),
  );
  await openHome(page);
  await page.addScriptTag({content: outputFiles[0].text});
});

test('the browser’s files meet the same contract as the phone’s', async ({
  page,
}) => {
  expect(await page.evaluate('contract.observeFiles(contract.files)')).toEqual(
    await page.evaluate('contract.EXPECTED_OF_FILES'),
  );
});

test('large files of many sizes, written side by side, keep their own bytes', async ({
  page,
}) => {
  const sizes = [3e6, 3e5, 2.5e6, 1e6 + 1, 4e6, 2e6, 17e6, 1.2e6, 3e6, 9];
  const hashes = await page.evaluate(lengths => {
    const {files, sha256} = window.contract;
    return Promise.all(
      lengths.map(async (length, index) => {
        await files.write(
          `big/${index}`,
          new Uint8Array(length).fill(index + 1),
        );
        return sha256(await files.read(`big/${index}`));
      }),
    );
  }, sizes);
  expect(hashes).toEqual(
    sizes.map((size, index) =>
      createHash('sha256')
        .update(Buffer.alloc(size, index + 1))
        .digest('hex'),
    ),
  );
});

test('past the quota, a write keeps the file as it was, and a stream fails by its close', async ({
  page,
}) => {
  const session = await page.context().newCDPSession(page);
  const {origin} = new URL(page.url());
  await page.evaluate(() =>
    window.contract.files.write('a/kept', Uint8Array.of(7)),
  );
  const {usage} = await session.send('Storage.getUsageAndQuota', {origin});
  await session.send('Storage.overrideQuotaForOrigin', {
    origin,
    quotaSize: usage + 10e6,
  });
  const seen = await page.evaluate(async () => {
    const {files} = window.contract;
    const tooMuch = new Uint8Array(15e6);
    const whole = await files.write('a/kept', tooMuch).catch(String);
    const writer = await files.openWriter('tmp/stream');
    const streamed = await writer
      .write(tooMuch)
      .finally(writer.close)
      .catch(String);
    return {
      whole,
      streamed,
      kept: [...(await files.read('a/kept'))],
      draft: await files.size('a/kept.crswap'),
    };
  });
  const full = expect.stringMatching(/Quota|ENOSPC/);
  expect(seen).toEqual({whole: full, streamed: full, kept: [7], draft: 0});
});
