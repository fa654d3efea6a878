import type { PDFDocumentProxy } from 'pdfjs-dist';

import type { OutlineEntry } from '@/schemas/section.schema';

import { type Bookmark, flattenBookmarks, outlineEntries } from '../logic/outline';

type PageRef = Parameters<PDFDocumentProxy['getPageIndex']>[0];

async function pageOf(document: PDFDocumentProxy, dest: Bookmark['dest']): Promise<number | null> {
  const explicit: unknown[] | null =
    typeof dest === 'string' ? await document.getDestination(dest) : dest;
  const target = explicit?.[0];
  const index =
    typeof target === 'number' ? target : await document.getPageIndex(target as PageRef);
  return index >= 0 && index < document.numPages ? index + 1 : null;
}

export async function readOutline(document: PDFDocumentProxy): Promise<OutlineEntry[]> {
  const roots: Bookmark[] | null = await document.getOutline().catch(() => null);
  const placed = flattenBookmarks(roots ?? []).map(async ({ title, depth, dest }) => ({
    title,
    depth,
    pageNo: await pageOf(document, dest).catch(() => null),
  }));
  return outlineEntries(await Promise.all(placed));
}
