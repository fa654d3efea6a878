import type { PDFDocumentProxy } from 'pdfjs-dist';

import { MAX_PAGES, MEGABYTE } from '@/constants/import';
import type { ByteSource } from '@/lib/pdf/byteSource';
import { OversizeReadError, type PdfOpener, WorkerDiedError } from '@/lib/pdf/types';
import type { PageText } from '@/schemas/page.schema';

import { ImportError, type ImportErrorCode } from '../logic/errors';
import type { Accepted, ExtractionJob, ExtractionListener, Outcome } from '../logic/extraction';
import { checkHead, checkTail, HEAD_BYTES, TAIL_BYTES } from '../logic/fileChecks';
import { cleanTitle } from '../logic/titles';

import { type Batcher, createBatcher } from './batcher';
import { readOutline } from './readOutline';
import { readPage, UNREAD_PAGE } from './readPage';

/** Keeps the worker busy while ranges travel. Reading 24 ahead cost 70 MB more, and gained little. */
const PAGES_AHEAD = 8;
const PAGES_PER_COLLECTION = 16;
/** pdf.js keeps every byte that it has read, and only a new worker starts without them. */
const BYTES_PER_WORKER = 64 * MEGABYTE;

type Extraction = {
  job: ExtractionJob;
  listener: ExtractionListener;
  read: ByteSource['read'];
  open: PdfOpener;
  signal: AbortSignal;
};

type Stretch = { first: number; batcher: Batcher; isFull: () => boolean };

/**
 * The worker's messages, and the text runs in them, are freed only by a full garbage collection,
 * which the engine puts off until they fill over 100 MB. It brings one forward when a large buffer
 * is reserved, and a buffer that is never touched takes no memory.
 */
function inviteCollection(): void {
  void new Uint8Array(64 * MEGABYTE).buffer;
}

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

/** Reads from `first` until the worker is full, and gives the next page, if there is one. */
async function readStretch(
  document: PDFDocumentProxy,
  { job, listener }: Extraction,
  { first, batcher, isFull }: Stretch
): Promise<number | null> {
  if (first === job.fromPage) await listener.onOpen(await accept(document, job));
  const labels = await document.getPageLabels().catch(() => null);
  let last = document.numPages;
  const reading: Promise<PageText>[] = [];
  for (let pageNo = first; pageNo <= last; pageNo += 1) {
    const isSingle = pageNo < job.singlyBefore;
    const ahead = Math.min(last, isSingle ? pageNo : pageNo + PAGES_AHEAD);
    for (let next = pageNo + reading.length; next <= ahead; next += 1) {
      const text = job.skip.includes(next)
        ? Promise.resolve(UNREAD_PAGE)
        : readPage(document, next);
      // A refusal is raised in its page's turn.
      text.catch(() => undefined);
      reading.push(text);
    }
    const text = (await reading.shift()) ?? UNREAD_PAGE;
    batcher.add({ ...text, pageNo, label: cleanTitle(labels?.[pageNo - 1] ?? '') || null });
    if (isFull()) last = pageNo + reading.length;
    if (pageNo % PAGES_PER_COLLECTION === 0) inviteCollection();
    // A skipped page waits for a good one, so that a device that fails on every page blanks none.
    if (job.skip.includes(pageNo)) continue;
    if (isSingle || batcher.isFull()) await batcher.send();
    if (isSingle) await batcher.taken();
  }
  return last < document.numPages ? last + 1 : null;
}

function failureOf(error: unknown): ImportErrorCode {
  if (error instanceof OversizeReadError) return 'beyondRepair';
  if (error instanceof WorkerDiedError) return 'crashed';
  if ((error as Error | undefined)?.name === 'PasswordException') return 'password';
  return error instanceof ImportError ? error.code : 'damaged';
}

/** Runs a job with pdf.js: in the phone's hidden WebView, in the browser's page and under Node. */
export async function extractDocument(extraction: Extraction): Promise<Outcome> {
  const { job, listener, read, open, signal } = extraction;
  let bytesHeld = 0;
  const isFull = (): boolean => bytesHeld > BYTES_PER_WORKER;
  const source: ByteSource = {
    size: job.fileBytes,
    read: (begin, end) => {
      bytesHeld += end - begin;
      return read(begin, end).catch(() => Promise.reject(new ImportError('unreadable')));
    },
  };
  const batcher = createBatcher(listener.onPages);
  let worker = new AbortController();
  signal.addEventListener('abort', () => worker.abort());
  try {
    await checkEnds(source);
    for (let first: number | null = job.fromPage; first !== null;) {
      if (signal.aborted) return 'interrupted';
      worker = new AbortController();
      const { document, broken } = await open(source, worker.signal);
      bytesHeld = 0;
      const stretch: Stretch = { first, batcher, isFull };
      first = await Promise.race([readStretch(document, extraction, stretch), broken]);
      worker.abort();
    }
    await batcher.send();
    await batcher.taken();
    return null;
  } catch (error) {
    return failureOf(error);
  }
}
