import { toByteArray } from 'base64-js';

import { KILOBYTE, MAX_REPAIR_BYTES, MEGABYTE } from '@/constants/import';
import { getDocument, PDFDataRangeTransport, PDFWorker } from '@/generated/pdfjs/api';
import { cMaps } from '@/generated/pdfjs/cMaps';
import { workerScript } from '@/generated/pdfjs/workerScript';

import type { ByteSource } from './byteSource';
import { type OpenPdf, OversizeReadError, type StartWorker, WorkerDiedError } from './types';

type Options = {
  startWorker: StartWorker;
  signal: AbortSignal;
  /** Fonts and image decoders. Without them the document gives text only, and reads no image. */
  drawingFiles?: Record<string, string>;
};

/** A small file is mostly text, best read in few trips; in a large one, text lies between images. */
function rangeBytes(fileBytes: number): number {
  if (fileBytes <= 16 * MEGABYTE) return 256 * KILOBYTE;
  return fileBytes <= 64 * MEGABYTE ? 32 * KILOBYTE : 8 * KILOBYTE;
}

function rangeTransport(
  source: ByteSource,
  maxPendingBytes: number,
  fail: (reason: unknown) => void
): PDFDataRangeTransport {
  const transport = new PDFDataRangeTransport(source.size, null);
  let pendingBytes = 0;
  transport.requestDataRange = (begin, end) => {
    // Opening a long manual asks for one range a page, all at once, and that is no repair.
    const bulk = end - begin - rangeBytes(source.size);
    pendingBytes += bulk;
    if (pendingBytes > maxPendingBytes) return fail(new OversizeReadError());
    source
      .read(begin, end)
      .then((bytes) => {
        pendingBytes -= bulk;
        transport.onDataRange(begin, bytes);
      })
      .catch(fail);
  };
  return transport;
}

/**
 * Opens a document in a worker of its own, until the signal aborts. This module holds all of
 * pdf.js, so the browser reaches it through `browserPdf`, and the phone only inside its WebView.
 */
export async function openPdf(
  source: ByteSource,
  { startWorker, signal, drawingFiles }: Options
): Promise<OpenPdf> {
  if (signal.aborted) throw new Error('Closed');
  let fail: (reason: unknown) => void = () => undefined;
  const broken = new Promise<never>((_resolve, reject) => (fail = reject));
  const draws = drawingFiles !== undefined;
  const port = startWorker(`globalThis.skipImages = ${!draws};${workerScript}`, () =>
    fail(new WorkerDiedError())
  );

  const task = getDocument({
    worker: PDFWorker.create({ port: port as Worker, verbosity: 0 }),
    verbosity: 0,
    range: rangeTransport(source, draws ? Infinity : MAX_REPAIR_BYTES, fail),
    rangeChunkSize: rangeBytes(source.size),
    disableAutoFetch: true,
    disableStream: true,
    isEvalSupported: false,
    useWorkerFetch: false,
    // Text needs no glyph shapes, and drawing takes the bundled ones on every machine.
    useSystemFonts: !draws,
    // Its default asks `navigator`, which Node lacks.
    isImageDecoderSupported: false,
    BinaryDataFactory: class {
      fetch({ filename }: { filename: string }): Promise<Uint8Array> {
        const file = cMaps[filename] ?? drawingFiles?.[filename];
        return file ? Promise.resolve(toByteArray(file)) : Promise.reject(new Error(filename));
      }
    },
  });

  signal.addEventListener('abort', () => {
    fail(new Error('Closed'));
    // A document that drew has put fonts into the page, which only an orderly end removes.
    if (draws) void task.destroy().finally(() => port.terminate());
    else port.terminate();
  });
  return { document: await Promise.race([task.promise, broken]), broken };
}
