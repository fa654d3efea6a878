import type { ExtractedPage } from '@/schemas/page.schema';

import type { ExtractionListener } from '../logic/extraction';

const BATCH_PAGES = 64;
const BATCH_CHARS = 250_000;
/** Slow pages still move the progress bar, and show the app that nothing has stalled. */
const BATCH_MS = 400;

export type Batcher = {
  add(page: ExtractedPage): void;
  isFull(): boolean;
  /** Waits for the batch before, and not for this one: the app saves while extraction goes on. */
  send(): Promise<void>;
  taken(): Promise<void>;
};

export function createBatcher(onPages: ExtractionListener['onPages']): Batcher {
  const pages: ExtractedPage[] = [];
  let chars = 0;
  let sentAt = Date.now();
  let taking = Promise.resolve();
  return {
    add(page) {
      pages.push(page);
      chars += page.text.length;
    },
    isFull: () =>
      pages.length >= BATCH_PAGES || chars >= BATCH_CHARS || Date.now() - sentAt >= BATCH_MS,
    async send() {
      await taking;
      if (pages.length) taking = onPages(pages.splice(0));
      chars = 0;
      sentAt = Date.now();
    },
    taken: () => taking,
  };
}
