import type { ExtractedPage } from '@/schemas/page.schema';
import type { OutlineEntry } from '@/schemas/section.schema';

import type { ImportErrorCode } from './errors';

/** One run of the extractor. It crosses the WebView's bridge, so it is plain JSON. */
export type ExtractionJob = {
  fileName: string;
  fileBytes: number;
  fromPage: number;
  wantsOutline: boolean;
  /** Pages before this one are read and handed over one at a time, to find which one does harm. */
  singlyBefore: number;
  /** Pages that stop the extractor. They are handed over as having no text. */
  skip: number[];
};

export type Accepted = { pageCount: number; outline: OutlineEntry[] };

export type ExtractionListener = {
  onOpen: (accepted: Accepted) => Promise<void>;
  /** Batches come in page order, each once the one before has been taken. */
  onPages: (pages: ExtractedPage[]) => Promise<void>;
};

/** Null when every page was handed over. */
export type Outcome = ImportErrorCode | null;

/** Runs a job somewhere off the app's thread, and frees that place when the signal aborts. */
export type Extractor = (
  job: ExtractionJob,
  listener: ExtractionListener & { onRead: () => void },
  signal: AbortSignal
) => Promise<Outcome>;
