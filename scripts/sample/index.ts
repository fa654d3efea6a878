import { grayscale, PDFDocument, type PDFFont, type PDFPage, StandardFonts } from '@cantoo/pdf-lib';

import { AIRCRAFT, CHAPTERS, type Line, notesFor, PAGE_COUNT } from './content';
import { addOutline, type Bookmark } from './outline';

type Fonts = { regular: PDFFont; bold: PDFFont };

const A5: [number, number] = [420, 595];
const LEFT = 36;
const RIGHT = A5[0] - LEFT;
const SECOND_COLUMN = 262;
const WARNING = 'FICTIONAL AIRCRAFT - NOT FOR FLIGHT';

function rule(page: PDFPage, y: number, shade: number): void {
  page.drawLine({
    start: { x: LEFT, y },
    end: { x: RIGHT, y },
    thickness: 0.5,
    color: grayscale(shade),
  });
}

function drawBody(page: PDFPage, { regular, bold }: Fonts, heading: string, lines: Line[]): void {
  page.drawText(heading, { x: LEFT, y: 512, size: 14, font: bold });
  lines.forEach((line, index) => {
    const y = 480 - index * 26;
    const isRow = Array.isArray(line);
    [line].flat().forEach((cell, column) => {
      page.drawText(cell, {
        x: column ? SECOND_COLUMN : LEFT,
        y,
        size: isRow ? 9.5 : 9,
        font: regular,
      });
    });
    if (isRow) rule(page, y - 9, 0.8);
  });
}

function drawFrame(page: PDFPage, font: PDFFont, chapter: string, printed: string): void {
  const small = { size: 8, font };
  const write = (left: string, right: string, y: number): void => {
    page.drawText(left, { ...small, x: LEFT, y });
    page.drawText(right, { ...small, x: RIGHT - font.widthOfTextAtSize(right, small.size), y });
  };
  write(`${AIRCRAFT} Flight Manual`, chapter, 560);
  rule(page, 552, 0);
  rule(page, 42, 0);
  write(WARNING, `Page ${printed}`, 28);
}

/** A 120-page flight manual for an aircraft that does not exist. */
export async function buildSampleManual(): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const fonts = {
    regular: await pdf.embedFont(StandardFonts.Helvetica),
    bold: await pdf.embedFont(StandardFonts.HelveticaBold),
  };
  const cover = pdf.addPage(A5);
  cover.drawText(AIRCRAFT, { x: LEFT, y: 380, size: 44, font: fonts.bold });
  cover.drawText('Flight Manual', { x: LEFT, y: 340, size: 24, font: fonts.regular });
  cover.drawText(WARNING, { x: LEFT, y: 290, size: 12, font: fonts.bold });
  const contents = CHAPTERS.map(({ title }, index) => [title, `${index + 1}-1`]);
  drawBody(pdf.addPage(A5), fonts, 'Table of contents', contents);

  const bookmarks = CHAPTERS.map(({ title, firstPage, topics }, index): Bookmark => {
    const chapter = `Section ${index + 1} ${title}`;
    const headings = topics.map((topic, place) => `${index + 1}.${place + 1} ${topic.title}`);
    const end = CHAPTERS[index + 1]?.firstPage ?? PAGE_COUNT + 1;
    for (let place = 0; firstPage + place < end; place += 1) {
      const page = pdf.addPage(A5);
      drawBody(
        page,
        fonts,
        headings[place] ?? 'Notes',
        topics[place]?.lines ?? notesFor(firstPage + place)
      );
      drawFrame(page, fonts.regular, chapter, `${index + 1}-${place + 1}`);
    }
    const children = headings.map((heading, place) => ({
      title: heading,
      pageNo: firstPage + place,
    }));
    return { title: chapter, pageNo: firstPage, children };
  });
  addOutline(pdf, bookmarks);
  return pdf.save();
}
