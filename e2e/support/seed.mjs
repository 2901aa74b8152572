// Fills a journal through the app's own SQLite worker and file system, so that
// the app needs no test hook.
import {createHash, randomUUID} from 'node:crypto';
import {crc32} from 'node:zlib';

import sharp from 'sharp';

import {targetJpeg} from './pictures.mjs';

const DAY_MS = 86_400_000;
const CAMERA = {
  lens: 'back',
  ghost: 'first',
  opacity: 40,
  guide: 'none',
  timerSeconds: 0,
  flipGhost: {front: false, back: false},
};

function findSqliteWorker() {
  const {postMessage} = Worker.prototype;
  Worker.prototype.postMessage = function (message, ...rest) {
    const nativeDatabaseId = message?.data?.nativeDatabaseId;
    if (nativeDatabaseId !== undefined)
      window.sqlite = {worker: this, nativeDatabaseId};
    return postMessage.call(this, message, ...rest);
  };
}

const execute = source =>
  new Promise((resolve, reject) => {
    const {worker, nativeDatabaseId} = window.sqlite;
    worker.addEventListener('message', ({data}) => {
      if (data.id === -1) (data.error ? reject : resolve)(data.error);
    });
    worker.postMessage({
      id: -1,
      type: 'exec',
      data: {nativeDatabaseId, source},
      isSync: false,
    });
  });

const writeFile = async ([path, base64]) => {
  const names = ['journal', ...path.split('/')];
  let folder = await navigator.storage.getDirectory();
  for (const name of names.slice(0, -1))
    folder = await folder.getDirectoryHandle(name, {create: true});
  const stream = await (
    await folder.getFileHandle(names.at(-1), {create: true})
  ).createWritable();
  await stream.write(await (await fetch(`data:;base64,${base64}`)).blob());
  await stream.close();
};

export const putFile = (page, path, bytes) =>
  page.evaluate(writeFile, [path, bytes.toString('base64')]);

/** Every file under a folder, as {path, size, sha256}. The reserve and the records' copy, which come by themselves, only if asked for. */
export const listFiles = (page, under = '') =>
  page.evaluate(async prefix => {
    const found = [];
    // The app may be removing a folder meanwhile.
    const unlessGone = error => {
      if (error.name !== 'NotFoundError') throw error;
    };
    const walk = async (folder, path) => {
      for await (const [name, entry] of folder) {
        if (entry.kind === 'directory')
          await walk(entry, `${path}${name}/`).catch(unlessGone);
        else if (
          (path + name).startsWith(prefix) &&
          (prefix || !/^(records\/|reserve$)/.test(path + name)) &&
          !name.endsWith('.crswap')
        ) {
          const bytes = await (await entry.getFile()).arrayBuffer();
          const hash = new Uint8Array(
            await crypto.subtle.digest('SHA-256', bytes),
          );
          const sha256 = [...hash]
            .map(n => n.toString(16).padStart(2, '0'))
            .join('');
          found.push({path: path + name, size: bytes.byteLength, sha256});
        }
      }
    };
    await walk(
      await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('journal'),
      '',
    );
    return found;
  }, under);

export const readFile = async (page, path) =>
  Buffer.from(
    await page.evaluate(
      async names => {
        let folder = await navigator.storage.getDirectory();
        for (const name of names.slice(0, -1))
          folder = await folder.getDirectoryHandle(name);
        const reader = new FileReader();
        reader.readAsDataURL(
          await (await folder.getFileHandle(names.at(-1))).getFile(),
        );
        await new Promise(resolve => (reader.onload = resolve));
        return reader.result.split(',')[1];
      },
      ['journal', ...path.split('/')],
    ),
    'base64',
  );

const literal = value => {
  if (value === null || typeof value === 'number') return String(value);
  if (typeof value === 'boolean') return String(Number(value));
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return `'${text.replaceAll("'", "''")}'`;
};
const insert = (table, row) =>
  `INSERT INTO ${table} (${Object.keys(row)}) VALUES (${Object.values(row).map(literal)});`;

