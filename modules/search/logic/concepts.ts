import type { Token } from './tokens';
import {
  EVENTS,
  NEUTRAL_WORDS,
  QUALIFIERS,
  STOP_WORDS,
  SUBJECTS,
  SYNONYMS,
} from './vocabulary/words';

/** What a word or phrase means, whichever way it is spelt, and where it stands in the text. */
export type Concept = { name: string; start: number; end: number };

type Phrase = { stems: string[]; names: string[] };

/** Their endings change their sense: an engine that is firing is not on fire. */
const KEPT_WHOLE = new Set([
  'firing',
  'lighting',
  'lowered',
  'lowering',
  'loading',
  'rated',
  'rating',
]);

/**
 * Strips inflections only. A full stemmer such as Porter's would merge "alternator" with
 * "alternate" and "generator" with "general".
 */
function strip(term: string): string {
  if (term.length < 4 || term < 'a' || KEPT_WHOLE.has(term)) return term;
  const singular = term.replace(/ies$/, 'y').replace(/([^su])s$/, '$1');
  const base = singular.replace(/^(.*[aeiouy].*?)(?:ing|([^e])ed)$/, '$1$2');
  if (base.length < 3) return singular;
  // A final e goes, but for a word such as "dive" or "rate", which "dived" and "rates" come back to.
  const bare = base === singular ? base.replace(/(...)e$/, '$1') : base;
  if (bare !== singular && /^[^aeiou][aeiou][^aeiouwxy]$/.test(bare)) return `${bare}e`;
  return base === singular ? bare : base.replace(/([gmnpt])\1$/, '$1');
}

const MAX_REMEMBERED_WORDS = 20_000;

/** A manual uses the same few thousand words over and over. */
function remembered<Result>(work: (term: string) => Result): (term: string) => Result {
  const results = new Map<string, Result>();
  return (term) => {
    let result = results.get(term);
    if (result === undefined) {
      if (results.size > MAX_REMEMBERED_WORDS) results.clear();
      results.set(term, (result = work(term)));
    }
    return result;
  };
}

const stemOf = remembered(strip);

/** By first stem, longest first. */
const PHRASES = new Map<string, Phrase[]>();

function define(phrase: string, names: string[]): void {
  const phraseStems = phrase.split(' ').map(stemOf);
  const [first = ''] = phraseStems;
  const known = PHRASES.get(first) ?? [];
  known.push({ stems: phraseStems, names });
  PHRASES.set(
    first,
    known.sort((a, b) => b.stems.length - a.stems.length)
  );
}

for (const [meaning, phrases] of Object.entries(SYNONYMS)) {
  const names = meaning.split(' ');
  for (const phrase of phrases ? phrases.split(', ') : []) define(phrase, names);
}
// A concept keeps its dictionary spelling, so that rules can name it.
for (const name of new Set(Object.keys(SYNONYMS).flatMap((meaning) => meaning.split(' '))))
  define(name, [name]);

const STOP = new Set(STOP_WORDS.split(/\s+/));

export const isStopWord = (term: string): boolean => STOP.has(term);

const MIN_JOINED_LETTERS = 7;
const MIN_PART_LETTERS = 4;
const KNOWN = new Set([
  ...PHRASES.keys(),
  ...`${SUBJECTS} ${QUALIFIERS} ${EVENTS} ${NEUTRAL_WORDS}`.split(/\s+/).map(stemOf),
]);

/** OCR joins words. Where an unknown word is two known ones, this is where they part; else 0. */
const jointOf = remembered((term): number => {
  if (term.length < MIN_JOINED_LETTERS || KNOWN.has(stemOf(term))) return 0;
  for (let at = 2; at < term.length - 1; at += 1) {
    const parts = [term.slice(0, at), term.slice(at)];
    if (!parts.every((part) => STOP.has(part) || (part.length > 2 && KNOWN.has(strip(part)))))
      continue;
    if (parts.some((part) => part.length >= MIN_PART_LETTERS && !STOP.has(part))) return at;
  }
  return 0;
});

function parted(word: Token): Token | Token[] {
  const { term, start } = word;
  const at = jointOf(term);
  if (!at || word.end - start !== term.length) return word;
  return [
    { ...word, term: term.slice(0, at), end: start + at },
    { ...word, term: term.slice(at), start: start + at },
  ];
}

/** One reading of the text: a word split by a line break or by letter-spacing is taken whole. */
function wordsOf(text: string, tokens: Token[]): Token[] {
  const words: Token[] = [];
  let covered = 0;
  for (const token of tokens) {
    if (!token.isAlternative) {
      if (token.end > covered) words.push(token);
      continue;
    }
    const written = text.slice(token.start, token.end);
    const first = words[words.length - 1];
    const isSplit = /-\s/.test(written) && !PHRASES.has(stemOf(first?.term ?? ''));
    if (
      token.term < 'a' ||
      !(isSplit || /^(?:\S ){3}/.test(written) || PHRASES.has(stemOf(token.term)))
    )
      continue;
    while ((words[words.length - 1]?.start ?? -1) >= token.start) words.pop();
    words.push(token);
    covered = token.end;
  }
  return words;
}

function readConcepts(words: Pick<Token, 'term' | 'start' | 'end'>[], text: string): Concept[] {
  const wordStems = words.map(({ term }) => stemOf(term));
  const concepts: Concept[] = [];
  let next = 0;
  words.forEach(({ term, start, end }, at) => {
    if (at < next) return;
    const stem = wordStems[at] ?? term;
    const phrase = PHRASES.get(stem)?.find(
      ({ stems: wanted }) =>
        wanted.length === 1 ||
        (wanted.every((one, offset) => wordStems[at + offset] === one) &&
          !/\t|\.\.|[,;:]/.test(text.slice(start, words[at + wanted.length - 1]?.start)))
    );
    if (phrase) {
      next = at + phrase.stems.length;
      for (const name of phrase.names)
        concepts.push({ name, start, end: words[next - 1]?.end ?? end });
    } else if (!STOP.has(term)) {
      concepts.push({ name: term < 'a' ? term : stem, start, end });
    }
  });
  return concepts;
}

export function conceptsOf(text: string, tokens: Token[]): Concept[] {
  return readConcepts(wordsOf(text, tokens).flatMap(parted), text);
}

/** The concepts of a phrase from the vocabulary, which needs no normalising. */
export function conceptNames(phrase: string): string[] {
  const words = phrase.split(' ').map((term) => ({ term, start: 0, end: 0 }));
  return readConcepts(words, '').map(({ name }) => name);
}

/** The concepts of a list of single words. */
export function conceptSet(words = ''): Set<string> {
  return new Set(words.split(/\s+/).filter(Boolean).flatMap(conceptNames));
}
