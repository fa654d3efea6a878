import { degrees, PDFName, type PDFRef, PDFString } from '@cantoo/pdf-lib';

import {
  MAX_FILE_BYTES,
  MAX_OUTLINE_DEPTH,
  MAX_PAGE_CHARS,
  MAX_PAGES,
  MAX_REPAIR_BYTES,
  MEGABYTE,
} from '@/constants/import';
import { listSections } from '@/modules/sections/data/sections';
import * as pdf from '@/tests/factories/pdf';

import { importManual } from '../data/importManual';
import type { ImportErrorCode } from '../logic/errors';

import * as test from './workspace';

jest.setTimeout(60_000);

const THREE_PAGES = [1, 2, 3].map(pdf.pageLine);

async function textsOf(bytes: Uint8Array): Promise<string[]> {
  const edges = await test.freshEdges();
  expect(await test.importBytes(edges, bytes)).toBeNull();
  return test.pageTexts(edges.database);
}

const joined = (...parts: (Uint8Array | string)[]): Buffer =>
  Buffer.concat(parts.map((part) => Buffer.from(part)));

describe('ordinary files', () => {
  it.each<[string, () => Promise<Buffer>]>([
    ['object streams', () => pdf.textPdf(3, { objectStreams: true })],
    ['an owner password only', () => pdf.encryptedPdf('')],
    ['bytes before the header', async () => joined('x'.repeat(900), await pdf.textPdf(3))],
    ['padding after the end', async () => joined(await pdf.textPdf(3), new Uint8Array(9000))],
    ['no end marker', async () => pdf.overwrite(await pdf.textPdf(3), '%%EOF', '     ')],
    ['a broken xref', async () => pdf.withBrokenXref(await pdf.textPdf(3))],
    [
      'a rotated page',
      () => pdf.textPdf(3, { change: (document) => document.getPage(1).setRotation(degrees(90)) }),
    ],
  ])('imports one with %s', async (_kind, make) => {
    expect(await textsOf(await make())).toEqual(THREE_PAGES);
  });

  it('decodes Japanese through the bundled CMaps', async () => {
    expect(await textsOf(await pdf.japanesePdf())).toEqual(['燃料']);
  });

  it('reads glyphs named like /C0070', async () => {
    expect(await textsOf(await pdf.codedGlyphsPdf('FLAPS'))).toEqual(['FLAPS']);
  });

  it('reads every page of a file whose text takes more than one worker', async () => {
    const pageNos = Array.from({ length: 90 }, (_, index) => index + 1);
    const bytes = await pdf.textPdf(pageNos.length, {
      change: (document) =>
        document.getPages().forEach(({ node }, index) => {
          const content = Buffer.alloc(MEGABYTE, ' ');
          content.write(pdf.showText(pdf.pageLine(index + 1)));
          const stream = document.context.register(document.context.stream(content));
          node.set(PDFName.of('Contents'), stream);
        }),
    });
    expect(await textsOf(bytes)).toEqual(pageNos.map(pdf.pageLine));
  });

  it('lists the manual under its file name and counts pages without text', async () => {
    const edges = await test.freshEdges();
    const bytes = await pdf.textPdf(2, { change: (document) => void document.addPage() });
    await test.importBytes(edges, bytes);
    expect(await test.onlyManual(edges.database)).toMatchObject({
      title: 'Trainer POH',
      status: 'ready',
      fileBytes: bytes.length,
      pageCount: 3,
      blankPages: 1,
    });
  });

  it.each([
    ['page object', 0],
    ['content', 0],
    ['font', 0],
    ['font, in a file too large to repair', MAX_REPAIR_BYTES + MEGABYTE],
  ])('loses only the page with a broken %s', async (part, ballast) => {
    let broken!: PDFRef;
    const bytes = await pdf.textPdf(3, {
      change: (document) => {
        const page = document.getPage(1);
        const font = document.context.register(document.context.obj(pdf.HELVETICA));
        pdf.setContent(page, '', { Font: { F1: font } });
        const content = page.node.get(PDFName.of('Contents')) as PDFRef;
        broken = { 'page object': page.ref, content }[part] ?? font;
        pdf.addImage(document, new Uint8Array(ballast));
      },
    });
    expect(await textsOf(pdf.withBrokenObject(bytes, broken))).toEqual([
      pdf.pageLine(1),
      '',
      pdf.pageLine(3),
    ]);
  });

  it('takes every kind of bookmark, and drops only those that lead nowhere', async () => {
    const bytes = await pdf.textPdf(4, {
      change: (document) => {
        const { catalog, context } = document;
        const to = (pageNo: number): (PDFRef | string)[] => [
          document.getPage(pageNo - 1).ref,
          'Fit',
        ];
        const nested = (depth: number): pdf.BookmarkSpec[] =>
          depth > 4
            ? []
            : [{ title: `L${depth}`, entry: { Dest: to(4) }, items: nested(depth + 1) }];
        catalog.set(PDFName.of('Dests'), context.obj({ fuel: to(2) }));
        pdf.setOutline(document, [
          { title: 'Explicit\u0000\r\n', entry: { Dest: to(1) } },
          { title: 'Named', entry: { Dest: 'fuel' } },
          { title: 'Action', entry: { A: { S: 'GoTo', D: PDFString.of('fuel') } } },
          { title: 'Index', entry: { Dest: [2, 'Fit'] } },
          { title: 'Past the end', entry: { Dest: [9, 'Fit'] } },
          { title: 'Unknown name', entry: { Dest: 'oil' } },
          { title: 'Not a page', entry: { Dest: [context.nextRef(), 'Fit'] } },
          { title: 'Link', entry: { A: { S: 'URI', URI: PDFString.of('https://example.com') } } },
          { title: 'Heading', items: nested(1) },
        ]);
      },
    });
    const edges = await test.freshEdges();
    await test.importBytes(edges, bytes);
    const sections = await listSections(edges.database, test.ID);
    expect(sections.map(({ title, pageNo, level }) => [title, pageNo, level])).toEqual([
      ['Explicit', 1, 0],
      ['Named', 2, 0],
      ['Action', 2, 0],
      ['Index', 3, 0],
      ['Heading', 4, 0],
      ['L1', 4, 1],
      ['L2', 4, 2],
      ['L3', 4, 3],
      ['L4', 4, 3],
    ]);
  });
});

