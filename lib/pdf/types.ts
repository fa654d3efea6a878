import type { PDFDocumentProxy } from 'pdfjs-dist';

import type { ByteSource } from './byteSource';

export type OpenPdf = {
  document: PDFDocumentProxy;
  /**
   * Rejects when a read fails, the worker dies or the signal aborts, and never resolves. pdf.js
   * leaves its calls waiting in those cases, so race them against this.
   */
  broken: Promise<never>;
};

/** Aborting the signal closes the document and frees its worker, whatever it is doing. */
export type PdfOpener = (source: ByteSource, signal: AbortSignal) => Promise<OpenPdf>;

export type PdfWorker = Pick<Worker, 'postMessage' | 'addEventListener' | 'terminate'>;

/** Runs a classic script on another thread. */
export type StartWorker = (script: string, onDeath: () => void) => PdfWorker;

/** pdf.js wanted more of the file at once than memory allows, as it does to repair one. */
export class OversizeReadError extends Error {}

export class WorkerDiedError extends Error {}
