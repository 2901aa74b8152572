import Sqlite from 'better-sqlite3';

export const openSqlite = (source = ':memory:') => new Sqlite(source);

// Errors from the native module belong to another realm than the test's.
const call = async work => {
  try {
    return work();
  } catch (error) {
    throw new Error(error.message);
  }
};

/** The app's own SQL, on better-sqlite3. */
export const connectionTo = sqlite => ({
  script: source => call(() => void sqlite.exec(source)),
  run: (source, values = []) =>
    call(() => void sqlite.prepare(source).run(values)),
  all: (source, values = []) => call(() => sqlite.prepare(source).all(values)),
  close: async () => {},
});

/** The same database with one page of a table or index zeroed. */
export function withPageZeroed(sqlite, name, index = 0) {
  const pages = sqlite
    .prepare(`SELECT pageno FROM dbstat WHERE name = ? AND pagetype = 'leaf'`)
    .pluck()
    .all(name);
  const start = (pages.at(index) - 1) * 4096;
  return openSqlite(sqlite.serialize().fill(0, start, start + 4096));
}
