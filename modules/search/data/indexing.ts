import type { Sql, SqlValue } from '@/lib/db/database';
import { readLines } from '@/modules/import/logic/text/layout';
import type { ExtractedPage } from '@/schemas/page.schema';

import { addPassagePostings } from '../logic/matching/passageIndex';
import { addPagePostings, type PostingsByTerm } from '../logic/postings';
import { type NumberClues, numberClues, printedNumbers } from '../logic/printedNumbers';
import { type Carry, FIRST_PAGE, readPassages } from '../logic/structure/readPassages';
import { tokenize } from '../logic/tokens';

/** Raise it when the same text would be indexed differently: manuals are then indexed again. */
export const INDEX_VERSION = 1;

/** Each write lets the thread go, to draw the screen and to keep the extractor supplied. */
const PAGES_PER_TURN = 8;

async function carryInto(sql: Sql, manualId: string, pageNo: number): Promise<Carry> {
  const [row] = await sql.all<{ carry: string }>(
    'SELECT carry FROM searchBatches WHERE manualId = ? AND lastPage < ? ORDER BY lastPage DESC LIMIT 1',
    [manualId, pageNo]
  );
  return row ? (JSON.parse(row.carry) as Carry) : FIRST_PAGE;
}

/** Indexes the next batch of pages. Batches come in page order. */
export async function indexPages(
  sql: Sql,
  manualId: string,
  pages: ExtractedPage[]
): Promise<void> {
  const [first] = pages;
  if (!first) return;
  let carry = await carryInto(sql, manualId, first.pageNo);
  const index: PostingsByTerm = new Map();
  const indexPage = (page: ExtractedPage): SqlValue[] => {
    const tokens = tokenize(page.text);
    const lines = readLines(page);
    const read = readPassages(page.text, lines, tokens, carry);
    carry = read.carry;
    addPagePostings(index, page.pageNo, tokens);
    addPassagePostings(index, page.pageNo, read.page);
    const clues = numberClues(page, lines);
    return [manualId, page.pageNo, JSON.stringify(clues), JSON.stringify(read.page)];
  };
  for (let done = 0; done < pages.length; done += PAGES_PER_TURN) {
    const rows = pages.slice(done, done + PAGES_PER_TURN).map(indexPage);
    await sql.run(
      `INSERT OR REPLACE INTO searchPages VALUES ${rows.map(() => '(?, ?, ?, ?)').join()}`,
      rows.flat()
    );
  }
  await sql.run('INSERT OR REPLACE INTO searchBatches VALUES (?, ?, ?, ?)', [
    manualId,
    Math.max(...pages.map(({ pageNo }) => pageNo)),
    JSON.stringify(carry),
    JSON.stringify(Object.fromEntries(index)),
  ]);
}

async function savePrintedNumbers(sql: Sql, manualId: string): Promise<void> {
  const [row] = await sql.all<{ clues: string }>(
    'SELECT json_group_array(json(numbers)) AS clues FROM searchPages WHERE manualId = ?',
    [manualId]
  );
  const printed = printedNumbers(JSON.parse(row?.clues ?? '[]') as NumberClues[]);
  await sql.run('UPDATE pages SET printed = NULL WHERE manualId = ? AND printed IS NOT NULL', [
    manualId,
  ]);
  await sql.run(
    `UPDATE pages SET printed = number.value FROM json_each(?) AS number
     WHERE manualId = ? AND pageNo = CAST(number.key AS INTEGER)`,
    [JSON.stringify(Object.fromEntries(printed)), manualId]
  );
}

/** Regroups the batches by term, and settles the printed page numbers, which need their neighbours. */
export async function finishIndex(sql: Sql, manualId: string): Promise<void> {
  await sql.run(
    `INSERT OR REPLACE INTO searchTerms
     SELECT manualId, key, group_concat(trim(value, '[]'), ',' ORDER BY lastPage)
     FROM searchBatches, json_each(postings) WHERE manualId = ? GROUP BY key`,
    [manualId]
  );
  await sql.run('DELETE FROM searchBatches WHERE manualId = ?', [manualId]);
  await savePrintedNumbers(sql, manualId);
}

export async function clearIndex(sql: Sql, manualId: string): Promise<void> {
  for (const table of ['searchBatches', 'searchTerms', 'searchPages']) {
    await sql.run(`DELETE FROM ${table} WHERE manualId = ?`, [manualId]);
  }
}
