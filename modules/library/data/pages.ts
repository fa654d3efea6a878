import type { Sql } from '@/lib/db/database';
import type { ExtractedPage, Page } from '@/schemas/page.schema';

type PageRow = Omit<Page, 'hasText'> & { hasText: number };

/** The saved pages among `pageNos`, in page order. */
export async function readPages(sql: Sql, manualId: string, pageNos: number[]): Promise<Page[]> {
  const rows = await sql.all<PageRow>(
    `SELECT pageNo, hasText, label, printed, layout, text FROM pages
     WHERE manualId = ? AND pageNo IN (SELECT value FROM json_each(?)) ORDER BY pageNo`,
    [manualId, JSON.stringify(pageNos)]
  );
  return rows.map((row) => ({ ...row, hasText: row.hasText === 1 }));
}

export async function savePages(sql: Sql, manualId: string, pages: ExtractedPage[]): Promise<void> {
  if (!pages.length) return;
  await sql.run(
    `INSERT OR REPLACE INTO pages (manualId, pageNo, hasText, label, layout, text)
     VALUES ${pages.map(() => '(?, ?, ?, ?, ?, ?)').join()}`,
    pages.flatMap(({ pageNo, hasText, label, layout, text }) => [
      manualId,
      pageNo,
      Number(hasText),
      label,
      layout,
      text,
    ])
  );
}

/** The printed number of each page that has one, by PDF page. */
export async function readPrintedNumbers(sql: Sql, manualId: string): Promise<Map<number, string>> {
  const rows = await sql.all<{ pageNo: number; printed: string }>(
    'SELECT pageNo, printed FROM pages WHERE manualId = ? AND printed IS NOT NULL ORDER BY pageNo',
    [manualId]
  );
  return new Map(rows.map(({ pageNo, printed }) => [pageNo, printed]));
}
