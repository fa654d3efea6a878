import type { Sql } from '@/lib/db/database';

import type { SearchPage } from '../logic/matching/matches';
import type { PostingsByTerm } from '../logic/postings';
import type { PagePassages } from '../logic/structure/passage';

const MAX_COMPLETIONS = 5;
/** Above every character, so that a prefix and this bound all the terms that start with it. */
const LAST_CHARACTER = '\u{10ffff}';

export type IndexRead = { index: PostingsByTerm; pageCount: number; wordsStarting: string[] };

/**
 * All that a query needs of the index, in one round trip. While an import is under way the postings
 * are still in its batches.
 */
export async function readIndex(
  sql: Sql,
  manualId: string,
  keys: string[],
  prefix = ''
): Promise<IndexRead> {
  const wanted = JSON.stringify(keys);
  const rows = await sql.all<{ part: 'pages' | 'postings' | 'word'; term: string; data: string }>(
    `SELECT 'pages' AS part, '' AS term, pageCount AS data FROM manuals WHERE id = ?
     UNION ALL SELECT 'postings', term, postings FROM searchTerms
       WHERE manualId = ? AND term IN (SELECT value FROM json_each(?))
     UNION ALL SELECT 'postings', key, group_concat(trim(value, '[]'), ',' ORDER BY lastPage)
       FROM searchBatches, json_each(postings)
       WHERE manualId = ? AND key IN (SELECT value FROM json_each(?)) GROUP BY key
     UNION ALL SELECT * FROM (
       SELECT 'word', term, '' FROM searchTerms WHERE manualId = ? AND term > ? AND term < ?
       ORDER BY octet_length(postings) DESC LIMIT ${MAX_COMPLETIONS})`,
    [
      manualId,
      manualId,
      wanted,
      manualId,
      wanted,
      manualId,
      prefix,
      prefix && prefix + LAST_CHARACTER,
    ]
  );
  const part = (name: (typeof rows)[number]['part']): typeof rows =>
    rows.filter((row) => row.part === name);
  return {
    index: new Map(
      part('postings').map(({ term, data }) => [term, JSON.parse(`[${data}]`) as number[]])
    ),
    pageCount: Number(part('pages')[0]?.data ?? 0),
    wordsStarting: part('word').map(({ term }) => term),
  };
}

const NO_PASSAGES: PagePassages = {
  role: 'other',
  isSupplement: false,
  isChart: false,
  bodyEnd: 0,
  passages: [],
};

/** The text of the pages `toQuote`, and the text and passages of the pages `toJudge`. */
export async function readSearchPages(
  sql: Sql,
  manualId: string,
  toQuote: number[],
  toJudge: number[]
): Promise<Map<number, SearchPage>> {
  if (!toQuote.length && !toJudge.length) return new Map();
  const rows = await sql.all<
    Pick<SearchPage, 'pageNo' | 'printed' | 'text'> & { passages: string | null }
  >(
    `SELECT pageNo, printed, text, CASE WHEN pageNo IN (SELECT value FROM json_each(?)) THEN (
       SELECT passages FROM searchPages AS own WHERE own.manualId = pages.manualId AND own.pageNo = pages.pageNo
     ) END AS passages
     FROM pages WHERE manualId = ? AND pageNo IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(toJudge), manualId, JSON.stringify([...toQuote, ...toJudge])]
  );
  return new Map(
    rows.map(({ passages, ...page }) => [
      page.pageNo,
      { ...page, ...(passages ? (JSON.parse(passages) as PagePassages) : NO_PASSAGES) },
    ])
  );
}
