import { isLevel, VALUE } from './columns';
import type { Piece } from './pieces';

const MIN_VALUES = 3;
const MAX_VALUE_CHARS = 24;
/** Longer than a cell: the band crosses running text, or another column of the page. */
const MAX_CELL_CHARS = 44;
/** In ems. */
const WRAP_LEADING = 1.4;
const MAX_ROW_HEIGHT = 6;

const isValue = ({ text }: Piece): boolean => text.length <= MAX_VALUE_CHARS && VALUE.test(text);

const isBelow = (above: Piece, below: Piece, ems: number): boolean =>
  below.turn === above.turn &&
  !isLevel(above, below) &&
  below.y > above.y &&
  below.y - above.y < above.size * ems &&
  below.left < above.right &&
  above.left < below.right;

/** Runs of figures drawn one under another, each with the lines of its head. */
function valueColumns(fragments: Piece[]): Piece[][] {
  const runs: Piece[][] = [];
  for (const fragment of fragments) {
    const run = runs.at(-1);
    const last = run?.at(-1);
    const isCell = isValue(fragment) || !run?.some(isValue);
    if (last && isCell && isBelow(last, fragment, MAX_ROW_HEIGHT)) run?.push(fragment);
    else runs.push([fragment]);
  }
  return runs.filter((run) => run.filter(isValue).length >= MIN_VALUES);
}

/** All that stands level with a column, and the wrapped lines of its last row. */
function bandOf(column: Piece[], fragments: Piece[]): Piece[] {
  const [first] = column;
  const last = column.at(-1);
  if (!first || !last) return [];
  const band: Piece[] = [];
  for (const fragment of fragments) {
    const previous = band.at(-1);
    const isWithin =
      (fragment.y > first.y && fragment.y < last.y) ||
      isLevel(fragment, first) ||
      isLevel(fragment, last);
    const wraps =
      previous && /^[a-z]/.test(fragment.text) && isBelow(previous, fragment, WRAP_LEADING);
    if (fragment.turn === first.turn && (isWithin || wraps)) band.push(fragment);
  }
  return band;
}

/** Whether most values stand beside a name, in a column of several names rather than in one cell. */
function isTable(column: Piece[], band: Piece[]): boolean {
  const values = column.filter(isValue);
  const named = values.filter((value) =>
    band.some(
      (cell) =>
        cell.right < value.left && isLevel(cell, value) && /^\W*[A-Z].*[a-z]{2}/.test(cell.text)
    )
  );
  return named.length >= MIN_VALUES && band.every(({ text }) => text.length <= MAX_CELL_CHARS);
}

/**
 * Puts a table that was drawn column by column into the order of its lines. Everything else keeps
 * content order, since sorting OCR's prose by position can move a word to another sentence.
 */
export function tablesInLineOrder(fragments: Piece[]): Piece[] {
  let ordered = fragments;
  for (const column of valueColumns(fragments)) {
    const band = bandOf(column, ordered);
    if (!isTable(column, band)) continue;
    const members = new Set(band);
    const start = ordered.findIndex((fragment) => members.has(fragment));
    band.sort((a, b) => (isLevel(a, b) ? a.left - b.left : a.y - b.y));
    const rest = ordered.filter((fragment) => !members.has(fragment));
    ordered = [...rest.slice(0, start), ...band, ...rest.slice(start)];
  }
  return ordered;
}