describe('bad files', () => {
  const deepOutline = (depth: number): pdf.BookmarkSpec[] =>
    depth ? [{ title: 'Deeper', items: deepOutline(depth - 1) }] : [];

  it.each<[ImportErrorCode, string, () => Buffer | Promise<Buffer>]>([
    ['empty', 'no bytes', () => joined('')],
    ['notPdf', 'a web page', () => joined('<html>Sign in to download</html>')],
    ['notPdf', 'a late header', async () => joined('x'.repeat(1024), await pdf.textPdf(1))],
    ['incomplete', 'half a download', async () => (await pdf.textPdf(20)).subarray(0, 3000)],
    [
      'incomplete',
      'a download cut within a later revision',
      async () => joined(await pdf.textPdf(2), '\n4 0 obj\n<< /Length 90 >>\nstream\nBT'),
    ],
    [
      'incomplete',
      'a download cut within its trailer',
      () => pdf.encryptedPdf('').then((bytes) => bytes.subarray(0, bytes.lastIndexOf('/Encrypt'))),
    ],
    ['damaged', 'nothing between the ends', () => joined('%PDF-1.7\nnoise\nstartxref\n9\n%%EOF')],
    [
      'damaged',
      'a lost branch of the page tree',
      () =>
        pdf.textPdf(2, {
          change: ({ catalog, context }) => {
            catalog.Pages().Kids().insert(1, context.nextRef());
            catalog.Pages().set(PDFName.of('Count'), context.obj(12));
          },
        }),
    ],
    ['password', 'a user password', () => pdf.encryptedPdf()],
    ['portfolio', 'a portfolio', pdf.portfolioPdf],
    ['tooManyPages', 'one page too many', () => pdf.textPdf(MAX_PAGES + 1)],
    [
      'outlineTooLarge',
      'bookmarks nested too deep',
      () =>
        pdf.textPdf(1, {
          change: (document) => pdf.setOutline(document, deepOutline(MAX_OUTLINE_DEPTH + 1)),
        }),
    ],
    [
      'beyondRepair',
      'a broken xref in a large file',
      async () => pdf.withBrokenXref(await pdf.illustratedPdf(1, MAX_REPAIR_BYTES + MEGABYTE)),
    ],
  ])('answers %s to %s, and leaves nothing', async (code, _kind, make) => {
    const edges = await test.freshEdges();
    expect(await test.importBytes(edges, await make())).toBe(code);
    await test.expectNothingLeft(edges);
  });

  it.each<[ImportErrorCode, number, number]>([
    ['tooLarge', MAX_FILE_BYTES + 1, Infinity],
    ['noSpace', MAX_FILE_BYTES, MAX_FILE_BYTES],
  ])('answers %s before copying', async (code, size, free) => {
    const edges = await test.freshEdges();
    edges.files.freeBytes = () => Promise.resolve(free);
    const picked = { name: 'Scan.pdf', size, saveAs: jest.fn(), release: jest.fn() };
    expect(await importManual(edges, test.ID, picked, test.UNWATCHED)).toBe(code);
    expect(picked.saveAs).not.toHaveBeenCalled();
    expect(picked.release).toHaveBeenCalled();
  });

  it('fails a manual with too much text on a page, which can still be read', async () => {
    const edges = await test.freshEdges();
    const line = `BT /F1 0.5 Tf 9 500 Td (${'word'.repeat(250)}) Tj ET\n`;
    const bytes = await pdf.onePagePdf(line.repeat(MAX_PAGE_CHARS / 1000 + 1));
    expect(await test.importBytes(edges, bytes)).toBe('tooMuchText');
    expect(await test.onlyManual(edges.database)).toMatchObject({ errorCode: 'tooMuchText' });
    expect(await edges.files.list()).toHaveLength(1);
  });
});
