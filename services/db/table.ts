import type {Sql, SqlValue} from '@/types/database';

/** With `defaults`, it is JSON whose missing fields take them. */
type Encoding = 'plain' | 'flag' | 'json' | {defaults: object};
export type Row = Record<string, SqlValue>;

type Table<T> = {
  decode(row: Row): T;
  select(sql: Sql, clauses: string, values?: SqlValue[]): Promise<T[]>;
  insert(sql: Sql, records: T[], verb?: string): Promise<void>;
  update(sql: Sql, id: string, changes: Partial<T>): Promise<void>;
};

/** Keeps each statement well under SQLite's 32,766 bound values. */
const ROWS_PER_INSERT = 500;

/** Maps records to rows. Only declared column names ever enter the SQL text. */
export function defineTable<T>(
  name: string,
  encodings: Record<keyof T & string, Encoding>,
): Table<T> {
  const columns = Object.keys(encodings) as (keyof T & string)[];
  const slots = `(${columns.map(() => '?').join()})`;

  const encode = (column: keyof T & string, value: unknown): SqlValue => {
    if (value === null || encodings[column] === 'plain')
      return value as SqlValue;
    return encodings[column] === 'flag' ? Number(value) : JSON.stringify(value);
  };

  const decode = (row: Row): T => {
    const record: Record<string, unknown> = {};
    for (const column of columns) {
      const value = row[column];
      const encoding: Encoding = encodings[column];
      if (value === null || encoding === 'plain') record[column] = value;
      else if (encoding === 'flag') record[column] = value === 1;
      else
        record[column] = {
          ...(encoding !== 'json' && encoding.defaults),
          ...JSON.parse(value as string),
        };
    }
    return record as T;
  };

  return {
    decode,
    select: async (sql, clauses, values) =>
      (await sql.all<Row>(`SELECT * FROM ${name} ${clauses}`, values)).map(
        decode,
      ),
    async insert(sql, records, verb = 'INSERT') {
      for (let at = 0; at < records.length; at += ROWS_PER_INSERT) {
        const batch = records.slice(at, at + ROWS_PER_INSERT);
        await sql.run(
          `${verb} INTO ${name} (${columns.join()}) VALUES ${batch.map(() => slots).join()}`,
          batch.flatMap(record => columns.map(c => encode(c, record[c]))),
        );
      }
    },
    update(sql, id, changes) {
      const changed = columns.filter(column => changes[column] !== undefined);
      return sql.run(
        `UPDATE ${name} SET ${changed.map(c => `${c} = ?`).join()} WHERE id = ?`,
        [...changed.map(column => encode(column, changes[column])), id],
      );
    },
  };
}
