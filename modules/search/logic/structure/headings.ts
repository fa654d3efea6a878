import { follows, indent, type ReadLine } from './lines';
import { isValueWord } from './values';

/** An open heading. It is plain data, because it is carried over page breaks and between batches. */
export type Heading = {
  text: string;
  words: string[];
  /** Its offset in the page's text, or -1 once it is carried over. */
  start: number;
  left: number;
  size: number;
  depth: number;
  /** How strongly its type sets it off. 0 is a plain label over a few values. */
  emphasis: number;
  /** Whether what stands under it is indented, so that a line back at its margin closes it. */
  indents?: boolean;
};

const MAX_HEADING_WORDS = 12;
const MAX_LABEL_WORDS = 6;
const SIZE_STEP = 1.12;
/** In ems. */
const INDENT = 0.45;
const TITLE_SPACE = 1.5;
const CALLOUT =
  /^\W*(?:notes?|caution|warning|important|attention|end of|continued|land (?:as soon|immediately)|intentionally|figure|fig\b)(?!.{0,16}\b(?:lights|lamps|messages|annunciat)|\s(?:light|lamp))/i;
const UNFINISHED = /[,;-]$|\b(?:the|of|and|or|to|for|with|at|in|by|is|are)$/;

const OPENS_TITLE = /^(?:\W{1,2}|\(?\w{1,3}[.)]\s+|\d[\w.-]*\s+(?=[A-Z]{4}))?[A-ZÀ-ÞА-Я]/;
const SENTENCE = /[a-zа-я]{2}[.!]$/;
/** "Throttle - idle". */
const SETTING = /\s[-–]\s?[a-z]/;
/** "Power failure above 500 feet" is a title, though it ends in a value. */
const BOUNDED_CASE = /\b(?:failure|loss|fire)\b.*\b(?:below|above|between|over|under)\b/i;

const isCapitals = (text: string): boolean =>
  /[A-Z]{3}/.test(text) && !/[a-z]{2}/.test(text.replace(/\(.*/, ''));

const isTitleCase = (text: string): boolean =>
  /[A-Z][a-z]+ .*[A-Z][a-z]{2}/.test(text) && !/ [a-z]{7}| [a-z]{2,} [a-z]{4}/.test(text);

/** With space above and below, as a title has even where OCR has lost its bold type. */
function standsAlone(
  line: ReadLine,
  previous: ReadLine | undefined,
  next: ReadLine | undefined
): boolean {
  const isSpaced = !!next && next.top - line.bottom > line.size * TITLE_SPACE;
  return isSpaced && !line.isItem && !line.isProse && !(previous && follows(previous, line));
}

function emphasisOf(line: ReadLine): number {
  return (
    (isCapitals(line.text) ? 2 : 0) +
    (line.isSetOff ? 2 : 0) +
    (line.isItem || line.text.endsWith(':') ? 1 : 0)
  );
}

/** What no heading is: a callout, a table's row, the middle of a sentence, or a stated value. */
function isRuledOut(line: ReadLine, next: ReadLine | undefined): boolean {
  const { text, words, hasCells, hasValue } = line;
  if (hasCells && (!isCapitals(text) || hasValue || text.split('\t').length > 2)) return true;
  if (!OPENS_TITLE.test(text) || UNFINISHED.test(text) || SENTENCE.test(text)) return true;
  if (next?.text.startsWith(':')) return true;
  if (next && follows(line, next)) {
    const runsOn = /^[a-z]{2,}\s/.test(next.text) && !next.hasValue;
    if (runsOn || (line.isProse && !isCapitals(text) && next.font === line.font)) return true;
  }
  const statesValue = isValueWord(words[words.length - 1]?.name ?? '') && !BOUNDED_CASE.test(text);
  return hasValue && statesValue;
}

/** A reference to another checklist may wrap, and leave its capitals alone on the last line. */
function endsSentence(line: ReadLine, previous: ReadLine | undefined): boolean {
  if (!previous || !follows(previous, line) || previous.font !== line.font) return false;
  return !line.isItem && line.text.endsWith('.') && !/[.:!]$/.test(previous.text);
}

/** A line in the body's own type is a heading only by its shape, or by what it introduces. */
function isPlainHeading(
  line: ReadLine,
  previous: ReadLine | undefined,
  next: ReadLine | undefined
): boolean {
  const { text } = line;
  if (standsAlone(line, previous, next)) return !line.hasValue || BOUNDED_CASE.test(text);
  if (line.hasValue || SETTING.test(text)) return false;
  const opensBlock = !(previous && follows(previous, line));
  if (isTitleCase(text) && next && opensBlock) return true;
  if (line.isProse) return false;
  if (text.endsWith(':')) return true;
  if (text.split(/\s/).length > MAX_LABEL_WORDS) return false;
  // A short line left alone at the foot of a page heads the next one.
  if (!next) return !!previous && opensBlock;
  if (line.isItem) return next.hasValue && !next.isItem;
  return (next.hasValue && !next.isProse) || /^1[.)]\s/.test(next.text);
}

