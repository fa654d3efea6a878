import type { Sql } from '@/lib/db/database';
import { readPages } from '@/modules/library/data/pages';

import { parseQuery } from '../logic/query';
import { rankPages } from '../logic/results';
import { snippetOf } from '../logic/snippet';
import type { ManualSearch, SearchReply } from '../logic/types';

export function openSearch(sql: Sql, manualId: string): ManualSearch {
  async function search(text: string): Promise<SearchReply> {
    const query = parseQuery(text);
    const [manual] = await sql.all<{ pageCount: number }>(
      'SELECT pageCount FROM manuals WHERE id = ?',
      [manualId]
    );
    const rows = await sql.all<{ term: string; postings: string }>(
      'SELECT term, postings FROM searchTerms WHERE manualId = ? AND term IN (SELECT value FROM json_each(?))',
      [manualId, JSON.stringify(query.terms)]
    );
    const index = new Map(
      rows.map(({ term, postings }) => [term, JSON.parse(`[${postings}]`) as number[]])
    );
    const { exact, pages } = rankPages(query, index, manual?.pageCount ?? 0);
    const saved = await readPages(
      sql,
      manualId,
      pages.map(({ page }) => page)
    );
    const results = pages.map(({ page, score, terms }) => {
      const found = saved.find(({ pageNo }) => pageNo === page);
      return {
        page,
        score,
        printed: found?.printed ?? null,
        ...snippetOf(found?.text ?? '', terms),
      };
    });
    return { exact, best: [], results, completions: [] };
  }
  return {
    search,
    keyLimits: () => Promise.resolve([]),
    askPages: async (question) =>
      (await search(question)).results.slice(0, 4).map(({ page }) => page),
  };
}
