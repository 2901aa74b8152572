import {RECORD_ID} from '@/constants/backup';
import {overlaid, photoIdOf, projectIdOf} from '@/rules/backup/recovery';
import {snapshot} from '@/tasks/backup/snapshot';
import type {JournalRecords} from '@/types/backup';
import type {Photo} from '@/types/records';
import type {Services} from '@/types/services';
import {codeOf} from '@/utils/errors';

import {readRecordCopies, writeRecordCopy} from './recordCopies';
import {originalsOnDisk} from './strays';

/** Whether the database opens, passes SQLite's own check and gives every record. */
export async function isSound(services: Services): Promise<boolean> {
  try {
    await services.db.open();
    await services.db.verify('thorough');
    await snapshot(services);
    return true;
  } catch (error) {
    // Any other failure may pass, and is no reason to give up a database.
    if (codeOf(error) === 'journalDamaged' || error instanceof SyntaxError)
      return false;
    throw error;
  }
}

/** The copy of the records, under whatever the database can still give. It never needs the database. */
export async function salvage(services: Services): Promise<JournalRecords> {
  const {db} = services;
  const copy = await readRecordCopies(services);
  const paths = await originalsOnDisk(services);
  // Failures are expected here, and by the thousand, so they are not logged.
  const orNothing = <T>(read: Promise<T>): Promise<T | null> =>
    read.catch(() => null);
  const ids = new Set([
    ...((await orNothing(db.projectIds())) ?? []),
    ...copy.projects.map(({id}) => id),
    ...paths.map(projectIdOf),
  ]);
  const live: JournalRecords = {projects: [], photos: [], comparisons: []};
  const series: Photo[][] = [];
  for (const id of ids) {
    const project = await orNothing(db.projects.get(id));
    const comparison = await orNothing(db.comparisons.get(id));
    if (project) live.projects.push(project);
    if (comparison) live.comparisons.push(comparison);
    series.push((await orNothing(db.photos.series(id))) ?? []);
  }
  live.photos = series.flat();
  // One bad page fails a whole series, though most of its rows can be read.
  const read = new Set(live.photos.map(({fileUri}) => fileUri));
  for (const path of paths.filter(each => !read.has(each))) {
    const photo = await orNothing(db.photos.get(photoIdOf(path)));
    if (photo) live.photos.push(photo);
  }
  return overlaid([copy, live]);
}

/** Writes all that can be salvaged into the copy, and only then gives up the database. */
export async function startAfresh(services: Services): Promise<void> {
  const {projects, photos, comparisons} = await salvage(services);
  const ids = new Set([
    ...projects.map(({id}) => id),
    ...photos.map(({projectId}) => projectId),
  ]);
  for (const id of [...ids].filter(each => RECORD_ID.test(each))) {
    await writeRecordCopy(services, id, {
      projects: projects.filter(each => each.id === id),
      photos: photos.filter(each => each.projectId === id),
      comparisons: comparisons.filter(each => each.projectId === id),
    });
  }
  await services.db.reset();
}
