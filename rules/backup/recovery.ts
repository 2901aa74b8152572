import {RECORD_ID, RESERVED_ID} from '@/constants/backup';
import {DEFAULT_CAMERA} from '@/constants/camera';
import {DEFAULT_DRAFT} from '@/constants/defaults';
import {wallTimeOf} from '@/rules/photo/days';
import {folderOf, nameOf} from '@/rules/photo/paths';
import type {JournalRecords} from '@/types/backup';
import type {Project} from '@/types/records';
import type {Instant} from '@/types/time';
import {safeFileName} from '@/utils/text';

import {stampOf} from './manifest';

const RECOVERED = 'Recovered';

/** An original's file is named by its photo's id. */
export function photoIdOf(path: string): string {
  return nameOf(path).replace(/\.jpg$/, '');
}

/** Its folder is named by its project's id, which a restore follows with a dot and more. */
export function projectIdOf(path: string): string {
  const [id = ''] = nameOf(folderOf(path)).split('.');
  return RECORD_ID.test(id) && id !== RESERVED_ID ? id : RECOVERED;
}

/** One for each folder with no record, so that no two series are mixed. */
export function recoveredProjects(
  ids: string[],
  others: Project[],
  now: Instant,
): Project[] {
  const taken = new Set(others.map(({name}) => name));
  let number = 1;
  return ids.map(id => {
    let name = RECOVERED;
    while (taken.has(name)) name = `${RECOVERED} ${++number}`;
    taken.add(name);
    return {
      ...DEFAULT_DRAFT,
      id,
      name,
      frequency: 'none',
      coverPhotoId: null,
      status: 'active',
      pinned: false,
      camera: DEFAULT_CAMERA,
      createdAt: now,
      updatedAt: now,
    };
  });
}

/** Where two sources hold one record, the later source wins. */
export function overlaid(sources: JournalRecords[]): JournalRecords {
  const latest = <T>(records: T[], keyOf: (record: T) => string): T[] => [
    ...new Map(records.map(record => [keyOf(record), record])).values(),
  ];
  return {
    projects: latest(
      sources.flatMap(each => each.projects),
      ({id}) => id,
    ),
    photos: latest(
      sources.flatMap(each => each.photos),
      ({id}) => id,
    ),
    comparisons: latest(
      sources.flatMap(each => each.comparisons),
      ({projectId}) => projectId,
    ),
  };
}

/** Names files for people, as "Beard/Beard-2026-03-15-0930.jpg", and no two alike. */
export function plainNamer({
  projects,
  photos,
}: JournalRecords): (path: string) => string {
  const names = new Map(projects.map(({id, name}) => [id, name]));
  const byPath = new Map(photos.map(photo => [photo.fileUri, photo]));
  const used = new Map<string, number>();
  return path => {
    const photo = byPath.get(path);
    const project =
      names.get(photo?.projectId ?? projectIdOf(path)) ?? RECOVERED;
    const folder = safeFileName(project, '', '').slice(0, -2);
    const stem = `${folder}/${photo ? `${folder}-${stampOf(wallTimeOf(photo))}` : photoIdOf(path)}`;
    // Many disks take two names that differ only in case for one.
    const count = (used.get(stem.toLowerCase()) ?? 0) + 1;
    used.set(stem.toLowerCase(), count);
    return count > 1 ? `${stem} (${count}).jpg` : `${stem}.jpg`;
  };
}
