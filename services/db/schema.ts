import {MAX_OFFSET_MIN, withFullYear} from '@/rules/photo/shortYears';
import type {Sql} from '@/types/database';
import {JournalError} from '@/utils/errors';

import {photoTable} from './photoTable';
import {projectRecords} from './projectRecords';

const monthOf = (row: string): string => {
  const part = (code: string): string =>
    `strftime('%${code}', (${row}.takenAt + ${row}.utcOffsetMin * 60000) / 1000.0, 'unixepoch')`;
  return `coalesce(${part('Y')} * 12 + ${part('m')} - 1, 0)`;
};
const COUNT_NEW = `INSERT INTO months SELECT NEW.projectId, ${monthOf('NEW')}, 1
    WHERE NEW.deletedAt IS NULL ON CONFLICT DO UPDATE SET count = count + 1;`;
const UNCOUNT_OLD = `UPDATE months SET count = count - 1
    WHERE OLD.deletedAt IS NULL AND projectId = OLD.projectId AND month = ${monthOf('OLD')};`;

/** Schema N is reached by the Nth script. A released script never changes. */
const MIGRATIONS = [
  `CREATE TABLE projects (
     id TEXT PRIMARY KEY,
     name TEXT NOT NULL,
     note TEXT NOT NULL,
     coverPhotoId TEXT,
     status TEXT NOT NULL,
     pinned INTEGER NOT NULL,
     frequency TEXT NOT NULL,
     frequencyDays INTEGER,
     reminderOn INTEGER NOT NULL,
     reminderTime TEXT NOT NULL,
     camera TEXT NOT NULL,
     createdAt INTEGER NOT NULL,
     updatedAt INTEGER NOT NULL,
     photoCount INTEGER NOT NULL DEFAULT 0
   );
   CREATE TABLE photos (
     id TEXT PRIMARY KEY,
     projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
     fileUri TEXT NOT NULL,
     width INTEGER NOT NULL,
     height INTEGER NOT NULL,
     takenAt INTEGER NOT NULL,
     utcOffsetMin INTEGER NOT NULL,
     dateSource TEXT NOT NULL,
     lens TEXT NOT NULL,
     transform TEXT,
     byteSize INTEGER NOT NULL,
     sha256 TEXT NOT NULL,
     crc32 INTEGER NOT NULL,
     sourceSha256 TEXT NOT NULL,
     createdAt INTEGER NOT NULL,
     deletedAt INTEGER
   );
   CREATE INDEX seriesOrder ON photos
     (projectId, deletedAt, takenAt + utcOffsetMin * 60000, createdAt, id);
   CREATE INDEX deletedPhotos ON photos (deletedAt) WHERE deletedAt IS NOT NULL;
   CREATE TABLE comparisons (
     id TEXT NOT NULL,
     projectId TEXT PRIMARY KEY REFERENCES projects ON DELETE CASCADE,
     photoAId TEXT NOT NULL REFERENCES photos ON DELETE CASCADE,
     photoBId TEXT NOT NULL REFERENCES photos ON DELETE CASCADE,
     mode TEXT NOT NULL,
     labelStyle TEXT NOT NULL,
     createdAt INTEGER NOT NULL
   );
   CREATE TABLE pendingRemovals (path TEXT PRIMARY KEY);
   CREATE TABLE pendingValues (key TEXT PRIMARY KEY, value TEXT);

   CREATE TRIGGER photoAdded AFTER INSERT ON photos BEGIN
     UPDATE projects SET photoCount = photoCount + 1 WHERE id = NEW.projectId;
   END;
   CREATE TRIGGER photoHidden AFTER UPDATE OF deletedAt ON photos BEGIN
     UPDATE projects
     SET photoCount = photoCount + (NEW.deletedAt IS NULL) - (OLD.deletedAt IS NULL)
     WHERE id = NEW.projectId;
   END;
   CREATE TRIGGER photoRemoved AFTER DELETE ON photos BEGIN
     UPDATE projects
     SET photoCount = photoCount - (OLD.deletedAt IS NULL),
         coverPhotoId = nullif(coverPhotoId, OLD.id)
     WHERE id = OLD.projectId;
   END;`,
  // A comparison's side is null while it follows the first or the latest photo.
  `ALTER TABLE photos ADD COLUMN quarterTurns INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE photos ADD COLUMN pose TEXT;

  ALTER TABLE comparisons RENAME TO pinnedComparisons;
  CREATE TABLE comparisons (
    id TEXT NOT NULL,
    projectId TEXT PRIMARY KEY REFERENCES projects ON DELETE CASCADE,
    photoAId TEXT REFERENCES photos ON DELETE SET NULL,
    photoBId TEXT REFERENCES photos ON DELETE SET NULL,
    mode TEXT NOT NULL,
    labelStyle TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  );
  INSERT INTO comparisons SELECT * FROM pinnedComparisons;
  DROP TABLE pinnedComparisons;

  CREATE TRIGGER photoMoved AFTER UPDATE OF projectId ON photos
  WHEN OLD.projectId <> NEW.projectId BEGIN
    UPDATE projects SET
      photoCount = photoCount - (OLD.deletedAt IS NULL),
      coverPhotoId = nullif(coverPhotoId, OLD.id)
    WHERE id = OLD.projectId;
    UPDATE projects SET photoCount = photoCount + (OLD.deletedAt IS NULL)
    WHERE id = NEW.projectId;
    UPDATE comparisons SET
      photoAId = nullif(photoAId, OLD.id),
      photoBId = nullif(photoBId, OLD.id)
    WHERE projectId = OLD.projectId;
  END;

  CREATE TABLE months (
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    month INTEGER NOT NULL,
    count INTEGER NOT NULL,
    PRIMARY KEY (projectId, month)
  ) WITHOUT ROWID;
  INSERT INTO months SELECT projectId, ${monthOf('photos')}, count(*)
    FROM photos WHERE deletedAt IS NULL GROUP BY 1, 2;
  CREATE TRIGGER monthAdded AFTER INSERT ON photos BEGIN ${COUNT_NEW} END;
  CREATE TRIGGER monthRemoved AFTER DELETE ON photos BEGIN ${UNCOUNT_OLD} END;
  CREATE TRIGGER monthChanged
  AFTER UPDATE OF projectId, takenAt, utcOffsetMin, deletedAt ON photos
  BEGIN ${UNCOUNT_OLD} ${COUNT_NEW} END;`,
];

