import { listOf, opensProcedure, type Passage, type Span } from '../structure/passage';
import { isValueWord } from '../structure/values';

import { type Match, matchAt } from './matches';
import type { Reading } from './readings';
import { SUBJECT } from './wordClasses';

/** A card grows to this, about a third of a phone's screen, but a passage is never cut to fit. */
const CARD_CHARS = 320;
/** Rows of one page within this of each other are variants of one limit. */
export const VARIANT_MARGIN = 1.6;

const FOOTNOTE_MARK = /[\w)°](\*{1,3}|[¹²³⁴⁵⁶⁷⁸⁹])(?!\*)/;
/** A footnote ends with its sentence, or after three lines. */
const FOOTNOTE = /^.*(?:(?<!\.)\n(?!\*).*){0,2}/;

/** A procedure shows its title and as many lines as fit, and never the steps of the next one. */
function procedureSpan({ page, passage }: Match): Span {
  const next = page.passages.find(
    ({ kind, start, heading }) =>
      kind === 'heading' && start > passage.start && (heading?.start ?? -1) < passage.start
  );
  const own = next ? next.start - 1 : page.bodyEnd;
  const end =
    own - passage.start <= CARD_CHARS
      ? own
      : page.text.lastIndexOf('\n', passage.start + CARD_CHARS);
  return { start: passage.start, end: Math.max(passage.end, end) };
}

/** The next sentence may qualify a value, and rows that a heading names belong together. */
function belongsWith({ passage, reading }: Match, other: Passage): boolean {
  if (other.kind !== passage.kind || other.heading?.start !== passage.heading?.start) return false;
  const own = listOf(passage.words);
  const words = listOf(other.words);
  const values = reading.values.some((value) => own.includes(value))
    ? reading.values
    : own.filter(isValueWord);
  if (!values.some((value) => words.includes(value))) return false;
  if (passage.kind === 'sentence') return other.start > passage.start;
  const heading = listOf(passage.heading?.words);
  const isNamedByHeading = reading.required.some(
    (word) => !own.includes(word) && heading.includes(word)
  );
  return isNamedByHeading && !words.some((word) => SUBJECT.has(word));
}

/** The passages next to a match, in one direction, that give its other values: by flap, weight or power. */
function variantsOf(match: Match, step: 1 | -1, from: Span, readings: Reading[]): Passage[] {
  const variants: Passage[] = [];
  let { start, end } = from;
  for (let place = match.place + step; ; place += step) {
    const other = match.page.passages[place];
    if (!other || other.start > end + 1 || other.end < start - 1) return variants;
    start = Math.min(start, other.start);
    end = Math.max(end, other.end);
    if (opensProcedure(other)) continue;
    const rival = matchAt(match.page, place, readings);
    const isAsGood = rival && rival.doubt <= match.doubt + VARIANT_MARGIN;
    if (end - start > CARD_CHARS || !(isAsGood || belongsWith(match, other))) return variants;
    variants.push(other);
  }
}

/** A value shows with its variants, and the heads directly above those. */
function valueSpan(match: Match, readings: Reading[]): Span {
  const { passage } = match;
  const end = variantsOf(match, 1, passage, readings).at(-1)?.end ?? passage.end;
  const first = variantsOf(match, -1, { start: passage.start, end }, readings).at(-1) ?? passage;
  let { start } = first;
  for (const above of [first.columns, first.heading]) {
    const isDirectlyAbove =
      above && above.start >= 0 && above.start + above.text.length + 1 === start;
    if (isDirectlyAbove && end - above.start <= CARD_CHARS) start = above.start;
  }
  return { start, end };
}

/** The whole lines that a match's card quotes. */
export function spanToShow(match: Match, readings: Reading[]): Span {
  return match.reading.seeks === 'procedure' ? procedureSpan(match) : valueSpan(match, readings);
}

/** The footnote that a mark within the span points to, further down the page. */
export function footnoteOf(text: string, { start, end }: Span): Span | undefined {
  const mark = FOOTNOTE_MARK.exec(text.slice(start, end))?.[1];
  const at = mark ? text.indexOf(`\n${mark}`, end) + 1 : 0;
  if (!mark || !at || text.charAt(at + mark.length) === '*') return undefined;
  return { start: at, end: at + (FOOTNOTE.exec(text.slice(at))?.[0].length ?? 0) };
}
