import { isHeading } from './headings';
import { follows, indent, type ReadLine } from './lines';
import type { Span } from './passage';

/** Lines that are read as one: a heading, a table's column heads, a row, or a paragraph. */
export type Block = {
  kind: 'heading' | 'columns' | 'row' | 'prose';
  lines: [ReadLine, ...ReadLine[]];
};

export const spanOf = ({ lines }: Block): Span => ({
  start: lines[0].start,
  end: (lines[lines.length - 1] ?? lines[0]).end,
});

/** In ems: a line that starts this far in stands under the row's values, not under its name. */
const UNDER_VALUES = 3.5;
const MAX_NAME_LINES = 4;
const HANGING = 0.4;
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

/** A name that wraps, with its value on the last line. */
function wrapsInto(
  line: ReadLine,
  next: ReadLine | undefined,
  after: ReadLine | undefined
): boolean {
  if (next && /\([^)]*$/.test(line.text) && /^[^(]*\)/.test(`${next.text} ${after?.text}`))
    return !line.isProse;
  if (!next || line.hasCells || line.depth || line.isProse || next.isProse || next.isItem)
    return false;
  if (!follows(line, next) || line.text.endsWith(':') || line.font !== next.font) return false;
  if (LEFT_OPEN.test(line.text) || runsOn(next)) return next.hasCells || !!after?.hasCells;
  const offset = indent(line, next);
  const returns = !after || indent(line, after) < HANGING;
  return !line.hasValue && next.hasCells && offset > HANGING && offset < UNDER_VALUES && returns;
}

/** A second unit, a qualifier or another variant, set under the row. */
function continuesRow({ lines }: Block, line: ReadLine): boolean {
  const [first] = lines;
  const last = lines[lines.length - 1] ?? first;
  if (line.depth || line.top < last.bottom || line.top - last.bottom > last.size * 2.6)
    return false;
  if (
    last.text.endsWith('....') ||
    (!last.hasValue && / [-–]$/.test(last.text)) ||
    line.text.startsWith('....')
  )
    return true;
  if (indent(first, line) > UNDER_VALUES && first.hasCells)
    return (line.hasValue && !line.isProse) || (follows(last, line) && line.font === last.font);
  return (
    follows(last, line) &&
    runsOn(line) &&
    (!line.hasCells || !last.hasValue || /^(?:if|with|without|at|above|below|\()/.test(line.text))
  );
}

function continuesProse({ lines }: Block, line: ReadLine): boolean {
  const last = lines[lines.length - 1] ?? lines[0];
  if (line.isItem || line.depth || !follows(last, line) || endsInCells({ kind: 'prose', lines }))
    return false;
  return line.isProse || runsOn(line) || (!line.hasCells && !/[.:!]$/.test(last.text));
}

function isColumnHeads(line: ReadLine, next: ReadLine | undefined): boolean {
  if (
    line.isItem ||
    line.depth ||
    line.isProse ||
    !next ||
    cellCount(line) < 2 ||
    cellCount(next) < 2
  )
    return false;
  if (MANY_HEADS.test(line.text)) return true;
  if (line.hasValue)
    return line.font > 0 && cellCount(line) > 2 && (next.font === 0 || !next.hasValue);
  return !NOT_COLUMN_HEADS.test(line.text);
}

const endsInCells = ({ lines }: Block): boolean =>
  lines.length <= MAX_NAME_LINES &&
  /(?:\t|\.{4} )[-+−]?\d[^a-z]*(?:[a-z/]{1,5}\W*)?$/.test(lines[lines.length - 1]?.text ?? '');

export function blocksOf(lines: ReadLine[]): Block[] {
  const blocks: Block[] = [];
  let isWrapping = false;
  lines.forEach((line, index) => {
    const open = blocks[blocks.length - 1];
    const next = lines[index + 1];
    const wasWrapping = isWrapping;
    isWrapping = wrapsInto(line, next, lines[index + 2]);
    const heads = !isWrapping && isHeading(line, lines[index - 1], next);
    const isSetOff =
      heads &&
      (line.font !== open?.lines[0].font ||
        line.size > open.lines[0].size + 1 ||
        !/[a-z]/.test(line.text));
    const previous = lines[index - 1];
    const isInTable =
      open?.kind === 'row' &&
      previous?.hasValue &&
      previous.hasCells &&
      previous.font === line.font &&
      follows(previous, line);
    const isColumns = !isInTable && isColumnHeads(line, next);
    const continues =
      (open?.kind === 'row' && (wasWrapping || continuesRow(open, line))) ||
      (open?.kind === 'prose' && !isSetOff && continuesProse(open, line)) ||
      (open?.kind === 'columns' && isColumns && (!line.hasValue || line.font > 0));
    if (open && continues) open.lines.push(line);
    else if (isColumns) blocks.push({ kind: 'columns', lines: [line] });
    else if (heads) blocks.push({ kind: 'heading', lines: [line] });
    else blocks.push({ kind: line.isProse ? 'prose' : 'row', lines: [line] });
  });
  // A long name may read like a sentence until its last line brings the value.
  return blocks.map((block) =>
    block.kind === 'prose' && endsInCells(block) ? { ...block, kind: 'row' } : block
  );
}
