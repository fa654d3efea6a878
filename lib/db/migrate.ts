import type { Database } from './database';
import { library } from './migrations/001-library';
import { searchIndex } from './migrations/002-search-index';
import { paidFeatures } from './migrations/003-paid-features';

/** A released migration never changes; a new format is one more entry. */
const MIGRATIONS = [library, searchIndex, paidFeatures];

export const STORAGE_VERSION = MIGRATIONS.length;

export class NewerDatabaseError extends Error {}

export async function migrate(database: Database): Promise<void> {
  const [row] = await database.all<{ user_version: number }>('PRAGMA user_version');
  const stored = row?.user_version ?? 0;
  if (stored > STORAGE_VERSION) throw new NewerDatabaseError(`Storage format ${stored}`);

  // Neither pragma works inside a transaction, and auto_vacuum only before the first table.
  await database.exec('PRAGMA auto_vacuum = INCREMENTAL; PRAGMA foreign_keys = ON');
  if (stored === STORAGE_VERSION) return;
  await database.transaction(async (sql) => {
    for (const script of MIGRATIONS.slice(stored)) await sql.exec(script);
    await sql.exec(`PRAGMA user_version = ${STORAGE_VERSION}`);
  });
}
