import type {
  Connection,
  Connector,
  Database,
  Records,
  Sql,
} from '@/types/database';
import {createQueue} from '@/utils/async';
import {JournalError} from '@/utils/errors';

import {comparisonRecords} from './comparisonRecords';
import {pendingRecords} from './pendingRecords';
import {photoRecords} from './photoRecords';
import {projectRecords} from './projectRecords';
import {migrate} from './schema';

function recordsOn(sql: Sql): Records {
  return {
    projects: projectRecords(sql),
    photos: photoRecords(sql),
    comparisons: comparisonRecords(sql),
    pending: pendingRecords(sql),
  };
}

async function atomically<T>(sql: Sql, work: () => Promise<T>): Promise<T> {
  await sql.script('BEGIN');
  try {
    const result = await work();
    await sql.script('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back already, and refuses a second.
    await sql.script('ROLLBACK').catch(() => {});
    throw error;
  }
}

/**
 * Every statement waits its turn on one connection, so none can land inside
 * someone else's transaction. Browsers have no exclusive transactions.
 */
export function createDatabase(connector: Connector): Database {
  const inTurn = createQueue();
  let connection: Connection | null = null;

  const withSql = <T>(work: (sql: Sql) => Promise<T>): Promise<T> =>
    inTurn(async () => {
      if (!connection) throw new JournalError('journalClosed');
      return work(connection);
    });

  const open = async (spare: boolean): Promise<void> => {
    const opened = await connector.connect(spare);
    try {
      await opened.script('PRAGMA foreign_keys = ON');
      await atomically(opened, () => migrate(opened));
    } catch (error) {
      await opened.close();
      throw error;
    }
    connection = opened;
  };

  const close = async (): Promise<void> => {
    await connection?.close();
    connection = null;
  };

  return {
    ...recordsOn({
      script: source => withSql(sql => sql.script(source)),
      run: (source, values) => withSql(sql => sql.run(source, values)),
      all: (source, values) => withSql(sql => sql.all(source, values)),
    }),
    transaction: work =>
      withSql(sql => atomically(sql, () => work(recordsOn(sql)))),
    open: () => inTurn(async () => void (connection ?? (await open(false)))),
    openSpare: () => inTurn(() => close().then(() => open(true))),
    adoptSpare: connector.adoptSpare,
    close: () => inTurn(close),
  };
}
