import { MEGABYTE } from '@/constants/import';
import { drawingFiles } from '@/generated/pdfjs/drawingFiles';
import { startNodeWorker } from '@/lib/pdf/nodeWorker';
import { openPdf } from '@/lib/pdf/openPdf';
import { patchWorker } from '@/scripts/pdfjs/patch';
import { illustratedPdf, pageLine } from '@/tests/factories/pdf';

import { readPage } from '../extractor/readPage';

const IMAGE_BYTES = 20 * MEGABYTE;

async function bytesReadForText(files?: Record<string, string>): Promise<number> {
  const pdf = await illustratedPdf(1, IMAGE_BYTES);
  const run = new AbortController();
  let bytesRead = 0;
  const read = (begin: number, end: number): Promise<Uint8Array> => {
    bytesRead += end - begin;
    return Promise.resolve(Uint8Array.from(pdf.subarray(begin, end)));
  };
  const { document } = await openPdf(
    { size: pdf.length, read },
    { startWorker: startNodeWorker, signal: run.signal, drawingFiles: files }
  );
  const { text } = await readPage(document, 1);
  run.abort();
  expect(text).toBe(pageLine(1));
  return bytesRead;
}

jest.setTimeout(60_000);

it('reads no image for text', async () => {
  expect(await bytesReadForText()).toBeLessThan(IMAGE_BYTES / 100);
});

it('leaves images to a document that draws', async () => {
  expect(await bytesReadForText(drawingFiles)).toBeGreaterThan(IMAGE_BYTES);
});

it('refuses a pdf.js in which a patched line has changed', () => {
  expect(() => patchWorker('class Parser {}')).toThrow('no longer has');
});
