import type { PDFDocumentProxy } from 'pdfjs-dist';

import { MAX_PAGES } from '@/constants/import';
import type { ByteSource } from '@/lib/pdf/byteSource';
import { OversizeReadError, type PdfOpener, WorkerDiedError } from '@/lib/pdf/types';
import type { PageText } from '@/schemas/page.schema';

import { ImportError, type ImportErrorCode } from '../logic/errors';
import type { Accepted, ExtractionJob, ExtractionListener, Outcome } from '../logic/extraction';
import { checkHead, checkTail, HEAD_BYTES, TAIL_BYTES } from '../logic/fileChecks';
import { cleanTitle } from '../logic/titles';
import { createBatcher } from './batcher';
import { readOutline } from './readOutline';
import { readPage, UNREAD_PAGE } from './readPage';

/** Enough to keep pdf.js's worker busy while ranges travel and lines are built. */
const PAGES_AHEAD = 8;

type Extraction = {
  job: ExtractionJob;
  listener: ExtractionListener;
  read: ByteSource['read'];
  open: PdfOpener;
  signal: AbortSignal;
};

async function checkEnds({ size, read }: ByteSource): Promise<void> {
  const decoder = new TextDecoder();
  checkHead(decoder.decode(await read(0, Math.min(size, HEAD_BYTES))));
  checkTail(decoder.decode(await read(Math.max(0, size - TAIL_BYTES), size)));
}

async function accept(document: PDFDocumentProxy, job: ExtractionJob): Promise<Accepted> {
  const pageCount = document.numPages;
  if (pageCount > MAX_PAGES) throw new ImportError('tooManyPages');
  // When a branch of the page tree is lost, pdf.js counts only up to it and this page rejects.
  await document.getPage(pageCount);
  const metadata = await document.getMetadata().catch(() => null);
  const info: { IsCollectionPresent?: boolean } = metadata?.info ?? {};
  if (info.IsCollectionPresent) throw new ImportError('portfolio');
  return { pageCount, outline: job.wantsOutline ? await readOutline(document) : [] };
}

async function readDocument(
  document: PDFDocumentProxy,
  { job, listener }: Extraction
): Promise<void> {
  const accepted = await accept(document, job);
  const labels = await document.getPageLabels().catch(() => null);
  await listener.onOpen(accepted);

  const batcher = createBatcher(listener.onPages);
  const reading: Promise<PageText>[] = [];
  for (let pageNo = job.fromPage; pageNo <= accepted.pageCount; pageNo += 1) {
    const isSingle = pageNo < job.singlyBefore;
    const last = Math.min(accepted.pageCount, isSingle ? pageNo : pageNo + PAGES_AHEAD);
    for (let next = pageNo + reading.length; next <= last; next += 1) {
      const text = job.skip.includes(next)
        ? Promise.resolve(UNREAD_PAGE)
        : readPage(document, next);
      // A refusal is raised in its page's turn.
      text.catch(() => undefined);
      reading.push(text);
    }
    const text = (await reading.shift()) ?? UNREAD_PAGE;
    batcher.add({ ...text, pageNo, label: cleanTitle(labels?.[pageNo - 1] ?? '') || null });
    // A skipped page waits for a good one, so that a device that fails on every page blanks none.
    if (job.skip.includes(pageNo)) continue;
    if (isSingle || batcher.isFull()) await batcher.send();
    if (isSingle) await batcher.taken();
  }
  await batcher.send();
  await batcher.taken();
}

function failureOf(error: unknown): ImportErrorCode {
  if (error instanceof OversizeReadError) return 'beyondRepair';
  if (error instanceof WorkerDiedError) return 'crashed';
  if ((error as Error | undefined)?.name === 'PasswordException') return 'password';
  return error instanceof ImportError ? error.code : 'damaged';
}

/** Runs a job with pdf.js: in the phone's hidden WebView, in the browser's page and under Node. */
export async function extractDocument(extraction: Extraction): Promise<Outcome> {
  const { job, read, open, signal } = extraction;
  const source: ByteSource = {
    size: job.fileBytes,
    read: (begin, end) =>
      read(begin, end).catch(() => Promise.reject(new ImportError('unreadable'))),
  };
  try {
    await checkEnds(source);
    const { document, broken } = await open(source, signal);
    await Promise.race([readDocument(document, extraction), broken]);
    return null;
  } catch (error) {
    return failureOf(error);
  }
}
