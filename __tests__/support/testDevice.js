import {createHash} from 'node:crypto';

import {DEFAULT_DRAFT} from '@/constants/defaults';
import {DAY_MS} from '@/constants/limits';
import {createDatabase} from '@/services/db/database';
import {crc32} from '@/services/files/checksum';
import {createLocalBilling} from '@/services/memory/localBilling';
import {createLog} from '@/services/shell/storedLog';
import {checkEntitlement} from '@/tasks/paywall/entitlement';
import {storePhoto} from '@/tasks/photo/storePhoto';
import {createProject} from '@/tasks/project/projects';
import {openJournal} from '@/tasks/shell/openJournal';

import {createFaults, faultyConnection, faultyFiles} from './faults';
import {memoryFiles} from './memoryFiles';
import {connectionTo, openSqlite} from './sqlite';

export const START = Date.parse('2026-06-01T12:00:00Z');
export const sha256 = bytes => createHash('sha256').update(bytes).digest('hex');

let lastId = 0;
const newId = () =>
  `00000000-0000-4000-8000-${String(++lastId).padStart(12, '0')}`;

/**
 * A device in memory, in UTC, with the real SQL. `services` is replaced at each
 * `restart()`; `disk`, `values`, `sqlite` and `now` last. `overrides` replaces
 * or adds services.
 */
export async function createTestDevice(overrides = {}, sqlite = openSqlite()) {
  const device = {
    disk: new Map(),
    values: new Map(),
    sqlite,
    now: START,
    log: null,
  };
  const clock = {
    now: () => device.now,
    offsetAt: () => 0,
    instantOf: time => time,
  };

  device.restart = async () => {
    if (device.sqlite.inTransaction) device.sqlite.exec('ROLLBACK');
    const faults = (device.faults = createFaults());
    const files = faultyFiles(memoryFiles(device.disk), faults);
    const keyValues = {
      getItem: async key => device.values.get(key) ?? null,
      setItem: faults.guard(
        async (key, value) => void device.values.set(key, value),
      ),
      removeItem: faults.guard(async key => void device.values.delete(key)),
    };
    device.services = {
      db: createDatabase({
        connect: async () =>
          faultyConnection(connectionTo(device.sqlite), faults),
        erase: faults.guard(async () => void (device.sqlite = openSqlite())),
      }),
      files,
      imaging: {
        clearLeftovers: async () => {},
        async makeCopies(original, copies) {
          const bytes = await files.read(original.path);
          for (const {path} of copies) {
            await faults.guard(async () => device.disk.set(path, bytes))();
          }
        },
      },
      digests: {sha256: async bytes => sha256(bytes), crc32},
      keyValues,
      log: createLog(
        {
          getItem: async () => device.log,
          setItem: async (_, text) => void (device.log = text),
        },
        clock,
      ),
      billing: createLocalBilling(keyValues, clock),
      clock,
      newId,
      ...overrides,
    };
    const opened = await openJournal(device.services);
    await opened.cleanedUp;
    return opened;
  };

  device.setPremium = async on => {
    await device.services.billing.setPremium(on);
    await checkEntitlement(device.services);
  };

  device.addProject = (draft = {}) =>
    createProject(device.services, {...DEFAULT_DRAFT, name: 'Beard', ...draft});

  device.addPhoto = (projectId, {daysAgo = 0, jpeg, ...facts} = {}) =>
    storePhoto(
      device.services,
      {
        projectId,
        width: 600,
        height: 800,
        takenAt: device.now - daysAgo * DAY_MS,
        utcOffsetMin: 0,
        dateSource: 'camera',
        lens: 'back',
        ...facts,
      },
      jpeg ?? Uint8Array.from(Buffer.from(`photo ${newId()}`)),
    );

  /** Every record has its file, and every file has its record. */
  device.expectConsistent = () => {
    const rows = device.sqlite
      .prepare('SELECT fileUri, sha256 FROM photos')
      .all();
    const files = [...device.disk];
    expect(
      files
        .filter(([path]) => path.startsWith('photos/'))
        .map(([path, bytes]) => `${path} ${sha256(bytes)}`)
        .sort(),
    ).toEqual(rows.map(row => `${row.fileUri} ${row.sha256}`).sort());
    expect(
      files
        .filter(([path]) => !/^(records\/|reserve$)/.test(path))
        .map(([path]) => path.replace(/^copies\/\d+\//, ''))
        .filter(path => !rows.some(row => row.fileUri === path)),
    ).toEqual([]);
  };

  await device.restart();
  return device;
}

/**
 * Runs `act` on a fresh device once for each of its writes, with the fault at
 * that write, then restarts and calls `check`. Returns how many were tried.
 */
export async function atEveryStep(
  kind,
  {prepare, act, check, relaunch = device => device.restart()},
) {
  for (let step = 0; ; step++) {
    const {device, ...context} = await prepare();
    const {faults} = device;
    faults.arm(kind, step);
    const failure = await act(device, context).then(
      () => null,
      error => error,
    );
    if (!faults.struck) {
      if (failure) throw failure;
      return step;
    }
    await relaunch(device);
    device.expectConsistent();
    await check(device, context, failure);
  }
}
