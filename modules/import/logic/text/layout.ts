import type { PageText } from '@/schemas/page.schema';

/** Where one line of a page's text stands, in points. A table row is one line, however it wraps. */
export type LineBox = {
  left: number;
  right: number;
  /** Its first and last baselines. */
  top: number;
  bottom: number;
  size: number;
  /** 0 is the font of most of the page. */
  font: number;
};

/** `start` is the line's offset in the page's text. */
export type Line = LineBox & { text: string; start: number };

export type PageLines = { header: Line[]; body: Line[]; footer: Line[] };

const FIELDS = 6;

export function writeLayout(boxes: LineBox[], headerLines: number, footerLines: number): string {
  const numbers = boxes.flatMap((box) => [
    box.left,
    box.right,
    box.top,
    box.bottom,
    box.size * 10,
    box.font,
  ]);
  return JSON.stringify([headerLines, footerLines, ...numbers.map(Math.round)]);
}

export function readLines({ text, layout }: Pick<PageText, 'text' | 'layout'>): PageLines {
  const [headerLines = 0, footerLines = 0, ...numbers] = JSON.parse(layout || '[]') as number[];
  let next = 0;
  const lines = (text ? text.split('\n') : []).map((line, index): Line => {
    const [left = 0, right = 0, top = 0, bottom = 0, size = 100, font = 0] = numbers.slice(
      index * FIELDS,
      (index + 1) * FIELDS
    );
    const start = next;
    next += line.length + 1;
    return { text: line, start, left, right, top, bottom, size: size / 10, font };
  });
  const bodyEnd = lines.length - footerLines;
  return {
    header: lines.slice(0, headerLines),
    body: lines.slice(headerLines, bodyEnd),
    footer: lines.slice(bodyEnd),
  };
}
