import type { Piece } from './pieces';
import type { Row } from './rows';

/** In ems. */
const SAME_BASELINE = 0.3;
/** Fewer lines than this may be level by chance. */
const MIN_COLUMN_LINES = 3;
/** A name may follow its symbol. */
const NAME_CELLS = 2;
export const VALUE = /^[-+−–~<>±: ]*\d(?!\d?[.)] +[A-Za-z])/;

export const isLevel = (a: Piece, b: Piece): boolean =>
  a.turn === b.turn && Math.abs(a.y - b.y) < a.size * SAME_BASELINE;

/**
 * A row with several names in its first column, each with a value, is several rows drawn cell by
 * cell. A line that starts in lower case finishes the name above it.
 */
function splitByName(row: Row): Row[] {
  if (row.length < 4) return [row];
  const lines: Row[] = [];
  for (const fragment of row) {
    const line = lines.find(([first]) => isLevel(first, fragment));
    if (line) line.push(fragment);
    else lines.push([fragment]);
  }
  if (!lines.every(([name]) => name.left < row[0].right)) return [row];
  const hasValue = ([, ...cells]: Row): boolean => cells.some(({ text }) => VALUE.test(text));
  if (lines.every(hasValue)) return lines;

  const parts: Row[][] = [];
  for (const line of lines) {
    const open = /^[a-z(]/.test(line[0].text) ? parts.at(-1) : undefined;
    if (open) open.push(line);
    else parts.push([line]);
  }
  if (!parts.every((part) => part.some(hasValue))) return [row];
  return parts.map((part) => row.filter((cell) => part.some((line) => line.includes(cell))) as Row);
}

/** The line that another stands at the end of. */
function lineBefore(row: Row, rows: Row[]): Row | undefined {
  return rows.find(
    (other) => isLevel(other[0], row[0]) && other.every(({ right }) => right < row[0].left)
  );
}

/** The name that a lone value stands beside. */
function nameOf(row: Row, rows: Row[]): Row | undefined {
  const line = VALUE.test(row[0].text) ? lineBefore(row, rows) : undefined;
  // In a chart, a one-word label may be level with a figure on the axis.
  const name = /[A-Za-z°%]/.test(row[0].text) ? /[A-Za-z]{3}/ : /[A-Za-z]{3}.*(?: [A-Za-z(]|[.:]$)/;
  return line?.slice(0, NAME_CELLS).some(({ text }) => name.test(text)) ? line : undefined;
}

/**
 * OCR and some word processors draw a table column by column: all the names, then all the values.
 * This puts each value back beside its name, and the column's head beside theirs.
 */
export function readAcross(drawn: Row[]): Row[] {
  const rows = drawn.flatMap(splitByName);
  const names = rows.map((row) => nameOf(row, rows));
  if (names.filter(Boolean).length < MIN_COLUMN_LINES) return rows;
  const homes = rows.map((row, index) => {
    const below = rows.slice(index + 1, index + 1 + MIN_COLUMN_LINES);
    const headsColumn =
      below.length === MIN_COLUMN_LINES &&
      below.every(([value], step) => names[index + 1 + step] && value.left < row[0].right);
    return names[index] ?? (headsColumn ? lineBefore(row, rows) : undefined);
  });
  return rows.filter((row, index) => {
    const home = homes[index];
    if (!home || homes[rows.indexOf(home)]) return true;
    home.push(...row);
    return false;
  });
}

/** In ems, to either side of the middle of the sheet. */
const GUTTER = 1;
const MIN_FACING_FRAGMENTS = 15;
/** The share of fragments that may stray into the gutter: specks, and a heading or two. */
const MAX_STRAY_SHARE = 0.02;
/** A table's right half is figures, where a page has words. */
const MIN_WORDED_SHARE = 0.5;

/**
 * A booklet is scanned two pages to a sheet, and OCR may read straight across the fold. This parts
 * them, the left page first. Any other page comes back whole.
 */
export function facingPages(fragments: Piece[], width: number, height: number): Piece[][] {
  const fold = width / 2;
  const left = fragments.filter((fragment) => fragment.left < fold);
  const right = fragments.filter((fragment) => fragment.left >= fold);
  const strays = fragments.filter(
    (one) => one.left < fold + one.size * GUTTER && one.right > fold - one.size * GUTTER
  );
  const worded = right.filter(({ text }) => /[A-Za-z]{2} [A-Za-z]{2}/.test(text));
  const isSpread =
    width > height &&
    Math.min(left.length, right.length) >= MIN_FACING_FRAGMENTS &&
    strays.length <= fragments.length * MAX_STRAY_SHARE &&
    worded.length >= right.length * MIN_WORDED_SHARE;
  return isSpread ? [left, right] : [fragments];
}
