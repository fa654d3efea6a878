import { type PDFDocument, PDFHexString, PDFName, type PDFRef } from '@cantoo/pdf-lib';

export type Bookmark = { title: string; pageNo: number; children?: Bookmark[] };

function link(
  pdf: PDFDocument,
  parent: PDFRef,
  bookmarks: Bookmark[]
): Record<string, PDFRef | undefined> {
  const entries = bookmarks.map((bookmark) => ({ ...bookmark, ref: pdf.context.nextRef() }));
  entries.forEach(({ title, pageNo, children = [], ref }, index) => {
    const entry = pdf.context.obj({
      Title: PDFHexString.fromText(title),
      Dest: [pdf.getPage(pageNo - 1).ref, 'Fit'],
      Parent: parent,
      Prev: entries[index - 1]?.ref,
      Next: entries[index + 1]?.ref,
      ...link(pdf, ref, children),
    });
    pdf.context.assign(ref, entry);
  });
  return { First: entries[0]?.ref, Last: entries.at(-1)?.ref };
}

/** pdf-lib has no outline API, so this writes the linked entries itself. */
export function addOutline(pdf: PDFDocument, bookmarks: Bookmark[]): void {
  const root = pdf.context.nextRef();
  pdf.context.assign(root, pdf.context.obj({ Type: 'Outlines', ...link(pdf, root, bookmarks) }));
  pdf.catalog.set(PDFName.of('Outlines'), root);
}
