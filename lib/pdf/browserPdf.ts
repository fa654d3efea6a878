/** The browser's way into pdf.js. Import it only from `.web` files, to keep pdf.js off Hermes. */
import type { PdfOpener } from './types';

// A chunk of its own, fetched now: launch does not wait for it, and nothing needs the network later.
const engine = import('./browserEngine');

export const openForText: PdfOpener = async (source, signal) =>
  (await engine).openForText(source, signal);

let opening: Promise<unknown> = Promise.resolve();

/** For the page view. */
export const openForDrawing: PdfOpener = (source, signal) => {
  const pdf = engine.then((loaded) => loaded.openForDrawing(source, signal));
  opening = Promise.allSettled([pdf]);
  return pdf;
};

/** Settles once no page view is waiting for its document. */
export function afterViewOpens(): Promise<unknown> {
  return opening;
}
