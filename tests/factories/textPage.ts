import { buildPageText, type PageFrame, type TextRun } from '@/modules/import/logic/text/pageText';
import type { ExtractedPage } from '@/schemas/page.schema';

const HEIGHT = 800;
export const UPRIGHT: PageFrame = {
  transform: [1, 0, 0, -1, 0, HEIGHT],
  width: 600,
  height: HEIGHT,
};

const SIZE = 10;
const LEADING = 12;
const MARGIN = 40;
const FIRST_COLUMN = 40;

/** A run as pdf.js reports it, `y` points down from the top, in a font half an em wide. */
export function textRun(
  str: string,
  x: number,
  y: number,
  size = SIZE,
  fontName = 'body'
): TextRun {
  const transform = [size, 0, 0, size, x, HEIGHT - y];
  return {
    str,
    transform,
    width: (str.length * size) / 2,
    height: size,
    fontName,
    hasEOL: false,
    dir: 'ltr',
  };
}

function lineRuns(line: string, y: number): TextRun[] {
  const [, indent = '', mark, content = ''] = /^( *)(#+ |[\^_] )?(.*)$/.exec(line) ?? [];
  const baseline = mark === '^ ' ? 30 : mark === '_ ' ? HEIGHT - 30 : y;
  let x = MARGIN + indent.length * (SIZE / 2);
  return content.split('|').map((cell, column) => {
    const run = textRun(
      cell,
      x,
      baseline,
      mark === '# ' ? 13 : SIZE,
      mark?.startsWith('#') ? 'bold' : 'body'
    );
    x += Math.max(run.width + 2 * SIZE, column ? 0 : FIRST_COLUMN);
    return run;
  });
}

/**
 * Sets pages from a sketch: "---" parts pages, "# " and "## " are headings, "^ " and "_ " the running
 * header and footer, "|" parts cells, and leading spaces indent.
 */
export function textPages(sketch: string): ExtractedPage[] {
  return sketch.split(/^---$/m).map((page, index) => {
    const runs = page.split('\n').flatMap((line, at) => lineRuns(line, 80 + at * LEADING));
    return { pageNo: index + 1, label: null, ...buildPageText(runs, UPRIGHT) };
  });
}
