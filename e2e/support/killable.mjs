// A browser with its profile on disk, which can be killed and started again.
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {chromium} from '@playwright/test';

import {chromiumOptions} from './chromium.mjs';
import {test as base} from './test.mjs';

/** The browser's SQLite keeps a header of its own before the database. */
const HEADER_BYTES = 4096;

function databaseIn(profile) {
  return readdirSync(profile, {recursive: true})
    .filter(name => name.includes('File System'))
    .map(name => join(profile, name))
    .find(
      path =>
        statSync(path).isFile() &&
        /^[./]*journal(-\d+)?\.db\0/.test(
          readFileSync(path, 'latin1').slice(0, 40),
        ),
    );
}

export const test = base.extend({
  async device({server, cameraFile}, use) {
    const profile = mkdtempSync(join(tmpdir(), 'profile-'));
    let context;
    await use({
      async start() {
        context = await chromium.launchPersistentContext(profile, {
          ...chromiumOptions(cameraFile),
          baseURL: server.url,
          viewport: {width: 390, height: 844},
          locale: 'en-GB',
        });
        return context.pages()[0];
      },
      async kill() {
        const session = await context.browser().newBrowserCDPSession();
        const {processInfo} = await session.send('SystemInfo.getProcessInfo');
        const closed = context.waitForEvent('close');
        // Playwright starts the browser as the leader of a group of its own.
        process.kill(
          -processInfo.find(({type}) => type === 'browser').id,
          'SIGKILL',
        );
        await closed;
      },
      /** While it is down. Chromium's stored count of space misses what workers wrote. */
      recountSpace() {
        for (const name of readdirSync(profile, {recursive: true}))
          if (name.endsWith('/.usage')) rmSync(join(profile, name));
      },
      /** While the browser is down. `change` is given the database's bytes, and returns new ones. */
      changeDatabase(change) {
        const path = databaseIn(profile);
        const bytes = readFileSync(path);
        writeFileSync(
          path,
          Buffer.concat([
            bytes.subarray(0, HEADER_BYTES),
            change(bytes.subarray(HEADER_BYTES)),
          ]),
        );
      },
    });
    await context?.close();
    rmSync(profile, {recursive: true, force: true, maxRetries: 3});
  },
});
