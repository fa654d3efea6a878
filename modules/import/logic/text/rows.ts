import type { Piece } from './pieces';

/** A printed line, or a table row with all the lines of its cells, as fragments in content order. */
export type Row = [Piece, ...Piece[]];

// Distances are in ems.
const LEVEL = 0.72;
/** Text that climbs further than this starts a new column of the page, not a new cell. */
const TALLEST_CELL = 9;
const CELL_LEADING = 1.9;
const TIGHT_LEADING = 1.35;
const ALIGNED = 0.5;

export const topOf = (row: Piece[]): number => Math.min(...row.map(({ y }) => y));
export const bottomOf = (row: Piece[]): number => Math.max(...row.map(({ y }) => y));
const lastOf = (row: Row): Piece => row[row.length - 1] ?? row[0];

function isUnder(above: Piece, below: Piece, leading: number): boolean {
  const drop = (below.y - above.y) / Math.max(above.size, below.size);
  return drop > LEVEL && drop < leading && below.left < above.right && above.left < below.right;
}

/** How many of the latest rows the fragment stands beside, and so ties into one. */
function rowsBeside(rows: Row[], fragment: Piece): number {
  let count = 0;
  for (let row = rows.at(-1); row; row = rows.at(-1 - count)) {
    const reach = Math.min(fragment.size, row[0].size) * LEVEL;
    if (row[0].turn !== fragment.turn || bottomOf(row) < fragment.y - reach) break;
    const isTooHigh = bottomOf(row) - fragment.y > fragment.size * TALLEST_CELL;
    if (isTooHigh)
      return topOf(row) - bottomOf(rows.at(-1) ?? row) > row[0].size * TALLEST_CELL ? count : 0;
    if (fragment.left < row[0].left) break;
    // Rows that have cells of their own make a column of the page, which stays apart.
    if (count > 0 && row.length > 1 && (rows.at(-1)?.length ?? 0) > 1) return 0;
    count += 1;
  }
  return count;
}

/** The last cell's text may wrap below the rest of its row. */
function wrapsLastCell(row: Row, next: Row): boolean {
  const last = lastOf(row);
  return (
    next.length === 1 &&
    last.left > row[0].right &&
    next[0].left > row[0].right &&
    isUnder(last, next[0], TIGHT_LEADING)
  );
}

/** A first cell that is centred on its row reaches as far above the other cells as below them. */
function opensFirstCell(previous: Row, row: Row): boolean {
  const others = row.filter(({ left }) => left > Math.max(row[0].right, previous[0].right));
  if (previous.length > 1 || !others.length || !isUnder(previous[0], row[0], CELL_LEADING))
    return false;
  const overhang = bottomOf(row) - bottomOf(others);
  return topOf(others) - previous[0].y < overhang + row[0].size * ALIGNED;
}

/** Keeps content order, which holds a table's rows together, and uses position only to cut it. */
export function buildRows(fragments: Piece[]): Row[] {
  const level: Row[] = [];
  for (const fragment of fragments) {
    const [first, ...rest] = level.splice(level.length - rowsBeside(level, fragment)).flat();
    level.push(first ? [first, ...rest, fragment] : [fragment]);
  }

  const rows: Row[] = [];
  for (const row of level) {
    const open = rows.at(-1);
    if (open && wrapsLastCell(open, row)) {
      open.push(...row);
      continue;
    }
    for (let previous = open; previous && opensFirstCell(previous, row); previous = rows.at(-1)) {
      row.unshift(...previous);
      rows.pop();
    }
    rows.push(row);
  }
  return rows;
}

const LEADER = / ?(?:[.…·][ \t]?){4,}|\t?…{2,}\.*\s?/g;

/** A space joins the lines of one cell, and a tab parts cells. A dot leader is cut short. */
export function rowText(row: Row): string {
  return row
    .map((fragment, index) => {
      const previous = row[index - 1];
      if (!previous) return fragment.text;
      const wouldFuse = /\d$/.test(previous.text) && /^\d/.test(fragment.text);
      return (isUnder(previous, fragment, CELL_LEADING) && !wouldFuse ? ' ' : '\t') + fragment.text;
    })
    .join('')
    .replace(LEADER, ' .... ')
    .trim();
}
