import JSZip from 'jszip';
import sharp from 'sharp';

import {DEFAULT_TIMELAPSE} from '@/constants/video';
import {timelapseKey} from '@/rules/photo/paths';
import {inMemoryZip} from '@/services/backup/inMemoryZip';
import {streamedZip} from '@/services/backup/streamedZip';
import {backUp} from '@/tasks/backup/backUp';
import {restore} from '@/tasks/backup/restore';
import {snapshot} from '@/tasks/backup/snapshot';
import {unpackBackup} from '@/tasks/backup/unpackBackup';
import {makeCopies} from '@/tasks/photo/copies';
import {copyRecords, uncopiedProjects} from '@/tasks/repair/recordCopies';

import {createTestDevice, sha256} from '../support/testDevice';

export const LIBRARIES = [
  ['jszip', inMemoryZip],
  ['zip.js', streamedZip],
];

export const control = (extra = {}) => ({
  signal: new AbortController().signal,
  onProgress() {},
  ...extra,
});

export const deviceOn = (library, sqlite) =>
  createTestDevice({zipFor: async () => library}, sqlite);

let shade = 0;
export async function addJpeg(device, projectId, facts) {
  const background = {r: (shade += 37) % 256, g: (shade >> 2) % 256, b: 90};
  const size = {width: 6, height: 8};
  const jpeg = await sharp({create: {...size, channels: 3, background}})
    .jpeg()
    .toBuffer();
  return device.addPhoto(projectId, {
    ...size,
    jpeg: Uint8Array.from(jpeg),
    ...facts,
  });
}

/** One project that uses every kind of record and setting. */
export async function addSeries(device, name) {
  const {db} = device.services;
  const id = await device.addProject({name, note: 'Left side 🧔'});
  const photos = [
    await addJpeg(device, id, {daysAgo: 9, utcOffsetMin: -300}),
    await addJpeg(device, id, {daysAgo: 2, lens: 'front'}),
  ];
  await makeCopies(device.services, photos[0]);
  await db.photos.update(photos[1].id, {
    transform: {scale: 1.2, dx: 0.1, dy: -0.1, rotation: 3},
  });
  await db.projects.update(id, {coverPhotoId: photos[0].id, pinned: true});
  await db.comparisons.put({
    id: device.services.newId(),
    projectId: id,
    photoAId: photos[0].id,
    photoBId: photos[1].id,
    mode: 'fade',
    labelStyle: 'weeks',
    createdAt: device.now,
  });
  device.values.set(
    timelapseKey(id),
    JSON.stringify({...DEFAULT_TIMELAPSE, aspect: 'square'}),
  );
  return {id, photos};
}

/** The journal as its owner sees it: each path gives way to its file's hash. */
export async function journalOf(device) {
  const {projects, photos, comparisons} = await snapshot(device.services);
  return {
    projects,
    comparisons,
    photos: photos.map(photo => ({
      ...photo,
      fileUri: sha256(device.disk.get(photo.fileUri)),
    })),
  };
}

export async function zipOf(device, task = backUp) {
  const {path} = await task(device.services, control());
  const bytes = device.disk.get(path);
  device.disk.delete(path);
  return bytes;
}

export const unpack = (device, bytes, job = control(), rescuing = false) =>
  unpackBackup(
    device.services,
    {
      size: bytes.length,
      read: async (at, length) =>
        Uint8Array.from(bytes.subarray(at, at + length)),
    },
    job,
    rescuing,
  );

export const restoreZip = async (device, bytes, mode = 'replace') =>
  restore(device.services, await unpack(device, bytes), mode);

export async function withManifest(bytes, change) {
  const zip = await JSZip.loadAsync(bytes);
  const manifest = JSON.parse(await zip.file('manifest.json').async('string'));
  change(manifest, zip);
  zip.file('manifest.json', JSON.stringify(manifest));
  return zip.generateAsync({type: 'uint8array', compression: 'DEFLATE'});
}

/** What the app does by itself a moment after each change. */
export async function copyAllRecords({services}) {
  for (const id of await uncopiedProjects(services))
    await copyRecords(services, id);
}
