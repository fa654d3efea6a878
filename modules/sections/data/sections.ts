import type { Sql } from '@/lib/db/database';
import type { OutlineEntry, Section } from '@/schemas/section.schema';

import { readingOrder } from '../logic/sectionOrder';

export async function listSections(sql: Sql, manualId: string): Promise<Section[]> {
  return readingOrder(
    await sql.all<Section>('SELECT * FROM sections WHERE manualId = ? ORDER BY "order"', [manualId])
  );
}

/** Called once, when a manual is accepted: the pilot may rename or delete these entries later. */
export async function saveOutline(
  sql: Sql,
  manualId: string,
  outline: OutlineEntry[]
): Promise<void> {
  await sql.run(
    `INSERT INTO sections (id, manualId, title, pageNo, level, source, "order")
     SELECT ? || ':' || key, ?, value ->> 'title', value ->> 'pageNo', value ->> 'level', 'outline', key
     FROM json_each(?)`,
    [manualId, manualId, JSON.stringify(outline)]
  );
}

export async function addSection(
  sql: Sql,
  { id, manualId, title, pageNo }: Pick<Section, 'id' | 'manualId' | 'title' | 'pageNo'>
): Promise<void> {
  await sql.run(
    `INSERT INTO sections (id, manualId, title, pageNo, level, source, "order")
     SELECT ?, ?, ?, ?, 0, 'user', coalesce(max("order"), -1) + 1 FROM sections WHERE manualId = ?`,
    [id, manualId, title, pageNo, manualId]
  );
}

export function renameSection(sql: Sql, id: string, title: string): Promise<void> {
  return sql.run('UPDATE sections SET title = ? WHERE id = ?', [title, id]);
}

export function deleteSection(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM sections WHERE id = ?', [id]);
}
