import {manifestOf} from '@/rules/backup/manifest';
import {overlaid} from '@/rules/backup/recovery';
import {
  folderOf,
  nameOf,
  RECORDS_FOLDER,
  recordsFolder,
} from '@/rules/photo/paths';
import {projectContents} from '@/tasks/backup/snapshot';
import type {JournalRecords, ListedPhoto} from '@/types/backup';
import type {Photo, ProjectSummary} from '@/types/records';
import type {Services} from '@/types/services';
import {pause} from '@/utils/async';

// A second copy of each project's records, as a manifest beside the photos:
// records/<project id>/<time>-<fingerprint>.json.

const PHOTOS_PER_READ = 500;

const timeOf = (path: string): number => parseInt(nameOf(path), 10) || 0;
const newestFirst = (paths: string[]): string[] =>
  paths.sort((a, b) => timeOf(b) - timeOf(a));

/** Differs after most changes, so that a launch can tell a copy that a kill left behind. */
function fingerprint(
  {digests}: Services,
  summary: ProjectSummary,
): Promise<number> {
  return digests.crc32(new TextEncoder().encode(JSON.stringify(summary)));
}

/** The older copy goes only once the new one is whole. */
export async function writeRecordCopy(
  {files, clock}: Services,
  projectId: string,
  records: JournalRecords,
  print = 0,
): Promise<void> {
  const folder = recordsFolder(projectId);
  const older = newestFirst(await files.list(folder));
  const exportedAt = Math.max(clock.now(), timeOf(older[0] ?? '') + 1);
  const path = `${folder}/${exportedAt}-${print}.json`;
  try {
    await files.write(path, manifestOf({...records, exportedAt}));
  } catch (error) {
    await files.remove(path);
    throw error;
  }
  for (const each of older) await files.remove(each);
}

/** Reads a page at a time, so that a long series holds up no screen. */
export async function copyRecords(
  services: Services,
  id: string,
): Promise<void> {
  const {db, files} = services;
  const [summary] = await db.projects.summaries([id]);
  if (!summary) return;
  const photos = new Map<string, Photo>();
  for (let at = 0; at < summary.photoCount; at += PHOTOS_PER_READ) {
    if (at > 0) await pause(0);
    for (const photo of await db.photos.page(id, at, PHOTOS_PER_READ))
      photos.set(photo.id, photo);
  }
  // It changed meanwhile and will be copied again, or it is damaged and must not be.
  if (photos.size !== summary.photoCount) return;
  const records = {
    ...(await projectContents(services, db, id)),
    photos: [...photos.values()],
  };
  await writeRecordCopy(
    services,
    id,
    records,
    await fingerprint(services, summary),
  );
  if (!(await db.projects.get(id))) await files.remove(recordsFolder(id));
}

/** The projects whose copy is missing or behind. */
export async function uncopiedProjects(services: Services): Promise<string[]> {
  const ids: string[] = [];
  for (const summary of await services.db.projects.summaries()) {
    const [only, other] = await services.files.list(recordsFolder(summary.id));
    const print = await fingerprint(services, summary);
    if (
      other ||
      !only?.endsWith(`-${print}.json`) ||
      !(await services.files.size(only))
    )
      ids.push(summary.id);
  }
  return ids;
}

function isMeasured(photo: ListedPhoto): photo is Photo {
  const {byteSize, sha256, crc32, sourceSha256} = photo;
  return [byteSize, sha256, crc32, sourceSha256].every(
    each => each !== undefined,
  );
}

/** What the newest readable copy of each project holds. */
export async function readRecordCopies({
  files,
  clock,
  log,
}: Services): Promise<JournalRecords> {
  const {readManifest} = await import('@/rules/backup/manifestReader');
  const copies = new Map<string, JournalRecords>();
  for (const path of newestFirst(await files.list(RECORDS_FOLDER))) {
    if (copies.has(folderOf(path))) continue;
    try {
      const copy = readManifest(await files.read(path), clock.offsetAt, true);
      copies.set(folderOf(path), {
        ...copy,
        photos: copy.photos.filter(isMeasured),
      });
    } catch (error) {
      log.note('record copy', error);
    }
  }
  return overlaid([...copies.values()].reverse());
}
