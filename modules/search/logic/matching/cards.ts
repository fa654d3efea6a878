import { conceptsOf } from '../concepts';
import { mergeHighlights } from '../snippet';
import { opensProcedure, type PagePassages, type Passage } from '../structure/passages';
import { isValueWord } from '../structure/values';
import { tokenize } from '../tokens';
import type { BestMatch } from '../types';
import { doubtOf, isSubject } from './doubt';
import { type Candidate, placeCost } from './passageIndex';
import type { Reading } from './readings';

export type SearchPage = PagePassages & { pageNo: number; printed: string | null; text: string };

export type Match = { page: SearchPage; place: number; passage: Passage; reading: Reading; doubt: number; cost: number };

/** A passage with more doubt than this is no Best match. Half of what its place costs counts as doubt. */
const MAX_DOUBT = 3.1;
const MAX_CARDS = 3;
/** A card grows to this, about a third of a phone's screen, but a passage is never cut to fit. */
const CARD_CHARS = 320;
/** A second card must be nearly as good as the first, unless it is a supplement's. */
const RUNNER_UP_MARGIN = 0.9;
/** Neighbouring rows within this of each other are variants of one limit. */
const VARIANT_MARGIN = 1.6;
const SUPPLEMENT_COST = 1.5;

function matchAt(page: SearchPage, place: number, readings: Reading[]): Match | undefined {
  const passage = page.passages[place];
  if (!passage) return undefined;
  let best: Match | undefined;
  for (const reading of readings) {
    const doubt = doubtOf(passage, page.role, reading);
    if (doubt >= (best?.doubt ?? Infinity)) continue;
    const cost = doubt + placeCost(passage, page) + (page.isSupplement ? SUPPLEMENT_COST : 0);
    best = { page, place, passage, reading, doubt, cost };
  }
  return best;
}

/** The candidates that hold what some reading seeks, best first, however doubtful. */
export function rankMatches(candidates: Candidate[], pages: Map<number, SearchPage>, readings: Reading[]): Match[] {
  return candidates
    .flatMap(({ page, place }) => {
      const found = pages.get(page);
      return (found && matchAt(found, place, readings)) ?? [];
    })
    .sort((a, b) => a.cost - b.cost || a.page.pageNo - b.page.pageNo || a.place - b.place);
}

type Span = { start: number; end: number };

/** A procedure shows its heading and as many of its first lines as fit. */
function procedureSpan({ page, passage }: Match): Span {
  const limit = Math.min(passage.start + CARD_CHARS, page.bodyEnd);
  const end = limit === page.bodyEnd ? limit : page.text.lastIndexOf('\n', limit);
  return { start: passage.start, end: Math.max(passage.end, end) };
}

/** Another value of the same limit: by flap, weight or power, or the minimum beside a maximum. */
function isVariant(match: Match, place: number, readings: Reading[]): boolean {
  const { page, passage, reading } = match;
  const other = page.passages[place];
  if (!other) return false;
  const doubt = matchAt(page, place, readings)?.doubt ?? Infinity;
  if (doubt <= Math.min(MAX_DOUBT, match.doubt + VARIANT_MARGIN)) return true;
  const words = other.words.split(' ');
  if (other.kind !== passage.kind || other.heading?.start !== passage.heading?.start) return false;
  const own = passage.words.split(' ');
  const values = reading.values.some((value) => own.includes(value)) ? reading.values : own.filter(isValueWord);
  if (!values.some((value) => words.includes(value))) return false;
  const isNamedByHeading = reading.required.some((word) => !own.includes(word) && passage.heading?.words.split(' ').includes(word));
  // The next sentence may qualify the value, and rows that a heading names belong together.
  return passage.kind === 'sentence' ? other.start > passage.start : isNamedByHeading && !words.some(isSubject);
}

/** A value shows with its variants on the rows around it, and the heads directly above those. */
function valueSpan(match: Match, readings: Reading[]): Span {
  const { page, passage } = match;
  const span = { start: passage.start, end: passage.end };
  let first = passage;
  for (const step of [1, -1]) {
    let reach = { ...span };
    for (let place = match.place + step; ; place += step) {
      const other = page.passages[place];
      if (!other || other.start > reach.end + 1 || other.end < reach.start - 1) break;
      reach = { start: Math.min(reach.start, other.start), end: Math.max(reach.end, other.end) };
      if (opensProcedure(other)) continue;
      if (reach.end - reach.start > CARD_CHARS || !isVariant(match, place, readings)) break;
      Object.assign(span, reach);
      if (step < 0) first = other;
    }
  }
  for (const above of [first.columns, first.heading]) {
    const isDirectlyAbove = above && above.start >= 0 && above.start + above.text.length + 1 === span.start;
    if (isDirectlyAbove && span.end - above.start <= CARD_CHARS) span.start = above.start;
  }
  return span;
}

function cardOf(match: Match, { start, end }: Span): BestMatch {
  const { page, passage, reading } = match;
  const text = page.text.slice(start, end);
  const above = [passage.heading, passage.columns].flatMap((one) => (one && (one.start < start || one.start >= end) ? one.text : []));
  const matched = conceptsOf(text, tokenize(text)).filter(({ name }) => reading.required.includes(name) || (reading.wantsMaximum && name === 'maximum'));
  return {
    page: page.pageNo,
    printed: page.printed,
    text,
    highlights: mergeHighlights(matched.map((concept) => [concept.start, concept.end])),
    heading: above.join('\n') || null,
    isSupplement: page.isSupplement,
  };
}

const numbersIn = (text: string): string[] => text.match(/\d+(?:[.,]\d+)?/g)?.map((number) => number.replace(',', '.')) ?? [];

/** Up to three cards. One after the first must say something that those before it do not. */
export function cardsOf(matches: Match[], readings: Reading[]): BestMatch[] {
  const sure = matches.filter(({ doubt, passage, page }) => doubt + placeCost(passage, page) / 2 <= MAX_DOUBT);
  const [best] = sure;
  const shown: { match: Match; span: Span; card: BestMatch }[] = [];
  for (const match of sure) {
    const { page, passage, reading } = match;
    if (!best || shown.length === MAX_CARDS) break;
    const allowance = page.isSupplement && !best.page.isSupplement ? SUPPLEMENT_COST + VARIANT_MARGIN : page === best.page && reading.seeks === 'value' ? VARIANT_MARGIN : RUNNER_UP_MARGIN;
    if (match.cost > best.cost + allowance || reading.seeks !== best.reading.seeks) continue;
    if (shown.some(({ card, span }) => card.page === page.pageNo && passage.start < span.end && passage.end > span.start)) continue;
    const known = shown.flatMap(({ card }) => numbersIn(card.text));
    const isNews = reading.seeks === 'procedure' || !shown.length || numbersIn(page.text.slice(passage.start, passage.end)).some((number) => !known.includes(number));
    if (!isNews) continue;
    const span = reading.seeks === 'procedure' ? procedureSpan(match) : valueSpan(match, readings);
    shown.push({ match, span, card: cardOf(match, span) });
  }
  return shown.map(({ card }) => card);
}
