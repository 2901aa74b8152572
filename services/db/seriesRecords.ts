import type {Sql} from '@/types/database';
import type {SeriesRecords} from '@/types/series';

import {photoTable} from './photoTable';

export function seriesRecords(sql: Sql): SeriesRecords {
  return {
    months: projectId =>
      sql.all(
        'SELECT month, count FROM months WHERE projectId = ? AND count > 0 ORDER BY month',
        [projectId],
      ),
    shapes: projectId =>
      sql.all(
        `SELECT width, height, count(*) AS count FROM photos
         WHERE projectId = ? AND deletedAt IS NULL GROUP BY width, height`,
        [projectId],
      ),
    moveTo: (projectId, ids) =>
      sql.run(
        'UPDATE photos SET projectId = ? WHERE id IN (SELECT value FROM json_each(?))',
        [projectId, JSON.stringify(ids)],
      ),
    withIds: ids =>
      photoTable.select(
        sql,
        'WHERE id IN (SELECT value FROM json_each(?)) AND deletedAt IS NULL',
        [JSON.stringify(ids)],
      ),
    setDates: dates =>
      sql.run(
        `UPDATE photos SET
           takenAt = value ->> 1, utcOffsetMin = value ->> 2, dateSource = value ->> 3
         FROM json_each(?) WHERE photos.id = value ->> 0`,
        [
          JSON.stringify(
            dates.map(({id, takenAt, utcOffsetMin, dateSource}) => [
              id,
              takenAt,
              utcOffsetMin,
              dateSource,
            ]),
          ),
        ],
      ),
  };
}
