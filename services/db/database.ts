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
import {passesCheck, showsDamage} from './health';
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

  let damaged = false;
  let listener: ((error: unknown) => void) | undefined;

  const diagnosed = async (sql: Sql, cause: unknown): Promise<unknown> => {
    damaged ||= await showsDamage(sql, cause);
    return damaged ? new JournalError('journalDamaged', {cause}) : cause;
  };

  const withSql = <T>(work: (sql: Sql) => Promise<T>): Promise<T> =>
    inTurn(async () => {
      if (!connection) throw new JournalError('journalClosed');
      try {
        return await work(connection);
      } catch (cause) {
        const known = damaged;
        const error = await diagnosed(connection, cause);
        if (damaged && !known) listener?.(error);
        throw error;
      }
    });

  const close = async (): Promise<void> => {
    const closing = connection;
    connection = null;
    await closing?.close();
  };

  const open = async (): Promise<void> => {
    damaged = false;
    const opened = await connector.connect();
    try {
      await opened.script('PRAGMA foreign_keys = ON');
      await atomically(opened, () => migrate(opened));
    } catch (cause) {
      const error = await diagnosed(opened, cause);
      await opened.close();
      throw error;
    }
    connection = opened;
  };

  return {
    ...recordsOn({
      script: source => withSql(sql => sql.script(source)),
      run: (source, values) => withSql(sql => sql.run(source, values)),
      all: (source, values) => withSql(sql => sql.all(source, values)),
    }),
    transaction: work =>
      withSql(sql => atomically(sql, () => work(recordsOn(sql)))),
    open: () =>
      inTurn(async () => {
        if (damaged) await close();
        if (!connection) await open();
      }),
    reset: () => inTurn(() => close().then(connector.erase).then(open)),
    verify: depth =>
      withSql(async sql => {
        if (!(await passesCheck(sql, depth)))
          throw new JournalError('journalDamaged');
      }),
    onDamage: next => void (listener = next),
    projectIds: () =>
      withSql(async sql =>
        (await sql.all<{id: string}>('SELECT id FROM projects')).map(
          ({id}) => id,
        ),
      ),
    close: () => inTurn(close),
  };
}
