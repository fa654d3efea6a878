import { blobSource } from '@/lib/pdf/byteSource';
import type { PdfOpener } from '@/lib/pdf/types';

import type { Extractor } from '../logic/extraction';

import { extractDocument } from './extractDocument';

/** The extractor where pdf.js runs beside the app and needs no bridge: the browser and Node. */
export function blobExtractor(
  blobOf: (fileName: string) => Promise<Blob>,
  open: PdfOpener
): Extractor {
  return async (job, listener, signal) => {
    const { read } = blobSource(await blobOf(job.fileName));
    return extractDocument({
      job,
      listener,
      open,
      signal,
      read: (begin, end) => read(begin, end).finally(listener.onRead),
    });
  };
}
