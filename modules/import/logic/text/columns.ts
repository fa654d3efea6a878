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