export function isHeading(
  line: ReadLine,
  previous: ReadLine | undefined,
  next: ReadLine | undefined
): boolean {
  const { text } = line;
  if (!line.words.length || text.split(/\s/).length > MAX_HEADING_WORDS) return false;
  if (CALLOUT.test(text) || text.includes('...')) return false;
  if (line.depth) return !line.hasCells || !line.hasValue;
  // A label in a drawing has nothing set under it, though the PDF draws it after the body.
  const floats = previous && line.top < previous.top && (!next || next.top < line.top);
  if (floats || isRuledOut(line, next) || endsSentence(line, previous)) return false;
  if (!line.isSetOff && !isCapitals(text)) return isPlainHeading(line, previous, next);
  const isBoldStep = line.isItem && /^\d/.test(text) && previous?.isItem && follows(previous, line);
  return !isBoldStep;
}

export function headingOf(line: ReadLine, words: string[]): Heading {
  const { text, start, left, size, depth } = line;
  return {
    text,
    words: words.filter((name) => !isValueWord(name)),
    start,
    left,
    size,
    depth,
    emphasis: emphasisOf(line),
  };
}

function outranks(open: Heading, next: Heading): boolean {
  if (open.depth && next.depth) return open.depth < next.depth;
  // OCR's sizes are too rough to put a lead-in, or a heading left from the last page, over a title.
  if (
    !open.depth &&
    (next.depth || isCapitals(next.text)) &&
    (open.text.endsWith(':') || (open.start < 0 && !isCapitals(open.text)))
  )
    return false;
  if (next.size > open.size * SIZE_STEP || (next.depth && open.start < 0)) return false;
  if (open.size > next.size * SIZE_STEP) return true;
  if (open.depth || next.depth) return open.depth > 0;
  if (open.emphasis !== next.emphasis) return open.emphasis > next.emphasis;
  return open.start >= 0 && (next.left - open.left) / open.size > INDENT;
}

/** A numbered section runs on for pages. Any other heading is trusted for one page more. */
export function carriedOver(open: Heading[]): Heading[] {
  return open
    .filter(({ depth, start }) => depth || start >= 0)
    .map((heading) => ({ ...heading, start: -1 }));
}

export function openHeading(open: Heading[], heading: Heading): Heading[] {
  const kept = open.findIndex((other) => !outranks(other, heading));
  return [...(kept < 0 ? open : open.slice(0, kept)), heading];
}

/** A plain label reaches only as far as the lines that are set under it. */
export function closeLabels(open: Heading[], line: ReadLine): Heading[] {
  const last = open[open.length - 1];
  if (!last || last.depth || last.emphasis > 1 || last.start < 0) return open;
  const offset = indent(last, line);
  last.indents ??= offset > INDENT;
  return offset < (last.indents ? INDENT : -2 * INDENT)
    ? closeLabels(open.slice(0, -1), line)
    : open;
}
