import { SPARE_BYTES } from '@/constants/import';
import type { Sql } from '@/lib/db/database';
import type { PickedFile } from '@/lib/files/types';
import { insertManual, updateManual } from '@/modules/library/data/manuals';
import { readPages, savePages } from '@/modules/library/data/pages';
import { clearIndex, finishIndex, INDEX_VERSION, indexPages } from '@/modules/search/data/indexing';
import { saveOutline } from '@/modules/sections/data/sections';
import type { Manual } from '@/schemas/manual.schema';

import { errorCodeOf, ImportError, type ImportErrorCode } from '../logic/errors';
import type { Accepted, Outcome } from '../logic/extraction';
import { checkSize } from '../logic/fileChecks';
import { TEXT_VERSION } from '../logic/text/pageText';
import { manualTitle } from '../logic/titles';

import type { Edges, Watch } from './edges';
import { fileNameOf } from './storage';
import { superviseExtraction } from './supervise';

/** The index version of a manual whose index is being made again. */
const UNFINISHED_INDEX = 0;
const REINDEX_PAGES = 32;

type Reading = Pick<Manual, 'id' | 'fileName' | 'fileBytes'> & {
  fromPage: number;
  wantsOutline: boolean;
  /** Runs once, in a transaction, when pdf.js has accepted the file. */
  onAccepted: (sql: Sql, accepted: Accepted) => Promise<void>;
};

export function isIndexWhole({ status, textVersion, indexVersion }: Manual): boolean {
  return status === 'ready' && textVersion === TEXT_VERSION && indexVersion === INDEX_VERSION;
}

async function countPages(sql: Sql, id: string): Promise<{ saved: number; blank: number }> {
  const [counts] = await sql.all<{ saved: number; blank: number }>(
    'SELECT count(*) AS saved, total(NOT hasText) AS blank FROM pages WHERE manualId = ?',
    [id]
  );
  return counts ?? { saved: 0, blank: 0 };
}

/** Each batch is saved with its share of the index, so that a kill leaves the two in step. */
function readIntoDatabase(edges: Edges, reading: Reading, watch: Watch): Promise<void> {
  const { id, onAccepted, ...start } = reading;
  let total = 0;
  return superviseExtraction(
    edges,
    start,
    {
      async onOpen(accepted) {
        if (total) return;
        await edges.database.transaction((sql) => onAccepted(sql, accepted));
        total = accepted.pageCount;
        watch.onProgress(start.fromPage - 1, total);
      },
      async onPages(pages) {
        await edges.database.transaction(async (sql) => {
          await savePages(sql, id, pages);
          await indexPages(sql, id, pages);
        });
        watch.onProgress(pages.at(-1)?.pageNo ?? 0, total);
      },
    },
    watch.signal
  );
}

function markReady({ database }: Edges, id: string): Promise<void> {
  return database.transaction(async (sql) => {
    await finishIndex(sql, id);
    await updateManual(sql, id, {
      status: 'ready',
      errorCode: null,
      indexVersion: INDEX_VERSION,
      blankPages: (await countPages(sql, id)).blank,
    });
  });
}

async function markFailed(
  { database }: Edges,
  id: string,
  error: unknown
): Promise<ImportErrorCode> {
  const errorCode = errorCodeOf(error, 'notSaved');
  // On a full disk this write may fail too. The next launch then marks the manual.
  await updateManual(database, id, { status: 'failed', errorCode }).catch(() => undefined);
  return errorCode;
}

/** Copies the picked file into the store, and gives its size. */
async function copyIn(
  { files }: Edges,
  picked: PickedFile,
  fileName: string,
  signal: AbortSignal
): Promise<number> {
  try {
    if (picked.size) checkSize(picked.size);
    if ((await files.freeBytes()) < (picked.size ?? 0) + SPARE_BYTES) {
      throw new ImportError('noSpace');
    }
    await picked.saveAs(fileName, signal);
    const fileBytes = (await files.size(fileName)) ?? 0;
    checkSize(fileBytes);
    return fileBytes;
  } catch (error) {
    throw new ImportError(errorCodeOf(error, 'unreadable'));
  } finally {
    picked.release();
  }
}