async function mendShortYears(sql: Sql): Promise<void> {
  const photos = await photoTable.select(sql, 'WHERE abs(utcOffsetMin) > ?', [
    MAX_OFFSET_MIN,
  ]);
  for (const photo of photos)
    await photoTable.update(sql, photo.id, withFullYear(photo, Date.now()));
}

/** Release 1.0.0 could restore a project as "new", which is the editor's address. */
async function renameReservedId(sql: Sql): Promise<void> {
  const project = await projectRecords(sql).get('new');
  if (!project || (await projectRecords(sql).get('new-1'))) return;
  await projectRecords(sql).add([{...project, id: 'new-1'}]);
  await sql.script(`UPDATE comparisons SET projectId = 'new-1' WHERE projectId = 'new';
    UPDATE photos SET projectId = 'new-1' WHERE projectId = 'new';
    DELETE FROM projects WHERE id = 'new';`);
}

/** Call inside a transaction, so that a failed upgrade changes nothing. */
export async function migrate(sql: Sql): Promise<void> {
  const [row] = await sql.all<{user_version: number}>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new JournalError('journalNewer');
  }
  if (version === MIGRATIONS.length) return;
  await sql.script(
    `${MIGRATIONS.slice(version).join('\n')}
     PRAGMA user_version = ${MIGRATIONS.length};`,
  );
  if (version !== 1) return;
  await mendShortYears(sql);
  await renameReservedId(sql);
}
