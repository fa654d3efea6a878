import type { Piece } from './pieces';
import type { Row } from './rows';

/** In ems. */
const SAME_BASELINE = 0.3;
/** Fewer lines than this may be level by chance. */
const MIN_COLUMN_LINES = 3;
const VALUE = /^[-+−–~<>±: ]*\d(?!\d?[.)] +[A-Za-z])/;

const isLevel = (a: Piece, b: Piece): boolean =>
  a.turn === b.turn && Math.abs(a.y - b.y) < a.size * SAME_BASELINE;

/** A row whose every line has a name and a value is several rows, drawn cell by cell. */
function splitByBaseline(row: Row): Row[] {
  if (row.length < 4) return [row];
  const lines: Row[] = [];
  for (const fragment of row) {
    const line = lines.find(([first]) => isLevel(first, fragment));
    if (line) line.push(fragment);
    else lines.push([fragment]);
  }
  const isNamedValue = ([name, ...cells]: Row): boolean =>
    name.left < row[0].right && cells.some(({ text }) => VALUE.test(text));
  return lines.every(isNamedValue) ? lines : [row];
}

/** The earlier line that a lone value stands at the end of. */
function nameOf(row: Row, earlier: Row[]): Row | undefined {
  if (!VALUE.test(row[0].text)) return undefined;
  // In a chart, a one-word label may be level with a figure on the axis.
  const name = /[A-Za-z°%]/.test(row[0].text) ? /[A-Za-z]{3}/ : /[A-Za-z]{3}.*(?: [A-Za-z(]|[.:]$)/;
  return earlier.find(
    (other) =>
      isLevel(other[0], row[0]) &&
      name.test(other[0].text) &&
      other.every(({ right }) => right < row[0].left)
  );
}

/**
 * OCR and some word processors draw a table column by column: all the names, then all the values.
 * This puts each value back beside its name.
 */
export function readAcross(drawn: Row[]): Row[] {
  const rows = drawn.flatMap(splitByBaseline);
  const names = rows.map((row) => nameOf(row, rows));
  if (names.filter(Boolean).length < MIN_COLUMN_LINES) return rows;
  return rows.filter((row, index) => {
    const name = names[index];
    if (!name || names[rows.indexOf(name)]) return true;
    name.push(...row);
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
