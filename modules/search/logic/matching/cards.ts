import { conceptsOf } from '../concepts';
import { mergeHighlights } from '../snippet';
import { listOf, type Span } from '../structure/passage';
import { tokenize } from '../tokens';
import type { BestMatch } from '../types';

import { isSure, type Match, SUPPLEMENT_COST } from './matches';
import type { Reading } from './readings';
import { footnoteOf, spanToShow, VARIANT_MARGIN } from './spans';
import { NEUTRAL } from './wordClasses';

const MAX_CARDS = 3;
/** A card from another page must be nearly as good as the first. */
const RUNNER_UP_MARGIN = 0.9;

type Shown = { match: Match; span: Span };

/** What stands over the quoted lines: any outer heading that the match leans on, the nearest, and the column heads. */
function headsOver({ match: { passage, reading }, span }: Shown): string[] {
  const { heading, columns, context } = passage;
  const nearer = [passage, heading, columns].flatMap((part) => listOf(part?.words));
  const outer = context.filter(({ words }) =>
    listOf(words).some((word) => reading.required.includes(word) && !nearer.includes(word))
  );
  const unquoted = [heading, columns].flatMap((above) =>
    above && (above.start < span.start || above.start >= span.end) ? above : []
  );
  return [...outer.reverse(), ...unquoted].map(({ text }) => text);
}

function cardOf(shown: Shown): BestMatch {
  const { page, reading } = shown.match;
  const text = page.text.slice(shown.span.start, shown.span.end);
  const matched = conceptsOf(text, tokenize(text)).filter(
    ({ name }) =>
      reading.required.includes(name) || (reading.typed.includes(name) && !NEUTRAL.has(name))
  );
  return {
    page: page.pageNo,
    printed: page.printed,
    text,
    highlights: mergeHighlights(matched.map((concept) => [concept.start, concept.end])),
    heading: headsOver(shown).join('\n') || null,
    isSupplement: page.isSupplement,
  };
}

function isRunnerUp({ page, cost, reading }: Match, best: Match): boolean {
  if (reading.seeks !== best.reading.seeks) return false;
  if (page.isSupplement && !best.page.isSupplement)
    return cost <= best.cost + SUPPLEMENT_COST + VARIANT_MARGIN;
  return (
    cost <=
    best.cost +
      (page === best.page && reading.seeks === 'value' ? VARIANT_MARGIN : RUNNER_UP_MARGIN)
  );
}

const numbersIn = (text: string, { start, end }: Span): string[] =>
  (text.slice(start, end).match(/\d+(?:[.,]\d+)?/g) ?? []).map((number) =>
    number.replace(',', '.')
  );

const overlaps = (shown: Shown[], { page }: Match, { start, end }: Span): boolean =>
  shown.some(({ match, span }) => match.page === page && start < span.end && end > span.start);

/** Whether a match says something that the cards so far do not: another procedure, or another number. */
function isNews(match: Match, shown: Shown[]): boolean {
  if (overlaps(shown, match, match.passage)) return false;
  if (match.reading.seeks === 'procedure') return true;
  const known = shown.flatMap((other) => numbersIn(other.match.page.text, other.span));
  return numbersIn(match.page.text, match.passage).some((number) => !known.includes(number));
}

/** Up to three cards: the best match, others that add to it, and a footnote that qualifies the best. */
export function cardsOf(matches: Match[], readings: Reading[]): BestMatch[] {
  const [best, ...others] = matches.filter(isSure);
  if (!best) return [];
  const span = spanToShow(best, readings);
  const shown: Shown[] = [{ match: best, span }];
  const footnote = best.reading.seeks === 'value' ? footnoteOf(best.page.text, span) : undefined;
  if (footnote) shown.push({ match: best, span: footnote });

  // A supplement that states another value must not be crowded out.
  const supplement = others.find(
    (match) => match.page.isSupplement && isRunnerUp(match, best) && isNews(match, shown)
  );
  for (const match of others) {
    const isKept =
      supplement && match !== supplement && !shown.some((one) => one.match === supplement);
    if (shown.length >= MAX_CARDS - (isKept ? 1 : 0)) continue;
    if (isRunnerUp(match, best) && isNews(match, shown))
      shown.push({ match, span: spanToShow(match, readings) });
  }
  return shown.map(cardOf);
}
