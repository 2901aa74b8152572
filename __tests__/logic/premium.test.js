import {spawnSync} from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';

import LEGAL from '@/constants/legal.json';
import {yearlySaving} from '@/rules/paywall/planText';
import {cachedEntitlement, currentAllowance} from '@/tasks/paywall/entitlement';
import {moveToMemories, undoMoveToMemories} from '@/tasks/paywall/memories';

import {createTestDevice} from '../support/testDevice';

describe('Undo of Move to Memories', () => {
  async function lapsedWith(count) {
    const device = await createTestDevice();
    await device.setPremium(true);
    const ids = [];
    while (ids.length < count) ids.push(await device.addProject());
    await device.setPremium(false);
    const {services} = device;
    /** Moves these projects, and returns their Undos in the order that the toast runs them. */
    const move = async moved => {
      const undos = [];
      for (const id of moved) {
        const before = await moveToMemories(services, id);
        undos.unshift(() => undoMoveToMemories(services, id, before));
      }
      return undos;
    };
    return {
      device,
      ids,
      move,
      active: () => services.db.projects.countActive(),
    };
  }

  test('puts back what was, after a lapse too', async () => {
    const {ids, move, active} = await lapsedWith(6);
    const undos = await move(ids.slice(1));
    expect(await active()).toBe(1);
    for (const undo of undos) await undo();
    expect(await active()).toBe(6);
  });

  test.each([2, 6])(
    'is no way past the limit, starting from %i',
    async count => {
      const {device, ids, move, active} = await lapsedWith(count);
      const undos = await move(ids.slice(1));
      await device.addProject();
      for (const undo of undos)
        await expect(undo()).rejects.toMatchObject({code: 'placeTaken'});
      expect(await active()).toBe(2);
    },
  );

  test('works beside a newcomer while there is room', async () => {
    const {device, ids, move, active} = await lapsedWith(1);
    const [undo] = await move(ids);
    await device.addProject();
    await undo();
    expect(await active()).toBe(2);
  });
});

test.each([
  [{month: 2.99, year: 19.99}, 'Save 44% vs monthly'],
  [{week: 0.99, month: 7500, year: 39000}, 'Save 56% vs monthly'],
  [{month: 1.1, year: 6.6}, 'Save 50% vs monthly'],
  [{week: 1, year: 26}, 'Save 50% vs weekly'],
  [{month: 1, year: 12}, null],
  [{month: 1, year: 0}, null],
  [{year: 12}, null],
])('the yearly saving of %j is %s', (amounts, words) => {
  const plans = Object.entries(amounts).map(([period, amount]) => ({
    period,
    amount,
  }));
  expect(yearlySaving(plans)).toBe(words);
});

test('an entitlement that 1.0.0 cached still grants Premium', async () => {
  const {services, now} = await createTestDevice();
  const old = {
    premium: true,
    productId: 'premium_yearly',
    expiresAt: now + 1,
    lastCheckedAt: now,
  };
  await services.keyValues.setItem('entitlement', JSON.stringify(old));
  expect(await cachedEntitlement(services)).toEqual({
    ...old,
    standing: null,
    nextProductId: null,
  });
  expect((await currentAllowance(services)).extras).toBe(true);
});

test('the listing’s pages hold the app’s own words, and need a publisher', () => {
  const cwd = mkdtempSync(join(tmpdir(), 'legal-'));
  const write = publisher => {
    const expo = {name: 'Journal', extra: {publisher}};
    writeFileSync(join(cwd, 'app.json'), JSON.stringify({expo}));
    return spawnSync(
      process.execPath,
      [resolve('scripts/legalPages.mjs'), 'out'],
      {cwd, encoding: 'utf8'},
    );
  };
  expect(write({name: 'A', email: ''})).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('email'),
  });
  expect(existsSync(join(cwd, 'out'))).toBe(false);

  expect(write({name: 'A & <B>', email: 'a@example.com'})).toMatchObject({
    status: 0,
    stderr: '',
  });
  for (const name of ['privacy', 'terms']) {
    const html = readFileSync(join(cwd, 'out', `${name}.html`), 'utf8');
    const words = LEGAL[name].sections.flatMap(({paragraphs}) => paragraphs);
    for (const text of [...words, 'A &amp; &lt;B&gt;', 'a@example.com'])
      expect(html).toContain(text);
  }
  rmSync(cwd, {recursive: true});
});
