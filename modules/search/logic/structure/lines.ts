import type { Line } from '@/modules/import/logic/text/layout';

import type { Concept } from '../concepts';

import { isValueWord } from './values';

/** A line with its words and values, and the part that it seems to play. */
export type ReadLine = Line & {
  end: number;
  words: Concept[];
  hasValue: boolean;
  /** Whether tabs, a leader or a colon part it into a name and something said of it. */
  hasCells: boolean;
  isProse: boolean;
  /** In another font than the page's text, or a larger size. */
  isSetOff: boolean;
  /** "1.", "a)" or a bullet. */
  isItem: boolean;
  /** How many parts its section number has: 3 for "4.4.2", 0 for none. */
  depth: number;
};

const SECTION_NUMBER =
  /^(\d{1,2}[A-Z]?(?:[.-](?:\d{1,2}|[A-Z]\b)){1,4})\.?\s+(?=[A-Z][A-Za-z]|["“])/;
const ITEM_MARK = /^(?:\(?(?:\d{1,2}|[A-Za-z]|[ivx]{1,4})[.)]|[•▪■●◦*–-])\s+/;
const CELL_BREAK = /\t|\.{4}|\s:\s|:\s+[-+−–]?\s?\d|[a-z)] [-–]{1,2} \d/;
const MIN_PROSE_WORDS = 7;
const LOWER_CASE_RUN = /(?: [a-z,-]+){6}/;
const GRAMMAR = /\b(?:the|is|are|be|should|must|will|may|can|if|when|that|this|it)\b/i;

function withoutMark(text: string): string {
  return text.replace(SECTION_NUMBER, '').replace(ITEM_MARK, '');
}

function readLine(line: Line, words: Concept[], largeSize: number): ReadLine {
  const content = withoutMark(line.text);
  const contentStart = line.start + line.text.length - content.length;
  const own = words.filter(({ start }) => start >= contentStart);
  const number = SECTION_NUMBER.exec(line.text)?.[1];
  const hasUnit = words[0]?.start === line.start && isValueWord(words[0].name);
  const [firstCell = ''] = content.split(CELL_BREAK);
  const isTabular = /\.{4}|\t[-+−–: ]*\d/.test(content);
  const length = firstCell.split(' ').length;
  const isProse =
    !isTabular &&
    length >= MIN_PROSE_WORDS &&
    (GRAMMAR.test(firstCell) || LOWER_CASE_RUN.test(firstCell));
  // Spelt out, since spreading `line` here would be the costliest step of indexing.
  return {
    text: line.text,
    start: line.start,
    left: line.left,
    right: line.right,
    top: line.top,
    bottom: line.bottom,
    size: line.size,
    font: line.font,
    end: line.start + line.text.length,
    words: hasUnit ? words : own,
    hasValue: hasUnit || own.some(({ name }) => isValueWord(name)),
    hasCells: !isProse && CELL_BREAK.test(content),
    isProse,
    isSetOff: line.font > 0 || line.size > largeSize,
    isItem: ITEM_MARK.test(line.text) && !hasUnit,
    depth: number && !hasUnit ? number.split(/[.-]/).length : 0,
  };
}

const LARGE_TYPE = 1.15;

/** The size above which type stands out from most of a page's lines. */
export function largeTypeFrom(lines: Line[]): number {
  return (lines.map(({ size }) => size).sort((a, b) => a - b)[lines.length >> 1] ?? 0) * LARGE_TYPE;
}

/** Shares a page's words out among its lines. Both are in the order of the text. */
export function readBody(lines: Line[], words: Concept[]): ReadLine[] {
  const largeSize = largeTypeFrom(lines);
  let next = 0;
  return lines.map((line) => {
    while ((words[next]?.start ?? Infinity) < line.start) next += 1;
    const first = next;
    while ((words[next]?.start ?? Infinity) < line.start + line.text.length) next += 1;
    return readLine(line, words.slice(first, next), largeSize);
  });
}

const TIGHT_LEADING = 1.7;

/** Whether `below` is set directly under `above`, with no space of a paragraph between. */
export function follows(above: Line, below: Line): boolean {
  const gap = below.top - above.bottom;
  return gap >= 0 && gap <= Math.max(above.size, below.size) * TIGHT_LEADING;
}

/** How far `line` is indented from `from`, in ems. */
export const indent = (from: Pick<Line, 'left' | 'size'>, line: Line): number =>
  (line.left - from.left) / from.size;
