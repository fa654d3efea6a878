import type { Sql } from '@/lib/db/database';
import type { Failure } from '@/lib/net/failures';
import type { AskReply } from '@/schemas/ask.schema';

export type AskEntry = AskReply & {
  id: string;
  manualId: string;
  question: string;
  sentPages: number[];
  status: 'pending' | 'answered' | 'failed' | 'offline';
  /** Why there is no answer. A `failed` entry without it was cut off by the app closing. */
  failure: Failure | null;
  createdAt: string;
};

type PageLists = 'citedPages' | 'sentPages';
type Row = Omit<AskEntry, PageLists> & Record<PageLists, string>;

/** Newest first. */
export async function listEntries(sql: Sql, manualId: string): Promise<AskEntry[]> {
  const rows = await sql.all<Row>(
    'SELECT * FROM askEntries WHERE manualId = ? ORDER BY createdAt DESC, rowid DESC',
    [manualId]
  );
  return rows.map((row) => ({
    ...row,
    citedPages: JSON.parse(row.citedPages) as number[],
    sentPages: JSON.parse(row.sentPages) as number[],
  }));
}

/** Saves nothing for a manual that was deleted while its question was out. */
export function saveEntry(sql: Sql, entry: AskEntry): Promise<void> {
  const { id, question, answer, citedPages, sentPages, status, failure, createdAt } = entry;
  const pageLists = [JSON.stringify(citedPages), JSON.stringify(sentPages)];
  return sql.run(
    `INSERT OR REPLACE INTO askEntries
       (manualId, id, question, answer, citedPages, sentPages, status, failure, createdAt)
     SELECT id, ?, ?, ?, ?, ?, ?, ?, ? FROM manuals WHERE id = ?`,
    [id, question, answer, ...pageLists, status, failure, createdAt, entry.manualId]
  );
}

/** Fails the pending entries that no request stands behind. */
export function failAbandoned(sql: Sql, liveIds: string[]): Promise<void> {
  return sql.run(
    `UPDATE askEntries SET status = 'failed'
     WHERE status = 'pending' AND id NOT IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(liveIds)]
  );
}
