import type { Token } from './tokens';
import type { Highlight } from './types';

/**
 * Where a term stands in a manual, as a flat list: a page, the term's count on it, that many
 * places, then the next page. Flat lists join by concatenation and parse in native code.
 */
export type Postings = number[];

export type PostingsByTerm = Map<string, Postings>;

/** A place packs a token's offset and length. No word is longer, so the cap only clips a highlight. */
const LENGTHS = 64;

export function addPagePostings(index: PostingsByTerm, pageNo: number, tokens: Token[]): void {
  const countAt = new Map<string, number>();
  for (const { term, start, end } of tokens) {
    let postings = index.get(term);
    if (!postings) index.set(term, (postings = []));
    let at = countAt.get(term);
    if (at === undefined) countAt.set(term, (at = postings.push(pageNo, 0) - 1));
    postings[at] = postings.push(start * LENGTHS + Math.min(end - start, LENGTHS - 1)) - at - 1;
  }
}

/** For each page that holds the term, the position of its count in the list. */
export function pagesOf(postings: Postings): Map<number, number> {
  const pages = new Map<number, number>();
  for (let at = 1; at < postings.length; at += (postings[at] ?? 0) + 2)
    pages.set(postings[at - 1] ?? 0, at);
  return pages;
}

export function placesAt(postings: Postings, at: number | undefined): Highlight[] {
  if (at === undefined) return [];
  return postings.slice(at + 1, at + 1 + (postings[at] ?? 0)).map((place) => {
    const start = Math.floor(place / LENGTHS);
    return [start, start + (place % LENGTHS)];
  });
}
