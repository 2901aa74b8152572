// The journal's tasks end to end. The host lends only what is native on a phone.
import {DEFAULT_DRAFT} from '@/constants/defaults';
import {crc32} from '@/services/checksum';
import {clock} from '@/services/clock';
import {createDatabase} from '@/services/db/database';
import {createLocalNotifier} from '@/services/memory/localNotifier';
import {inMemoryZip} from '@/services/zip/inMemoryZip';
import {streamedZip} from '@/services/zip/streamedZip';
import {backUp} from '@/tasks/backUp';
import {importPicked} from '@/tasks/importPhotos';
import {createProject} from '@/tasks/projects';
import {restore} from '@/tasks/restore';
import {copyForSharing} from '@/tasks/sharePhoto';
import {syncReminders} from '@/tasks/syncReminders';
import {unpackBackup} from '@/tasks/unpackBackup';

import {memoryFiles} from './memoryFiles';

export async function run({connection, sha256, newId, jpegs, deflated}) {
  const files = memoryFiles(new Map());
  const control = {signal: {aborted: false}, onProgress() {}};
  const services = {
    db: createDatabase({connect: async () => connection}),
    files,
    digests: {sha256, crc32},
    keyValues: {getItem: async () => null, setItem() {}, removeItem() {}},
    notifier: createLocalNotifier(),
    gallery: {lanes: 2},
    clock,
    newId,
  };
  await services.db.open();
  await services.notifier.requestPermission();
  const id = await createProject(services, {
    ...DEFAULT_DRAFT,
    name: '수염 🧔',
    reminderOn: true,
  });
  const picked = jpegs.map(jpeg => ({
    name: 'photo.jpg',
    size: jpeg.length,
    modifiedAt: null,
    read: async () => Uint8Array.from(jpeg),
    makeCopies: async () => {},
    release() {},
  }));
  const {added} = await importPicked(services, id, picked, control);
  await syncReminders(services);

  const restored = [];
  for (const library of [inMemoryZip, streamedZip]) {
    const withZip = {...services, zipFor: async () => library};
    const {path} = await backUp(withZip, control);
    await files.write('deflated.zip', await deflated(await files.read(path)));
    for (const zip of [path, 'deflated.zip']) {
      const backup = await unpackBackup(
        withZip,
        await files.openReader(zip),
        control,
      );
      restored.push((await restore(withZip, backup, 'replace')).addedPhotos);
    }
  }

  const [project] = await services.db.projects.summaries();
  return {
    added,
    restored,
    shared: (await copyForSharing(services, project, project.latest))
      .split('/')
      .pop(),
    reminded: (await services.notifier.pending()).length > 0,
  };
}
