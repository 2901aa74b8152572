import {buildSync} from 'esbuild';

import {openHome} from './support/seed.mjs';
import {expect, test} from './support/test.mjs';

test('the browser’s files meet the same contract as the phone’s', async ({
  page,
}) => {
  const {outputFiles} = buildSync({
    stdin: {
      contents: `export {files} from './services/files/files.web';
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
  expect(await page.evaluate('contract.observeFiles(contract.files)')).toEqual(
    await page.evaluate('contract.EXPECTED_OF_FILES'),
  );
});
