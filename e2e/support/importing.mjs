import sharp from 'sharp';

import {targetJpeg} from './pictures.mjs';
import {runSql, seed} from './seed.mjs';

export async function openEmptyProject(page) {
  const [{id}] = await seed(page, [{}]);
  await page.goto(`/project/${id}`);
  return id;
}

export async function pick(page, files, name = 'Import') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', {name, exact: true}).click(),
  ]);
  await chooser.setFiles(files);
}

export const fileOf = (name, buffer, mimeType = 'image/jpeg') => ({
  name,
  mimeType,
  buffer,
});

export const datedJpeg = async (DateTimeOriginal, ground) =>
  sharp(await targetJpeg(600, 800, ground))
    .withExif({IFD2: {DateTimeOriginal}})
    .jpeg()
    .toBuffer();

/** The photos' records in series order. It leaves the page on Home. */
export async function storedPhotos(page) {
  await runSql(page, 'SELECT 1');
  return page.evaluate(async () => {
    const {worker, nativeDatabaseId} = window.sqlite;
    const ask = (id, type, source) =>
      new Promise(resolve => {
        worker.addEventListener(
          'message',
          ({data}) => data.id === id && resolve(data.result),
        );
        const data = {nativeDatabaseId, nativeStatementId: -1, source};
        worker.postMessage({id, type, data, isSync: false});
      });
    const columns =
      'fileUri width height takenAt utcOffsetMin dateSource sha256 sourceSha256';
    await ask(
      -2,
      'prepare',
      `SELECT ${columns.replaceAll(' ', ',')} FROM photos
       ORDER BY takenAt + utcOffsetMin * 60000, createdAt`,
    );
    return (await ask(-3, 'getAll')).map(row =>
      Object.fromEntries(columns.split(' ').map((name, i) => [name, row[i]])),
    );
  });
}

export const wallClockOf = ({takenAt, utcOffsetMin}) =>
  new Date(takenAt + utcOffsetMin * 60_000).toISOString().slice(0, 19);
