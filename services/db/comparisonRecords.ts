import type {Comparison} from '@/types/compare';
import type {ComparisonRecords, Sql} from '@/types/database';

import {defineTable, type Row} from './table';

const comparisonTable = defineTable<Comparison>('comparisons', {
  id: 'plain',
  projectId: 'plain',
  photoAId: 'plain',
  photoBId: 'plain',
  mode: 'plain',
  labelStyle: 'plain',
  createdAt: 'plain',
});

export function comparisonRecords(sql: Sql): ComparisonRecords {
  return {
    async get(projectId) {
      const shown = (side: string): string =>
        `(SELECT id FROM photos WHERE photos.id = ${side} AND deletedAt IS NULL) AS ${side}`;
      const [row] = await sql.all<Row>(
        `SELECT id, projectId, mode, labelStyle, createdAt,
          ${shown('photoAId')}, ${shown('photoBId')}
         FROM comparisons WHERE projectId = ?`,
        [projectId],
      );
      return row ? comparisonTable.decode(row) : null;
    },
    put: comparison => comparisonTable.insert(sql, [comparison], 'REPLACE'),
  };
}
