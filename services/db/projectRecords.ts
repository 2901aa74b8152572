import {DEFAULT_CAMERA} from '@/constants/camera';
import {byHomeOrder} from '@/rules/project/projects';
import type {ProjectRecords, Sql} from '@/types/database';
import type {Photo, Project} from '@/types/records';

import {seriesOrder} from './photoRecords';
import {photoTable} from './photoTable';
import {defineTable, type Row} from './table';

const projectTable = defineTable<Project>('projects', {
  id: 'plain',
  name: 'plain',
  note: 'plain',
  coverPhotoId: 'plain',
  status: 'plain',
  pinned: 'flag',
  frequency: 'plain',
  frequencyDays: 'plain',
  reminderOn: 'flag',
  reminderTime: 'plain',
  camera: {defaults: DEFAULT_CAMERA},
  createdAt: 'plain',
  updatedAt: 'plain',
});

const endOfSeries = (direction: 'ASC' | 'DESC', also = ''): string =>
  `(SELECT id FROM photos WHERE projectId = projects.id AND deletedAt IS NULL ${also}
    ${seriesOrder(direction)} LIMIT 1)`;

export function projectRecords(sql: Sql): ProjectRecords {
  return {
    // Four index look-ups a project, however many photos it has.
    async summaries(only, now = Number.MAX_SAFE_INTEGER) {
      const rows = await sql.all<Row>(
        `SELECT *, ${endOfSeries('ASC')} AS firstId, ${endOfSeries('DESC')} AS latestId,
           ${endOfSeries('DESC', 'AND takenAt <= ?')} AS latestPastId
         FROM projects ${only ? 'WHERE id IN (SELECT value FROM json_each(?))' : ''}`,
        only ? [now, JSON.stringify(only)] : [now],
      );
      const ids = rows.flatMap(r => [
        r.firstId,
        r.latestId,
        r.latestPastId,
        r.coverPhotoId,
      ]);
      const photos = await photoTable.select(
        sql,
        'WHERE id IN (SELECT value FROM json_each(?)) AND deletedAt IS NULL',
        [JSON.stringify(ids)],
      );
      const byId = new Map<unknown, Photo>(photos.map(p => [p.id, p]));
      return rows
        .map(row => ({
          ...projectTable.decode(row),
          photoCount: row.photoCount as number,
          first: byId.get(row.firstId) ?? null,
          latest: byId.get(row.latestId) ?? null,
          latestPast: byId.get(row.latestPastId) ?? null,
          cover: byId.get(row.coverPhotoId) ?? byId.get(row.latestId) ?? null,
        }))
        .sort(byHomeOrder);
    },
    get: async id =>
      (await projectTable.select(sql, 'WHERE id = ?', [id]))[0] ?? null,
    countActive: async () =>
      (await sql.all(`SELECT 1 FROM projects WHERE status = 'active'`)).length,
    add: projects => projectTable.insert(sql, projects),
    update: (id, changes) => projectTable.update(sql, id, changes),
    remove: id => sql.run('DELETE FROM projects WHERE id = ?', [id]),
  };
}
