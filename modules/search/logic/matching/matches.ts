import type { PagePassages, Passage } from '../structure/passage';

import { doubtOf } from './doubt';
import { type Candidate, placeCost } from './passageIndex';
import type { Reading } from './readings';

export type SearchPage = PagePassages & { pageNo: number; printed: string | null; text: string };

/** A passage under the reading that suits it best. `cost` orders matches: doubt, and where it stands. */
export type Match = {
  page: SearchPage;
  place: number;
  passage: Passage;
  reading: Reading;
  doubt: number;
  cost: number;
};

/** The bar for every card. One word about another subject, with any other doubt, is over it. */
const MAX_DOUBT = 3.1;
/** A supplement applies only to some aircraft, so the manual's own limit comes first. */
export const SUPPLEMENT_COST = 1.5;

/** An unlikely place makes a passage less sure, as well as later in the order. */
export const isSure = ({ doubt, passage, page }: Match): boolean =>
  doubt + placeCost(passage, page) / 2 <= MAX_DOUBT;

export function matchAt(page: SearchPage, place: number, readings: Reading[]): Match | undefined {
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
export function rankMatches(
  candidates: Candidate[],
  pages: Map<number, SearchPage>,
  readings: Reading[]
): Match[] {
  return candidates
    .flatMap(({ page, place }) => {
      const found = pages.get(page);
      return (found && matchAt(found, place, readings)) ?? [];
    })
    .sort((a, b) => a.cost - b.cost || a.page.pageNo - b.page.pageNo || a.place - b.place);
}
