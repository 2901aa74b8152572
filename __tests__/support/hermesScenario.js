// The journal's tasks end to end. The host lends only what is native on a phone.
import {DEFAULT_DRAFT} from '@/constants/defaults';
import {inMemoryZip} from '@/services/backup/inMemoryZip';
import {streamedZip} from '@/services/backup/streamedZip';
import {createDatabase} from '@/services/db/database';
import {crc32} from '@/services/files/checksum';
import {createLocalNotifier} from '@/services/memory/localNotifier';
import {clock} from '@/services/shell/clock';
import {createLog} from '@/services/shell/storedLog';
import {backUp} from '@/tasks/backup/backUp';
import {restore} from '@/tasks/backup/restore';
import {unpackBackup} from '@/tasks/backup/unpackBackup';
import {importPicked} from '@/tasks/import/importPhotos';
import {copyForSharing} from '@/tasks/photo/sharePhoto';
import {createProject} from '@/tasks/project/projects';
import {syncReminders} from '@/tasks/reminders/syncReminders';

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
    picker: {lanes: 2},
    log: createLog({getItem: async () => null, async setItem() {}}, clock),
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
    readStart: async () => Uint8Array.from(jpeg),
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
    added: added.length,
    restored,
    shared: (await copyForSharing(services, project, project.latest))
      .split('/')
      .pop(),
    reminded: (await services.notifier.pending()).length > 0,
  };
}
