import type {ComparisonRecords, Sql} from '@/types/database';
import type {Comparison} from '@/types/records';

import {defineTable} from './table';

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
      const [comparison] = await comparisonTable.select(
        sql,
        `WHERE projectId = ? AND NOT EXISTS (
           SELECT 1 FROM photos
           WHERE photos.id IN (photoAId, photoBId) AND deletedAt IS NOT NULL)`,
        [projectId],
      );
      return comparison ?? null;
    },
    put: comparison => comparisonTable.insert(sql, [comparison], 'REPLACE'),
  };
}
