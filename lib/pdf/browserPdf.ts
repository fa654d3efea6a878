/** The browser's way into pdf.js. Import it only from `.web` files, to keep pdf.js off Hermes. */
import type { PdfOpener } from './types';

// A chunk of its own, fetched now: launch does not wait for it, and nothing needs the network later.
const engine = import('./browserEngine');

export const openForText: PdfOpener = async (source, signal) =>
  (await engine).openForText(source, signal);

/** For the page view: `openForDrawing(blobSource(await manualBlob(fileName)), signal)`. */
export const openForDrawing: PdfOpener = async (source, signal) =>
  (await engine).openForDrawing(source, signal);
