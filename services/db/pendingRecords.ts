import type {PendingRecords, Sql} from '@/types/database';

export function pendingRecords(sql: Sql): PendingRecords {
  return {
    removals: async () =>
      (await sql.all<{path: string}>('SELECT path FROM pendingRemovals')).map(
        row => row.path,
      ),
    addRemovals: paths =>
      sql.run('REPLACE INTO pendingRemovals SELECT value FROM json_each(?)', [
        JSON.stringify(paths),
      ]),
    dropRemovals: paths =>
      sql.run(
        'DELETE FROM pendingRemovals WHERE path IN (SELECT value FROM json_each(?))',
        [JSON.stringify(paths)],
      ),
    values: () => sql.all('SELECT key, value FROM pendingValues'),
    addValue: (key, value) =>
      sql.run('REPLACE INTO pendingValues VALUES (?, ?)', [key, value]),
    dropValue: key => sql.run('DELETE FROM pendingValues WHERE key = ?', [key]),
  };
}
