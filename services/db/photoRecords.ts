import {wallTimeOf} from '@/rules/photo/days';
import type {PhotoRecords, Sql} from '@/types/database';
import {wallMs} from '@/utils/wallTime';

import {photoTable} from './photoTable';
import {seriesRecords} from './seriesRecords';

// Spelled as in the seriesOrder index, or SQLite would sort the whole series.
const WALL_TIME = 'takenAt + utcOffsetMin * 60000';
const IN_SERIES = 'WHERE projectId = ? AND deletedAt IS NULL';
const AMONG = 'WHERE id IN (SELECT value FROM json_each(?))';

export function seriesOrder(direction: 'ASC' | 'DESC'): string {
  return `ORDER BY ${[WALL_TIME, 'createdAt', 'id'].map(key => `${key} ${direction}`).join()}`;
}

export function photoRecords(sql: Sql): PhotoRecords {
  const page: PhotoRecords['page'] = (projectId, offset, limit) =>
    photoTable.select(
      sql,
      `${IN_SERIES} ${seriesOrder('ASC')} LIMIT ? OFFSET ?`,
      [projectId, limit, offset],
    );
  const count = async (
    condition: string,
    values: (string | number)[],
  ): Promise<number> => {
    const [row] = await sql.all<{n: number}>(
      `SELECT count(*) AS n FROM photos ${IN_SERIES} AND ${condition}`,
      values,
    );
    return row?.n ?? 0;
  };
  const countBefore: PhotoRecords['countBefore'] = (projectId, time) =>
    count(`${WALL_TIME} < ?`, [projectId, wallMs(time)]);

  return {
    ...seriesRecords(sql),
    page,
    countBefore,
    series: projectId => page(projectId, 0, -1),
    get: async id =>
      (
        await photoTable.select(sql, 'WHERE id = ? AND deletedAt IS NULL', [id])
      )[0] ?? null,
    position: async photo =>
      (await countBefore(photo.projectId, wallTimeOf(photo))) +
      (await count(`${WALL_TIME} = ? AND (createdAt, id) < (?, ?)`, [
        photo.projectId,
        wallMs(wallTimeOf(photo)),
        photo.createdAt,
        photo.id,
      ])),
    fileUris: async projectId =>
      (
        await sql.all<{fileUri: string}>(
          'SELECT fileUri FROM photos WHERE projectId = ?',
          [projectId],
        )
      ).map(row => row.fileUri),
    add: photos => photoTable.insert(sql, photos),
    update: (id, changes) => photoTable.update(sql, id, changes),
    setDeleted: (ids, at) =>
      sql.run(`UPDATE photos SET deletedAt = ? ${AMONG}`, [
        at,
        JSON.stringify(ids),
      ]),
    deleted: () => photoTable.select(sql, 'WHERE deletedAt IS NOT NULL'),
    remove: ids =>
      sql.run(`DELETE FROM photos ${AMONG}`, [JSON.stringify(ids)]),
    async countAdded(after, at) {
      // The index holds all three columns, so no photo's row is read.
      const [row] = await sql.all<{n: number}>(
        `SELECT count(*) AS n FROM photos
         WHERE projectId IN (SELECT id FROM projects) AND deletedAt IS NULL
           AND (createdAt > ? OR createdAt IN (SELECT value FROM json_each(?)))`,
        [after, JSON.stringify(at)],
      );
      return row?.n ?? 0;
    },
  };
}
