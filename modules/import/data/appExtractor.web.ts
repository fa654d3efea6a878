import { manualBlob } from '@/lib/files/manualFiles.web';
import { afterViewOpens, openForText } from '@/lib/pdf/browserPdf';

import { blobExtractor } from '../extractor/blobExtractor';
import type { Extractor } from '../logic/extraction';

const extract = blobExtractor(manualBlob, openForText);

/** Indexing shares its thread with the page view, so it gives way while "Read now" opens. */
export const appExtractor: Extractor = (job, listener, signal) =>
  extract(
    job,
    { ...listener, onPages: (pages) => afterViewOpens().then(() => listener.onPages(pages)) },
    signal
  );
