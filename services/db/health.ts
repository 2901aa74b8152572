import type {CheckDepth, Sql} from '@/types/database';
import {codeOf, isDiskFull} from '@/utils/errors';

/** Failures that may pass. Any other failure of the check itself is damage. */
const PASSING = /locked|busy|I\/O|unable to open|readonly|memory|closed/i;

export async function passesCheck(
  sql: Sql,
  depth: CheckDepth,
): Promise<boolean> {
  try {
    const [row] = await sql.all<object>(
      `PRAGMA ${depth === 'quick' ? 'quick_check' : 'integrity_check'}(1)`,
    );
    return Object.values(row ?? {})[0] === 'ok';
  } catch (error) {
    if (isDiskFull(error) || PASSING.test(String(error))) throw error;
    return false;
  }
}

/** A failure that does not name its cause has the database checked. */
export async function showsDamage(sql: Sql, error: unknown): Promise<boolean> {
  const code = codeOf(error);
  if (code !== 'unknown') return code === 'journalDamaged';
  return (
    /no such (table|column)/.test(String(error)) ||
    !(await passesCheck(sql, 'quick').catch(() => true))
  );
}
