import { MAX_QUERY_CHARS } from '@/constants/limits';

import { type Token, tokenize } from './tokens';

export type Query = { text: string; terms: string[]; phrases: Token[][] };

/** Phone keyboards turn a straight quote into whichever the language uses. */
const QUOTED = /["“”„«»]([^"“”„«»]+)["“”„«»]/g;

const usualReading = (text: string): Token[] =>
  tokenize(text).filter((token) => !token.isAlternative);

export function parseQuery(typed: string, maxChars = MAX_QUERY_CHARS): Query {
  const text = typed.slice(0, maxChars);
  return {
    text,
    terms: [...new Set(usualReading(text).map(({ term }) => term))],
    phrases: [...text.matchAll(QUOTED)]
      .map(([, phrase = '']) => usualReading(phrase))
      .filter(({ length }) => length),
  };
}
