import type { PDFDocumentProxy } from 'pdfjs-dist';

import { MAX_PAGE_CHARS } from '@/constants/import';
import type { PageText } from '@/schemas/page.schema';

import { ImportError } from '../logic/errors';
import { buildPageText, type TextRun } from '../logic/text/pageText';

export const UNREAD_PAGE: PageText = { text: '', hasText: false, layout: '' };

async function textOf(document: PDFDocumentProxy, pageNo: number): Promise<PageText> {
  const page = await document.getPage(pageNo);
  // `getTextContent` iterates this stream with `for await`, which many iOS versions cannot.
  const reader = (page.streamTextContent() as ReadableStream<{ items: TextRun[] }>).getReader();
  const runs: TextRun[] = [];
  let chars = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    for (const run of chunk.value.items) {
      runs.push(run);
      chars += run.str.length;
    }
    if (chars > MAX_PAGE_CHARS) throw new ImportError('tooMuchText');
  }
  return buildPageText(runs, page.getViewport({ scale: 1 }));
}

/** A page that pdf.js cannot read has no text, and does not fail the manual. */
export function readPage(document: PDFDocumentProxy, pageNo: number): Promise<PageText> {
  return textOf(document, pageNo).catch((error: unknown) => {
    if (error instanceof ImportError) throw error;
    return UNREAD_PAGE;
  });
}
