import {createLog} from '@/services/shell/storedLog';
import {readValue} from '@/tasks/settings/storedValues';
import {Cancelled, codeOf, describeError, JournalError} from '@/utils/errors';

import {createTestDevice} from '../support/testDevice';

test.each([
  ['QuotaExceededError: Codec reclaimed due to inactivity.', 'encoderStopped'],
  ['QuotaExceededError: The operation failed', 'diskFull'],
  ['Error code 13: database or disk is full', 'diskFull'],
  ['Error code 11: database disk image is malformed', 'journalDamaged'],
  ['Error finalizing statement', 'unknown'],
])('“%s” is %s, and its own words are not shown', (message, code) => {
  const error = new Error(message);
  expect(codeOf(error)).toBe(code);
  expect(describeError(error)).toBe(new JournalError(code).message);
});

test('the log keeps codes and causes, and no name, note or path', async () => {
  const {log} = (await createTestDevice()).services;
  const cause = new Error('ENOENT file:///tmp/1/Secret-day-1.png: open failed');
  log.note('restore', new JournalError('zipNotSaved', {name: 'Secret', cause}));
  log.note(
    'read',
    new SyntaxError(
      `Unexpected token 'x', "{"note": "Secret mole" is not JSON`,
    ),
  );
  log.note('share', new Error('The file “Secret mole” could not be opened'));
  log.note('share', new Error('Secret-timelapse.mp4 exists'));
  log.note('render', new Cancelled());
  const text = await log.text();
  expect(text).not.toMatch(/Secret|mole|render/);
  expect(text.split('\n')[0]).toBe(
    '2026-06-01T12:00:00.000Z restore: zipNotSaved < Error: ENOENT … open failed',
  );
});

test('the log keeps its newest 200 lines across a restart, and through a full disk', async () => {
  let stored = null;
  let full = false;
  const storage = {
    getItem: async () => stored,
    async setItem(_, text) {
      if (full) throw new Error('ENOSPC');
      stored = text;
    },
  };
  const first = createLog(storage, {now: () => 0});
  for (let n = 0; n < 250; n++) first.note('test', `fault ${n}`);
  await first.text();
  full = true;
  const second = createLog(storage, {now: () => 0});
  second.note('test', 'last');
  const lines = (await second.text()).split('\n');
  expect(lines).toHaveLength(200);
  expect(lines[0]).toMatch(/fault 51$/);
  expect(lines.at(-1)).toMatch(/last$/);
});

test.each(['{"speed":1,"lab', '', 'null', '7', '{"speed":"fast"}'])(
  'a stored value of %j takes its defaults',
  async text => {
    const device = await createTestDevice();
    device.values.set('key', text);
    expect(await readValue(device.services, 'key', {speed: 2})).toEqual({
      speed: 2,
    });
  },
);
