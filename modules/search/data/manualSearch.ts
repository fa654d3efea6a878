import { MAX_ASK_PAGES, MAX_QUESTION_CHARS } from '@/constants/backend';
import type { Sql } from '@/lib/db/database';

import { unfinishedWord } from '../logic/completions';
import { isStopWord } from '../logic/concepts';
import { askKeys, pagesHolding } from '../logic/matching/askPages';
import { cardsOf } from '../logic/matching/cards';
import { rankMatches } from '../logic/matching/matches';
import { candidatesOf, keysOf } from '../logic/matching/passageIndex';
import { queryConcepts, readingsOf } from '../logic/matching/readings';
import { parseQuery } from '../logic/query';
import { rankPages } from '../logic/results';
import { snippetOf } from '../logic/snippet';
import type { KeyLimit, ManualSearch, SearchReply } from '../logic/types';
import { KEY_LIMITS } from '../logic/vocabulary/topics';

import { readIndex, readSearchPages } from './indexReads';

/** Doubtful passages leave at least one of Ask's pages to the wider ranking. */
const MAX_PASSAGE_PAGES = 3;

const pageNumbers = (list: { page: number }[]): number[] => list.map(({ page }) => page);

async function search(sql: Sql, manualId: string, typed: string): Promise<SearchReply> {
  const query = parseQuery(typed);
  const readings = readingsOf(query.text);
  const unfinished = unfinishedWord(query.text);
  const { index, pageCount, wordsStarting } = await readIndex(
    sql,
    manualId,
    [...query.terms, ...keysOf(readings)],
    unfinished?.prefix
  );
  const ranked = rankPages(query, index, pageCount);
  const candidates = candidatesOf(readings, index);
  const pages = await readSearchPages(
    sql,
    manualId,
    pageNumbers(ranked.pages),
    pageNumbers(candidates)
  );

  const best = cardsOf(rankMatches(candidates, pages, readings), readings);
  const results = ranked.pages.flatMap(({ page, score, terms }) => {
    const found = pages.get(page);
    return found ? { page, score, printed: found.printed, ...snippetOf(found.text, terms) } : [];
  });
  const isUnfinished = unfinished && !best.length && !ranked.exact;
  const completions = isUnfinished ? wordsStarting.map((word) => unfinished.before + word) : [];
  return { exact: ranked.exact, best, results, completions };
}

async function keyLimits(sql: Sql, manualId: string): Promise<KeyLimit[]> {
  const asked = KEY_LIMITS.map((limit) => ({ limit, readings: readingsOf(limit.query) }));
  const { index } = await readIndex(
    sql,
    manualId,
    asked.flatMap(({ readings }) => keysOf(readings))
  );
  const sought = asked.map((one) => ({ ...one, candidates: candidatesOf(one.readings, index) }));
  const pages = await readSearchPages(
    sql,
    manualId,
    [],
    sought.flatMap(({ candidates }) => pageNumbers(candidates))
  );
  return sought
    .filter(
      ({ candidates, readings }) =>
        cardsOf(rankMatches(candidates, pages, readings), readings).length
    )
    .map(({ limit }) => limit);
}

async function askPages(sql: Sql, manualId: string, question: string): Promise<number[]> {
  const query = parseQuery(question, MAX_QUESTION_CHARS);
  const terms = query.terms.filter((term) => !isStopWord(term));
  const readings = readingsOf(query.text);
  const names = [
    ...new Set([...queryConcepts(query.text), ...readings.flatMap(({ required }) => required)]),
  ];
  const { index, pageCount } = await readIndex(sql, manualId, [...terms, ...askKeys(names)]);
  const candidates = candidatesOf(readings, index);
  const matches = rankMatches(
    candidates,
    await readSearchPages(sql, manualId, [], pageNumbers(candidates)),
    readings
  );
  const matched = new Set([
    ...pageNumbers(cardsOf(matches, readings)),
    ...matches.map(({ page }) => page.pageNo),
  ]);
  const holding = pagesHolding(names, terms, index, pageCount);
  return [...new Set([...[...matched].slice(0, MAX_PASSAGE_PAGES), ...holding])].slice(
    0,
    MAX_ASK_PAGES
  );
}

/** Nothing is loaded up front: each query reads its own postings and pages, in two round trips. */
export function openSearch(sql: Sql, manualId: string): ManualSearch {
  return {
    search: (query) => search(sql, manualId, query),
    keyLimits: () => keyLimits(sql, manualId),
    askPages: (question) => askPages(sql, manualId, question),
  };
}
