import type { Database } from '@/lib/db/database';
import { openNodeDatabase } from '@/lib/db/nodeDatabase';
import { savePages } from '@/modules/library/data/pages';
import { finishIndex, indexPages } from '@/modules/search/data/indexing';
import type { ExtractedPage } from '@/schemas/page.schema';

export const MANUAL_ID = 'manual';

type Options = { path?: string; batchPages?: number; isFinished?: boolean };

/** A database that holds these pages as one manual, indexed as an import would. */
export async function indexedManual(
  pages: ExtractedPage[],
  { path, batchPages = 64, isFinished = true }: Options = {}
): Promise<Database> {
  const database = await openNodeDatabase(path);
  await database.run(
    `INSERT INTO manuals (id, title, fileName, fileBytes, pageCount, status, createdAt, textVersion, indexVersion)
     VALUES (?, 'Manual', 'manual.pdf', 1, ?, 'ready', '', 1, 1)`,
    [MANUAL_ID, pages.length]
  );
  for (let at = 0; at < pages.length; at += batchPages) {
    const batch = pages.slice(at, at + batchPages);
    await savePages(database, MANUAL_ID, batch);
    await indexPages(database, MANUAL_ID, batch);
  }
  if (isFinished) await finishIndex(database, MANUAL_ID);
  return database;
}
