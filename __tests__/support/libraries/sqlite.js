import {connectionTo, openSqlite} from '../sqlite';

/** What the next open finds. Replace it to give the app another database. */
export const storage = {sqlite: openSqlite()};

export async function openDatabaseAsync() {
  const connection = () => connectionTo(storage.sqlite);
  return {
    execAsync: source => connection().script(source),
    runAsync: (source, values) => connection().run(source, values),
    getAllAsync: (source, values) => connection().all(source, values),
    closeAsync: async () => {},
  };
}

export async function deleteDatabaseAsync() {
  storage.sqlite = openSqlite();
}
