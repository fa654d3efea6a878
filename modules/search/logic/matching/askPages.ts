import { MAX_ASK_PAGES } from '@/constants/backend';

import { pagesOf, type PostingsByTerm } from '../postings';

import { conceptKey, costOfPosting, pageOfPosting } from './passageIndex';

/** A word in running text says less of a page than one in a heading or beside a value. */
const IN_TEXT_WEIGHT = 0.5;

export const askKeys = (names: string[]): string[] =>
  names.flatMap((name) => [conceptKey('value', name), conceptKey('procedure', name)]);

/**
 * Pages by how much of the question they hold, rare words counting for more. A word counts once,
 * so that a page which repeats "engine" does not beat one that has the rest of the question too.
 */
export function pagesHolding(
  names: string[],
  terms: string[],
  index: PostingsByTerm,
  pageCount: number
): number[] {
  const scores = new Map<number, number>();
  const add = (weights: Map<number, number>): void => {
    const idf = Math.log(1 + pageCount / Math.max(weights.size, 1));
    weights.forEach((weight, page) => scores.set(page, (scores.get(page) ?? 0) + weight * idf));
  };
  for (const name of names) {
    const weights = new Map<number, number>();
    for (const posting of askKeys([name]).flatMap((key) => index.get(key) ?? [])) {
      const page = pageOfPosting(posting);
      weights.set(page, Math.max(weights.get(page) ?? 0, 1 - costOfPosting(posting) / 2));
    }
    add(weights);
  }
  for (const term of terms) {
    const postings = index.get(term) ?? [];
    add(
      new Map(
        [...pagesOf(postings)].map(([page, at]) => [
          page,
          IN_TEXT_WEIGHT * (1 - 0.5 / (1 + (postings[at] ?? 0))),
        ])
      )
    );
  }
  return [...scores]
    .sort((a, b) => b[1] - a[1] || a[0] - b[0])
    .slice(0, MAX_ASK_PAGES)
    .map(([page]) => page);
}
