import { pagesOf, placesAt, type Postings, type PostingsByTerm } from './postings';
import type { Query } from './query';
import type { Token } from './tokens';
import type { Highlight } from './types';

const MAX_RESULTS = 50;
const PHRASE_BONUS = 5;
/** Room for a space, a comma and a space, or a hyphen and a line break, but not for another word. */
const MAX_PHRASE_GAP = 2;

export type TermPlaces = { idf: number; places: Highlight[] };
export type RankedPage = { page: number; score: number; terms: TermPlaces[] };

type TermIndex = { postings: Postings; pages: Map<number, number>; idf: number };

function placesOn(term: TermIndex | undefined, page: number): Highlight[] {
  return term ? placesAt(term.postings, term.pages.get(page)) : [];
}

function holdsPhrase(phrase: Token[], page: number, terms: Map<string, TermIndex>): boolean {
  if (!phrase.every(({ term }) => terms.get(term)?.pages.has(page))) return false;
  let ends: number[] = [];
  return phrase.every((token, index) => {
    // Pairs of Chinese or Japanese characters overlap by one.
    const [least, most] =
      token.start < (phrase[index - 1]?.end ?? 0) ? [-1, -1] : [0, MAX_PHRASE_GAP];
    ends = placesOn(terms.get(token.term), page)
      .filter(
        ([start]) => !index || ends.some((end) => start - end >= least && start - end <= most)
      )
      .map(([, end]) => end);
    return ends.length > 0;
  });
}

/** The results list: Σ count × idf with idf = ln(N / pagesWithTerm) + 1, and 5 more for a quoted phrase. */
export function rankPages(
  query: Pick<Query, 'terms' | 'phrases'>,
  index: PostingsByTerm,
  pageCount: number
): { exact: boolean; pages: RankedPage[] } {
  const terms = new Map<string, TermIndex>();
  const scores = new Float64Array(pageCount + 1);
  const termsHeld = new Uint16Array(pageCount + 1);
  const found: number[] = [];
  for (const term of query.terms) {
    const postings = index.get(term) ?? [];
    const pages = pagesOf(postings);
    const idf = Math.log(pageCount / Math.max(pages.size, 1)) + 1;
    terms.set(term, { postings, pages, idf });
    pages.forEach((at, page) => {
      if (termsHeld[page] === 0) found.push(page);
      termsHeld[page] = (termsHeld[page] ?? 0) + 1;
      scores[page] = (scores[page] ?? 0) + (postings[at] ?? 0) * idf;
    });
  }
  for (const phrase of query.phrases) {
    for (const page of found) {
      if (holdsPhrase(phrase, page, terms)) scores[page] = (scores[page] ?? 0) + PHRASE_BONUS;
    }
  }

  // A typed array sorts in native code, which leaves few pages for the comparator.
  const cutOff = scores.slice().sort().at(-MAX_RESULTS) ?? 0;
  const pages = found
    .filter((page) => (scores[page] ?? 0) >= cutOff)
    .map((page) => ({ page, score: scores[page] ?? 0 }))
    .sort((a, b) => b.score - a.score || a.page - b.page)
    .slice(0, MAX_RESULTS)
    .map(({ page, score }) => ({
      page,
      score,
      terms: [...terms.values()].map((term) => ({ idf: term.idf, places: placesOn(term, page) })),
    }));
  return { exact: found.length > 0 && termsHeld.includes(query.terms.length), pages };
}
