import type { Sql } from '@/lib/db/database';
import type { ExtractedPage } from '@/schemas/page.schema';

import { addPagePostings, type PostingsByTerm } from '../logic/postings';
import { tokenize } from '../logic/tokens';

/** Raise it when the same text would be indexed differently: manuals are then indexed again. */
export const INDEX_VERSION = 1;

/** Indexes the next batch of pages. Batches come in page order. */
export async function indexPages(
  sql: Sql,
  manualId: string,
  pages: ExtractedPage[]
): Promise<void> {
  const last = pages.at(-1);
  if (!last) return;
  const index: PostingsByTerm = new Map();
  for (const page of pages) addPagePostings(index, page.pageNo, tokenize(page.text));
  await sql.run('INSERT OR REPLACE INTO searchBatches VALUES (?, ?, ?, ?)', [
    manualId,
    last.pageNo,
    '{}',
    JSON.stringify(Object.fromEntries(index)),
  ]);
}

export async function finishIndex(sql: Sql, manualId: string): Promise<void> {
  await sql.run(
    `INSERT OR REPLACE INTO searchTerms
     SELECT manualId, key, group_concat(trim(value, '[]')) FROM searchBatches, json_each(postings)
     WHERE manualId = ? GROUP BY key`,
    [manualId]
  );
  await sql.run('DELETE FROM searchBatches WHERE manualId = ?', [manualId]);
}

export async function clearIndex(sql: Sql, manualId: string): Promise<void> {
  for (const table of ['searchBatches', 'searchTerms', 'searchPages']) {
    await sql.run(`DELETE FROM ${table} WHERE manualId = ?`, [manualId]);
  }
}
