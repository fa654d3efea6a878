import { namesTopic } from './matching/readings';
import { tokenize } from './tokens';

const MIN_PREFIX_CHARS = 2;

/** The last word, while the pilot may still be typing it. Numbers are never completed. */
export function unfinishedWord(query: string): { prefix: string; before: string } | null {
  const last = tokenize(query).findLast(({ isAlternative }) => !isAlternative);
  if (last?.end !== query.length || last.term.length < MIN_PREFIX_CHARS || last.term < 'a')
    return null;
  // VLO is not the start of VLOF.
  if (last.term.startsWith('v') && namesTopic(last.term)) return null;
  return { prefix: last.term, before: query.slice(0, last.start) };
}
