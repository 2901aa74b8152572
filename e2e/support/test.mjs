import {existsSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';

import {test as base, expect} from '@playwright/test';
import axe from 'axe-core';

import {chromiumOptions} from './chromium.mjs';
import {targetJpeg, writeCameraFile} from './pictures.mjs';
import {serveFolder} from '../../scripts/staticServer.mjs';

export {expect};

export const SHARED = resolve('../shared');
export const hasShared = existsSync(SHARED);

/** Runs on dist/. A console error or a request that leaves localhost fails any test. */
export const test = base.extend({
  denyCamera: [false, {scope: 'worker', option: true}],
  cameraFile: [
    async ({}, use) => {
      const folder = mkdtempSync(join(tmpdir(), 'camera-'));
      await use(join(folder, 'camera.y4m'));
      rmSync(folder, {recursive: true});
    },
    {scope: 'worker'},
  ],
  launchOptions: [
    ({cameraFile, denyCamera}, use) =>
      use(chromiumOptions(cameraFile, {deny: denyCamera})),
    {scope: 'worker'},
  ],
  server: [
    async ({}, use) => {
      const server = await serveFolder('dist');
      await use(server);
      server.close();
    },
    {scope: 'worker'},
  ],
  baseURL: ({server}, use) => use(server.url),
  /** Sets what the camera sees the next time it starts. */
  aimCamera: [
    async ({cameraFile}, use) => {
      await writeCameraFile(cameraFile, await targetJpeg(1280, 960));
      await use(picture => writeCameraFile(cameraFile, picture));
    },
    {auto: true},
  ],
  watchdog: [
    async ({context}, use) => {
      const faults = [];
      context.on(
        'console',
        message => message.type() === 'error' && faults.push(message.text()),
      );
      context.on('weberror', error => faults.push(String(error.error())));
      context.on('request', request => {
        const {protocol, hostname} = new URL(request.url());
        if (/^(http|ws)/.test(protocol) && hostname !== 'localhost')
          faults.push(request.url());
      });
      await use(faults);
      expect(faults).toEqual([]);
    },
    {auto: true},
  ],
});

export const button = (page, name) =>
  page.getByRole('button', {name, exact: true});
export const choice = (page, name) =>
  page.getByRole('radio', {name, exact: true});
export const card = (page, name) =>
  page.getByRole('button', {name: new RegExp(`^${name},`)});
export const cells = page => page.getByRole('button', {name: /^Day \d+, /});

export async function press(page, ...names) {
  for (const name of names) await button(page, name).click();
}

/** Presses a button and returns the file that it downloads. */
export async function download(page, name) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    press(page, name),
  ]);
  const path = await file.path();
  return {name: file.suggestedFilename(), path, bytes: readFileSync(path)};
}

export async function expectAccessible(page) {
  await page.evaluate(axe.source);
  const {violations} = await page.evaluate(() => window.axe.run());
  expect(
    violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .flatMap(({id, nodes}) =>
        nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
      ),
  ).toEqual([]);
}
