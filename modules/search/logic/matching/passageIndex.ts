import type { PostingsByTerm } from '../postings';
import type { Role } from '../structure/chapters';
import {
  listOf,
  opensProcedure,
  type PagePassages,
  type Passage,
  unmarked,
} from '../structure/passage';
import { isValueWord } from '../structure/values';

import type { Reading } from './readings';
import { IMPLIED } from './wordClasses';

/** Where the authority on a limit, or on a procedure, is least and most likely to stand. */
const ROLE_COST: Record<Reading['seeks'], Record<Role, number>> = {
  value: { limitations: 0, general: 0.8, performance: 0.8, normal: 1, emergency: 1.5, other: 1.3 },
  procedure: {
    emergency: 0,
    normal: 0.2,
    other: 1.4,
    general: 1.4,
    performance: 2,
    limitations: 2,
  },
};
const OPENS_COST = { steps: 0, text: 0.5, nothing: 2.4 };
/** A placard repeats a limit, often in short, and the limit itself is the better quote. */
const PLACARD_COST = 0.6;
/** A chart's captions give the conditions that it was drawn for. */
const CHART_COST = 0.7;
const CAPTION_COST = 0.3;

const seeksOf = (passage: Passage): Reading['seeks'] =>
  opensProcedure(passage) ? 'procedure' : 'value';

/** What a passage's place counts against it, whatever the query. */
export function placeCost(passage: Passage, { role, isChart }: PagePassages): number {
  const seeks = seeksOf(passage);
  const cost =
    ROLE_COST[seeks][role] +
    (isChart && !(role === 'limitations' && passage.isTabular) ? CHART_COST : 0);
  if (seeks === 'procedure') return cost + OPENS_COST[passage.opens ?? 'text'];
  const isPlacard = [passage.heading, ...passage.context].some((above) =>
    above?.words.includes('placard')
  );
  const isCaption = passage.isTabular === false && role !== 'limitations';
  return cost + (isPlacard ? PLACARD_COST : 0) + (isCaption ? CAPTION_COST : 0);
}

// A posting packs a page, a passage's place on it, and a rough cost by which to choose candidates.
const PASSAGES_PER_PAGE = 256;
const COSTS = 16;
const BORROWED_COST = 3;
const WORDS_PER_COST = 4;
const MAX_CANDIDATES = 24;

/** Concepts share the index with terms, under a sign that no term holds. */
export const conceptKey = (seeks: Reading['seeks'], name: string): string =>
  (seeks === 'value' ? '=' : '>') + name;

export const keysOf = (readings: Reading[]): string[] =>
  readings.flatMap(({ seeks, required }) => required.map((name) => conceptKey(seeks, name)));

export const pageOfPosting = (posting: number): number =>
  Math.floor(posting / COSTS / PASSAGES_PER_PAGE);
export const costOfPosting = (posting: number): number => (posting % COSTS) / COSTS;

export function addPassagePostings(
  index: PostingsByTerm,
  pageNo: number,
  page: PagePassages
): void {
  page.passages.slice(0, PASSAGES_PER_PAGE).forEach((passage, place) => {
    const own = passage.words.split(' ');
    const length = passage.kind === 'row' ? own.findIndex(isValueWord) : own.length;
    const cost = Math.round(placeCost(passage, page) * 2 + length / WORDS_PER_COST);
    const seen = new Set<string>();
    const add = (word: string, wordCost: number): void => {
      const name = isValueWord(word) ? word.slice(1) : unmarked(word);
      if (!name || seen.has(name) || (isValueWord(word) && !IMPLIED.has(name))) return;
      seen.add(name);
      const key = conceptKey(seeksOf(passage), name);
      const posting = (pageNo * PASSAGES_PER_PAGE + place) * COSTS + Math.min(wordCost, COSTS - 1);
      if (!index.get(key)?.push(posting)) index.set(key, [posting]);
    };
    for (const word of own) add(word, cost);
    for (const above of [passage.heading, passage.columns, ...passage.context]) {
      for (const word of listOf(above?.words)) add(word, cost + BORROWED_COST);
    }
  });
}

export type Candidate = { page: number; place: number };

/** The likeliest passages that hold every word of some reading. Only these are read and judged. */
export function candidatesOf(readings: Reading[], index: PostingsByTerm): Candidate[] {
  const costs = new Map<number, number>();
  for (const { seeks, required, doubt } of readings) {
    const lists = required
      .map((name) => index.get(conceptKey(seeks, name)) ?? [])
      .sort((a, b) => a.length - b.length);
    for (const posting of lists[0] ?? []) {
      const id = Math.floor(posting / COSTS);
      let total = 0;
      for (const list of lists) if ((total += costIn(list, id)) === Infinity) break;
      const cost = total / lists.length + doubt * 2;
      if (cost < (costs.get(id) ?? Infinity)) costs.set(id, cost);
    }
  }
  return [...costs]
    .sort((a, b) => a[1] - b[1] || a[0] - b[0])
    .slice(0, MAX_CANDIDATES)
    .map(([id]) => ({ page: Math.floor(id / PASSAGES_PER_PAGE), place: id % PASSAGES_PER_PAGE }));
}

/** Postings ascend, so this is a binary search. */
function costIn(postings: number[], id: number): number {
  const least = id * COSTS;
  let low = 0;
  for (let high = postings.length; low < high;) {
    const middle = (low + high) >> 1;
    if ((postings[middle] ?? 0) < least) low = middle + 1;
    else high = middle;
  }
  const cost = (postings[low] ?? Infinity) - least;
  return cost < COSTS ? cost : Infinity;
}
