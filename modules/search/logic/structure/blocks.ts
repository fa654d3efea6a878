import { isHeading } from './headings';
import { follows, indent, type ReadLine } from './lines';
import type { Span } from './passage';

/** Lines that are read as one: a heading, a table's column heads, a row, or a paragraph. */
export type Block = {
  kind: 'heading' | 'columns' | 'row' | 'prose';
  lines: [ReadLine, ...ReadLine[]];
};

const lastOf = (lines: Block['lines']): ReadLine => lines[lines.length - 1] ?? lines[0];

export const spanOf = ({ lines }: Block): Span => ({
  start: lines[0].start,
  end: lastOf(lines).end,
});

/** In ems: a line that starts this far in stands under the row's values, not under its name. */
const UNDER_VALUES = 3.5;
const HANGING = 0.4;
const ROW_LEADING = 2.6;
const ENDS_IN_VALUE = /(?:\t|\.{4} )[-+−]?\d[^a-z]*(?:[a-z/]{1,5}\W*)?$/;
const VARIANT = /^(?:if|with|without|at|above|below|\()/;
const MAX_NAME_LINES = 4;
const RUNS_ON = /^(?:[a-z]{2}|\(|\.{4})/;
/** A name and its setting, or a cell that holds a sentence. */
const NOT_COLUMN_HEADS = /:\t|:$|\t[:-]|\t[^\t]{24,}[a-z]\.(?:\s|$)/;
/** No row has so many worded cells before its first number. */
const MANY_HEADS = /^(?:[^\d\t]{2,}\t){5}/;
const SYMBOL = /^v[A-Z0-9]/;
const LEFT_OPEN = /\([^)]*$|(?:[,-]|\.{4}|\b(?:the|of|and|or|to|for|with|at|in|by|is|are|per))$/;

const runsOn = (line: ReadLine): boolean =>
  !line.isItem && !SYMBOL.test(line.text) && RUNS_ON.test(line.text);
const cellCount = (line: ReadLine): number => line.text.split('\t').length;

/** A long name may read like a sentence until its last line brings the value. */
const endsInValue = ({ lines }: Block): boolean =>
  lines.length <= MAX_NAME_LINES && ENDS_IN_VALUE.test(lastOf(lines).text);

/** A name that wraps, with its value on the last line. */
function wrapsInto(
  line: ReadLine,
  next: ReadLine | undefined,
  after: ReadLine | undefined
): boolean {
  if (!next || line.isProse) return false;
  if (/\([^)]*$/.test(line.text) && /^[^(]*\)/.test(next.text + (after?.text ?? ''))) return true;
  if (line.hasCells || line.depth || next.isProse || next.isItem) return false;
  if (!follows(line, next) || line.text.endsWith(':') || line.font !== next.font) return false;
  if (LEFT_OPEN.test(line.text) || runsOn(next)) return next.hasCells || !!after?.hasCells;
  const offset = indent(line, next);
  const returns = !after || indent(line, after) < HANGING;
  return !line.hasValue && next.hasCells && offset > HANGING && offset < UNDER_VALUES && returns;
}

/** A second unit, a qualifier or another variant, set under the row. */
function continuesRow({ lines }: Block, line: ReadLine): boolean {
  const [first] = lines;
  const last = lastOf(lines);
  const gap = line.top - last.bottom;
  if (line.depth || gap < 0 || gap > last.size * ROW_LEADING) return false;
  const isLeftOpen = last.text.endsWith('....') || (!last.hasValue && / [-–]$/.test(last.text));
  if (isLeftOpen || /^(?:\.{4}|:)/.test(line.text)) return true;
  if (indent(first, line) > UNDER_VALUES && first.hasCells) {
    return (line.hasValue && !line.isProse) || (follows(last, line) && line.font === last.font);
  }
  const isOwnRow = line.hasCells && last.hasValue && !VARIANT.test(line.text);
  return follows(last, line) && runsOn(line) && !isOwnRow;
}

function continuesProse(block: Block, line: ReadLine, kind: Block['kind']): boolean {
  const [first] = block.lines;
  const last = lastOf(block.lines);
  if (line.isItem || line.depth || !follows(last, line) || endsInValue(block)) return false;
  const standsOut =
    line.font !== first.font || line.size > first.size + 1 || !/[a-z]/.test(line.text);
  if (kind === 'heading' && standsOut) return false;
  return line.isProse || runsOn(line) || (!line.hasCells && !/[.:!]$/.test(last.text));
}

function isColumnHeads(
  line: ReadLine,
  next: ReadLine | undefined,
  open: Block | undefined
): boolean {
  if (line.isItem || line.depth || line.isProse) return false;
  if (!next || cellCount(line) < 2 || cellCount(next) < 2) return false;
  // A row with no number in it, in the middle of a table, is still a row.
  const above = open?.kind === 'row' ? lastOf(open.lines) : undefined;
  if (above?.hasValue && above.hasCells && above.font === line.font && follows(above, line))
    return false;
  if (MANY_HEADS.test(line.text)) return true;
  if (!line.hasValue) return !NOT_COLUMN_HEADS.test(line.text);
  return line.font > 0 && cellCount(line) > 2 && (next.font === 0 || !next.hasValue);
}

function continues(open: Block, line: ReadLine, kind: Block['kind']): boolean {
  if (open.kind === 'row') return continuesRow(open, line);
  if (open.kind === 'prose') return continuesProse(open, line, kind);
  return open.kind === 'columns' && kind === 'columns' && (!line.hasValue || line.font > 0);
}

export function blocksOf(lines: ReadLine[]): Block[] {
  const blocks: Block[] = [];
  let wasWrapping = false;
  lines.forEach((line, index) => {
    const open = blocks[blocks.length - 1];
    const next = lines[index + 1];
    const isWrapping = wrapsInto(line, next, lines[index + 2]);
    let kind: Block['kind'] = line.isProse ? 'prose' : 'row';
    if (isColumnHeads(line, next, open)) kind = 'columns';
    else if (!isWrapping && isHeading(line, lines[index - 1], next)) kind = 'heading';

    if (open && ((open.kind === 'row' && wasWrapping) || continues(open, line, kind)))
      open.lines.push(line);
    else blocks.push({ kind, lines: [line] });
    wasWrapping = isWrapping;
  });
  return blocks.map((block) =>
    block.kind === 'prose' && endsInValue(block) ? { ...block, kind: 'row' } : block
  );
}