async function storeJpeg(page, fileUri, jpeg, copies) {
  const {width, height} = (await sharp(jpeg).metadata()).autoOrient;
  const sha256 = createHash('sha256').update(jpeg).digest('hex');
  await putFile(page, fileUri, jpeg);
  for (const edge of copies ? [1920, 400] : []) {
    const copy = sharp(jpeg)
      .rotate()
      .resize(edge, edge, {fit: 'inside', withoutEnlargement: true});
    await putFile(
      page,
      `copies/${edge}/${fileUri}`,
      await copy.jpeg({quality: 85}).toBuffer(),
    );
  }
  return {
    fileUri,
    width,
    height,
    byteSize: jpeg.length,
    sha256,
    sourceSha256: sha256,
    crc32: crc32(jpeg),
  };
}

export async function openHome(page) {
  await page.goto('/');
  await page.getByRole('tab', {name: 'Projects'}).waitFor();
}

export async function runSql(page, source) {
  await page.addInitScript(findSqliteWorker);
  await openHome(page);
  await page.evaluate(execute, source);
}

/**
 * Each project is any of its fields, plus `photos`: a count, or a list of
 * {jpeg, takenAt, ...fields}. Photos default to one a day, ending yesterday.
 * `copies` writes the smaller copies too. With `shareFiles`, photos with the
 * same `jpeg` share one file, which makes long series quick to set up.
 * Returns the projects with their ids, and leaves the page on Home.
 */
export async function seed(
  page,
  projects,
  {copies = false, shareFiles = false} = {},
) {
  // One visit: a launch that found files and no records would ask for a repair.
  await page.addInitScript(findSqliteWorker);
  await openHome(page);
  const standard = await targetJpeg();
  const stored = new Map();
  const statements = [];
  const seeded = [];
  const now = Date.now();
  for (const {photos = 0, camera, ...fields} of projects) {
    const project = {
      id: randomUUID(),
      name: 'Beard',
      note: '',
      coverPhotoId: null,
      status: 'active',
      pinned: false,
      frequency: 'daily',
      frequencyDays: null,
      reminderOn: false,
      reminderTime: '09:00',
      camera: {...CAMERA, ...camera},
      createdAt: now,
      updatedAt: now,
      ...fields,
    };
    statements.push(insert('projects', project));
    const wanted = Array.isArray(photos) ? photos : Array(photos).fill({});
    const rows = [];
    for (const [
      index,
      {jpeg = standard, takenAt, ...rest},
    ] of wanted.entries()) {
      const id = rest.id ?? randomUUID();
      if (!shareFiles || !stored.has(jpeg)) {
        stored.set(
          jpeg,
          await storeJpeg(page, `photos/${project.id}/${id}.jpg`, jpeg, copies),
        );
      }
      const time = takenAt
        ? new Date(takenAt).getTime()
        : now - (wanted.length - index) * DAY_MS;
      rows.push({
        id,
        projectId: project.id,
        takenAt: time,
        utcOffsetMin: 0,
        dateSource: 'camera',
        lens: 'back',
        transform: null,
        createdAt: time,
        ...stored.get(jpeg),
        ...rest,
      });
      statements.push(insert('photos', rows.at(-1)));
    }
    seeded.push({...project, photos: rows});
  }
  await page.evaluate(execute, `BEGIN; ${statements.join('\n')} COMMIT;`);
  await openHome(page);
  return seeded;
}

/** Sets the demo store's state: productId, delayMs and answer. */
export const configureStore = (page, state) =>
  page.evaluate(
    value => localStorage.setItem('demoStore', JSON.stringify(value)),
    state,
  );

export async function subscribe(page) {
  await openHome(page);
  await configureStore(page, {productId: 'premium_monthly'});
  await openHome(page);
  await page.waitForFunction(
    () => JSON.parse(localStorage.getItem('entitlement'))?.premium,
  );
}
