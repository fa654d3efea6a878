import type { Sql } from '@/lib/db/database';
import type { Manual } from '@/schemas/manual.schema';

export function listManuals(sql: Sql): Promise<Manual[]> {
  return sql.all('SELECT * FROM manuals ORDER BY coalesce(lastOpenedAt, createdAt) DESC');
}

export async function insertManual(sql: Sql, manual: Manual): Promise<void> {
  const columns = Object.keys(manual);
  await sql.run(
    `INSERT INTO manuals (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
    Object.values(manual)
  );
}

export async function updateManual(sql: Sql, id: string, changes: Partial<Manual>): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  await sql.run(`UPDATE manuals SET ${assignments.join()} WHERE id = ?`, [
    ...Object.values(changes),
    id,
  ]);
}
