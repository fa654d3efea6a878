import type { Quote } from '../logic/types';

export type Marked = Pick<Quote, 'text' | 'highlights'>;

/** Splits text at a character, and gives each part its share of the highlights. */
export function splitMarked({ text, highlights }: Marked, separator: '\n' | '\t'): Marked[] {
  let next = 0;
  return text.split(separator).map((part) => {
    const offset = next;
    next += part.length + 1;
    return {
      text: part,
      highlights: highlights
        .map(
          ([start, end]) =>
            [Math.max(start - offset, 0), Math.min(end - offset, part.length)] as const
        )
        .filter(([start, end]) => start < end),
    };
  });
}

const MIN_GRID_COLUMNS = 3;
const MAX_CELL_LINES = 2;
/** A column's head may be a letter wider than its share, since heads are mostly narrow capitals. */
const SLACK_CHARS = 1;

/** Whether a row and its like fit equal columns, which put each figure under its head. */
export function isGridRow(row: Marked[], rows: Marked[][], lineChars: number): boolean {
  const alike = rows.filter(({ length }) => length === row.length);
  const room = lineChars / row.length + SLACK_CHARS;
  const fits = ({ text }: Marked): boolean =>
    text.length <= room * MAX_CELL_LINES && text.split(' ').every(({ length }) => length <= room);
  return row.length >= MIN_GRID_COLUMNS && alike.length > 1 && alike.flat().every(fits);
}