/**
 * Imports a picked file as the manual `id`. The file is stored before its row is written, so a
 * kill leaves either a row to retry or a file that the next launch sweeps away.
 */
export async function importManual(
  edges: Edges,
  id: string,
  picked: PickedFile,
  watch: Watch
): Promise<Outcome> {
  const fileName = fileNameOf(id);
  let isListed = false;
  const onProgress: Watch['onProgress'] = (done, total) => {
    isListed = true;
    watch.onProgress(done, total);
  };
  try {
    const fileBytes = await copyIn(edges, picked, fileName, watch.signal);
    const onAccepted: Reading['onAccepted'] = async (sql, { pageCount, outline }) => {
      await insertManual(sql, {
        id,
        title: manualTitle(picked.name),
        aircraft: null,
        fileName,
        fileBytes,
        pageCount,
        blankPages: 0,
        status: 'importing',
        errorCode: null,
        lastPage: 1,
        lastOpenedAt: null,
        createdAt: new Date().toISOString(),
        textVersion: TEXT_VERSION,
        indexVersion: INDEX_VERSION,
      });
      await saveOutline(sql, id, outline);
    };
    const reading = { id, fileName, fileBytes, fromPage: 1, wantsOutline: true, onAccepted };
    await readIntoDatabase(edges, reading, { ...watch, onProgress });
    await markReady(edges, id);
    return null;
  } catch (error) {
    if (isListed) return markFailed(edges, id, error);
    await edges.files.remove(fileName).catch(() => undefined);
    return errorCodeOf(error, 'notSaved');
  }
}

async function dropIndex(sql: Sql, id: string): Promise<void> {
  await clearIndex(sql, id);
  await updateManual(sql, id, { indexVersion: UNFINISHED_INDEX });
}

async function reindex(
  { database }: Edges,
  { id, pageCount }: Manual,
  saved: number,
  watch: Watch
): Promise<void> {
  await database.transaction((sql) => dropIndex(sql, id));
  for (let done = 0; done < saved; done += REINDEX_PAGES) {
    if (watch.signal.aborted) throw new ImportError('interrupted');
    watch.onProgress(done, pageCount);
    const pageNos = Array.from({ length: REINDEX_PAGES }, (_, index) => done + index + 1);
    await database.transaction(async (sql) =>
      indexPages(sql, id, await readPages(sql, id, pageNos))
    );
  }
}

/**
 * Does what a listed manual still lacks: the pages after the last saved one, and the text or index
 * that an older version made. The pilot's place, sections and history stay.
 */
export async function completeManual(edges: Edges, manual: Manual, watch: Watch): Promise<Outcome> {
  const { id, fileName, fileBytes } = manual;
  const isTextCurrent = manual.textVersion === TEXT_VERSION;
  try {
    const saved = isTextCurrent ? (await countPages(edges.database, id)).saved : 0;
    if (saved && manual.indexVersion !== INDEX_VERSION) await reindex(edges, manual, saved, watch);
    if (saved < manual.pageCount) {
      if ((await edges.files.size(fileName)) !== fileBytes) throw new ImportError('fileMissing');
      // Old text goes only once the file has opened, and so can be read again.
      const onAccepted: Reading['onAccepted'] = async (sql, { pageCount }) => {
        if (saved) return;
        await dropIndex(sql, id);
        await sql.run('DELETE FROM pages WHERE manualId = ?', [id]);
        await updateManual(sql, id, { textVersion: TEXT_VERSION, pageCount });
      };
      const fromPage = saved + 1;
      const reading = { id, fileName, fileBytes, fromPage, wantsOutline: false, onAccepted };
      await readIntoDatabase(edges, reading, watch);
    }
    await markReady(edges, id);
    return null;
  } catch (error) {
    return markFailed(edges, id, error);
  }
}
