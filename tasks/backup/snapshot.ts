import {overlaid} from '@/rules/backup/recovery';
import {switchesIn} from '@/rules/backup/switches';
import {
  readSettings,
  readTimelapseSettings,
} from '@/tasks/settings/storedValues';
import type {BackupContents, JournalRecords} from '@/types/backup';
import type {Records} from '@/types/database';
import type {Photo} from '@/types/records';
import type {Services} from '@/types/services';

/** Every photo, but those that await their Undo. */
export async function photosOf(
  records: Records,
  projects: {id: string}[],
): Promise<Photo[]> {
  const series: Photo[][] = [];
  for (const {id} of projects) series.push(await records.photos.series(id));
  return series.flat();
}

/** One project's records, but for its photos. */
export async function projectContents(
  services: Services,
  records: Records,
  id: string,
): Promise<JournalRecords> {
  const project = await records.projects.get(id);
  const comparison = await records.comparisons.get(id);
  return {
    projects: project
      ? [{...project, timelapse: await readTimelapseSettings(services, id)}]
      : [],
    photos: [],
    comparisons: comparison ? [comparison] : [],
  };
}

/** The records at one moment. */
export function snapshot(services: Services): Promise<BackupContents> {
  return services.db.transaction(async tx => {
    const summaries = await tx.projects.summaries();
    const parts: JournalRecords[] = [];
    for (const {id} of summaries)
      parts.push(await projectContents(services, tx, id));
    return {
      ...overlaid(parts),
      exportedAt: services.clock.now(),
      photos: await photosOf(tx, summaries),
      settings: switchesIn(await readSettings(services)),
    };
  });
}
