/** PDFs of each kind that import must take or refuse. */
import {
  PDFDocument,
  PDFHexString,
  PDFName,
  type PDFPage,
  type PDFRef,
  PDFString,
} from '@cantoo/pdf-lib';

export type Literal = Parameters<PDFDocument['context']['stream']>[1];

type Options = {
  /** Alters the document before it is written. */
  change?: (document: PDFDocument) => void;
  objectStreams?: boolean;
};

export const HELVETICA = { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' };

export function pageLine(pageNo: number): string {
  return `Inspect the rudder cable at station ${pageNo}`;
}

export function showText(line: string): string {
  return `BT /F1 12 Tf 72 500 Td (${line}) Tj ET`;
}

export function setContent(page: PDFPage, content: string, resources: Literal = {}): void {
  const { context } = page.doc;
  page.node.set(PDFName.of('Contents'), context.register(context.flateStream(content)));
  page.node.set(PDFName.of('Resources'), context.obj({ Font: { F1: HELVETICA }, ...resources }));
}

/** Each page holds its `pageLine`. The same arguments give the same bytes. */
export async function textPdf(pageCount: number, options: Options = {}): Promise<Buffer> {
  const document = await PDFDocument.create({ updateMetadata: false });
  for (let pageNo = 1; pageNo <= pageCount; pageNo += 1) {
    setContent(document.addPage(), showText(pageLine(pageNo)));
  }
  options.change?.(document);
  const useObjectStreams = options.objectStreams ?? false;
  return Buffer.from(await document.save({ useObjectStreams, objectsPerTick: Infinity }));
}

export function onePagePdf(content: string, resources?: Literal): Promise<Buffer> {
  return textPdf(1, { change: (document) => setContent(document.getPage(0), content, resources) });
}

/** Needs a password to open, unless `userPassword` is empty. */
export function encryptedPdf(userPassword = 'hangar'): Promise<Buffer> {
  return textPdf(3, {
    change: (document) => document.encrypt({ userPassword, ownerPassword: 'factory' }),
  });
}

export function portfolioPdf(): Promise<Buffer> {
  return textPdf(1, {
    change: ({ catalog, context }) =>
      catalog.set(PDFName.of('Collection'), context.obj({ Type: 'Collection', View: 'D' })),
  });
}

/** "燃料" in a font that is not embedded, which only a CMap can decode. */
export function japanesePdf(): Promise<Buffer> {
  return textPdf(1, {
    change: (document) => {
      const descendant = {
        Type: 'Font',
        Subtype: 'CIDFontType0',
        BaseFont: 'HeiseiMin-W3',
        CIDSystemInfo: {
          Registry: PDFString.of('Adobe'),
          Ordering: PDFString.of('Japan1'),
          Supplement: 2,
        },
        FontDescriptor: { Type: 'FontDescriptor', FontName: 'HeiseiMin-W3', Flags: 6 },
      };
      const font = {
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont: 'HeiseiMin-W3',
        Encoding: '90ms-RKSJ-H',
        DescendantFonts: [descendant],
      };
      setContent(document.getPage(0), 'BT /F1 12 Tf 72 500 Td <945297BF> Tj ET', {
        Font: { F1: font },
      });
    },
  });
}

/** A word whose glyphs are named by their codes, as /C0070 is "F". */
export function codedGlyphsPdf(word: string): Promise<Buffer> {
  const letters = [...word];
  const names = letters.map((letter) => `C${String(letter.charCodeAt(0)).padStart(4, '0')}`);
  const codes = Buffer.from(letters.map((_, index) => index + 1)).toString('hex');
  const font = {
    ...HELVETICA,
    FirstChar: 1,
    LastChar: letters.length,
    Widths: letters.map(() => 600),
    Encoding: { Differences: [1, ...names] },
  };
  return onePagePdf(`BT /F1 12 Tf 72 500 Td <${codes}> Tj ET`, { Font: { F1: font } });
}

/** Adds an uncompressed grey image for a page's `/Im Do`. */
export function addImage({ context }: PDFDocument, pixels: Uint8Array): PDFRef {
  const side = Math.floor(Math.sqrt(pixels.length));
  return context.register(
    context.stream(pixels, {
      Type: 'XObject',
      Subtype: 'Image',
      Width: side,
      Height: side,
      ColorSpace: 'DeviceGray',
      BitsPerComponent: 8,
    })
  );
}

/** Each page has its line and an image of `imageBytes`. */
export function illustratedPdf(pageCount: number, imageBytes: number): Promise<Buffer> {
  const pixels = new Uint8Array(imageBytes).fill(200);
  return textPdf(pageCount, {
    change: (document) =>
      document.getPages().forEach((page, index) =>
        setContent(page, `q 200 0 0 200 72 72 cm /Im Do Q ${showText(pageLine(index + 1))}`, {
          XObject: { Im: addImage(document, pixels) },
        })
      ),
  });
}

/** Makes a page draw forms within forms, 2^40 in all, so that pdf.js never finishes it. */
export function makeEndless(page: PDFPage): void {
  const { context } = page.doc;
  const content = '/A Do /B Do';
  let forms: Record<string, PDFRef> = {};
  for (let depth = 0; depth < 40; depth += 1) {
    const form = (): PDFRef =>
      context.register(
        context.stream(depth ? content : '', { Subtype: 'Form', Resources: { XObject: forms } })
      );
    forms = { A: form(), B: form() };
  }
  setContent(page, content, { XObject: forms });
}

export type BookmarkSpec = { title: string; entry?: Literal; items?: BookmarkSpec[] };

export function setOutline({ catalog, context }: PDFDocument, roots: BookmarkSpec[]): void {
  const link = (bookmarks: BookmarkSpec[] = []): PDFRef | undefined =>
    bookmarks.reduceRight<PDFRef | undefined>(
      (Next, { title, entry, items }) =>
        context.register(
          context.obj({ ...entry, Title: PDFHexString.fromText(title), First: link(items), Next })
        ),
      undefined
    );
  catalog.set(PDFName.of('Outlines'), context.obj({ First: link(roots) }));
}

/** A copy in which the last occurrence of `from` reads `to`, which has the same length. */
export function overwrite(pdf: Buffer, from: string, to: string): Buffer {
  const copy = Buffer.from(pdf);
  copy.write(to, pdf.lastIndexOf(from), 'latin1');
  return copy;
}

export function withBrokenXref(pdf: Buffer): Buffer {
  return overwrite(pdf, '\nxref\n', '\n????\n');
}

export function withBrokenObject(pdf: Buffer, ref: PDFRef): Buffer {
  const header = `\n${ref.objectNumber} 0 obj`;
  return overwrite(pdf, header, '\n'.padEnd(header.length, '?'));
}
