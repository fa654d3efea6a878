import { Semaphore } from 'async-mutex';
import { toByteArray } from 'base64-js';

import { KILOBYTE } from '@/constants/import';
import type { PdfOpener } from '@/lib/pdf/types';

import type { ExtractionJob, ExtractionListener, Outcome } from '../logic/extraction';

import { extractDocument } from './extractDocument';

/** The most of a file that the app's JavaScript holds for one read. */
const PIECE_BYTES = 512 * KILOBYTE;
/** pdf.js can ask for thousands at once, and Expo shows each answer to every waiting call. */
const READS_AT_ONCE = 16;

/** What the app gives its WebView. The bridge carries JSON, and only top-level functions. */
export type Bridge = ExtractionListener & {
  job: ExtractionJob;
  readBase64: (begin: number, end: number) => Promise<string>;
  onEnd: (outcome: Outcome) => Promise<void>;
};

/** The WebView's side of a run. */
export async function extractOverBridge(
  { job, readBase64, onOpen, onPages, onEnd }: Bridge,
  open: PdfOpener,
  signal: AbortSignal
): Promise<void> {
  const reads = new Semaphore(READS_AT_ONCE);
  const read = async (begin: number, end: number): Promise<Uint8Array> => {
    const bytes = new Uint8Array(end - begin);
    for (let at = begin; at < end; at += PIECE_BYTES) {
      const piece = await reads.runExclusive(() => readBase64(at, Math.min(end, at + PIECE_BYTES)));
      bytes.set(toByteArray(piece), at - begin);
    }
    return bytes;
  };
  const outcome = await extractDocument({ job, listener: { onOpen, onPages }, read, open, signal });
  if (!signal.aborted) await onEnd(outcome);
}
