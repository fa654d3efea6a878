import { conceptSet } from '../concepts';
import type { Role } from '../structure/chapters';
import { ASIDE, type Passage } from '../structure/passages';
import { isValueWord, valueWord } from '../structure/values';
import { QUALIFIERS, RIVALS, SUBJECTS } from '../vocabulary/words';
import { NEUTRAL, type Reading } from './readings';

/** A passage with more doubt than this is no Best match. */
export const MAX_DOUBT = 3;

/** Where a wanted word was found, if not in the passage's own name for its value. */
const FOUND = { inHeading: 0.3, inOuterHeading: 0.7, afterValue: 1.2 };
/** A word in the passage's name that the query does not explain. */
const EXTRA = { qualifier: 0.25, word: 0.7, subject: 2.2 };
/** Words in brackets, in a heading or in running text say less of what a value is. */
const WEIGHT = { aside: 0.3, heading: 0.5, prose: 0.5 };
const KIND: Record<Passage['kind'], number> = { row: 0, heading: 0, sentence: 0.7, step: 1, cue: 1.5 };
const UNSAID_MAXIMUM = { inLimitations: 0.6, elsewhere: 1.4 };
const NO_UNIT = 0.8;

const SUBJECT = conceptSet(SUBJECTS);
const QUALIFIER = conceptSet(QUALIFIERS);
const RIVAL_GROUPS = RIVALS.map((group) => [...conceptSet(group)]);
/** A value's unit says these without the word. */
export const IMPLIED = new Set(['speed', 'weight', 'temperature', 'pressure', 'capacity', 'rpm', 'consumption', 'voltage', 'loadfactor', 'power']);

const listOf = (words = ''): string[] => (words ? words.split(' ') : []);
const plain = (word: string): string => (word.startsWith(ASIDE) ? word.slice(1) : word);

function extraDoubt(words: string[], reading: Reading): number {
  let doubt = 0;
  for (const word of new Set(words)) {
    const name = plain(word);
    if (isValueWord(name) || name.length < 2 || reading.welcome.has(name) || NEUTRAL.has(name)) continue;
    const cost = SUBJECT.has(name) ? EXTRA.subject : QUALIFIER.has(name) ? EXTRA.qualifier : EXTRA.word;
    doubt += name === word ? cost : cost * WEIGHT.aside;
  }
  return doubt;
}

function hasRival(wanted: string, words: string[], reading: Reading): boolean {
  return RIVAL_GROUPS.some((group) => group.includes(wanted) && words.some((word) => word !== wanted && group.includes(word) && !reading.welcome.has(word)));
}

/** The words that name the value at `at`, and the rest. In prose the name may come on either side. */
function nameOf(passage: Passage, words: string[], at: number, reading: Reading): { name: string[]; rest: string[] } {
  if (passage.kind === 'row') {
    return words.slice(0, at).some((word) => !isValueWord(word)) ? { name: words.slice(0, at), rest: words.slice(at) } : { name: words, rest: [] };
  }
  const names = words.map(plain);
  const places = reading.required.map((wanted) => {
    const before = names.lastIndexOf(wanted, at);
    return before >= 0 ? before : names.indexOf(wanted);
  }).filter((place) => place >= 0);
  // The word before the first wanted one may be what the sentence is really about.
  const from = passage.kind === 'step' ? 0 : Math.max(0, Math.min(at - 1, ...places) - 1);
  return { name: words.slice(from, Math.max(at + 1, ...places) + 1), rest: [] };
}

function wordDoubt(passage: Passage, name: string[], rest: string[], value: string | undefined, reading: Reading): number {
  const own = name.map(plain);
  const heading = listOf(passage.heading?.words);
  const near = [...heading, ...listOf(passage.columns?.words)];
  const outer = passage.context.flatMap(listOf);
  const said = name.filter((word) => !word.startsWith(ASIDE));
  if (said.some((word) => reading.never.has(word))) return Infinity;

  let doubt = extraDoubt(name, reading) * (passage.kind === 'sentence' ? WEIGHT.prose : 1);
  let borrowed = 0;
  for (const wanted of reading.required) {
    if (own.includes(wanted) || (IMPLIED.has(wanted) && value === `#${wanted}`)) continue;
    if (hasRival(wanted, said, reading)) return Infinity;
    borrowed += 1;
    if (near.includes(wanted)) doubt += FOUND.inHeading;
    else if (outer.includes(wanted) && !hasRival(wanted, heading, reading)) doubt += FOUND.inOuterHeading;
    else if (rest.some((word) => plain(word) === wanted)) doubt += FOUND.afterValue;
    else return Infinity;
  }
  const ownsWanted = reading.required.some((wanted) => own.includes(wanted) && !IMPLIED.has(wanted));
  if (passage.kind !== 'row' && !ownsWanted && (!value || !own.some((word) => reading.welcome.has(word)))) return Infinity;

  // A name such as "Maximum" says nothing by itself: the heading is then the name.
  const isGeneric = own.every((word) => isValueWord(word) || QUALIFIER.has(word) || NEUTRAL.has(word));
  if (isGeneric && heading.some((word) => reading.never.has(word))) return Infinity;
  const headingWords = isGeneric || borrowed ? heading : heading.filter((word) => SUBJECT.has(word));
  return doubt + extraDoubt(headingWords, reading) * WEIGHT.heading;
}

function boundDoubt(passage: Passage, words: string[], name: string[], role: Role, reading: Reading): number {
  if (!reading.wantsMaximum) return 0;
  const says = (list: string[], word: string): boolean => list.some((one) => plain(one) === word);
  if (says(name, 'maximum')) return 0;
  if (says(words, 'maximum') || says(words, 'redline')) return FOUND.inHeading;
  if (says(name, 'minimum') || says(name, 'idle')) return Infinity;
  if (says(listOf(passage.heading?.words), 'maximum') || says(listOf(passage.columns?.words), 'maximum')) return FOUND.inHeading;
  return role === 'limitations' ? UNSAID_MAXIMUM.inLimitations : UNSAID_MAXIMUM.elsewhere;
}

/** How doubtful it is that the passage states what the reading seeks; Infinity where it does not. */
export function doubtOf(passage: Passage, role: Role, reading: Reading): number {
  const words = listOf(passage.words);
  const opensProcedure = passage.kind === 'heading' || passage.kind === 'cue';
  if (opensProcedure !== (reading.seeks === 'procedure')) return Infinity;
  const base = reading.doubt + KIND[passage.kind];
  if (opensProcedure) return base + wordDoubt(passage, words, [], undefined, reading);

  let least = Infinity;
  for (const [at, value] of words.entries()) {
    if (!isValueWord(value)) continue;
    const fits = !reading.values.length || reading.values.includes(value);
    if (!fits && (value !== valueWord('bare') || passage.kind !== 'row')) continue;
    const { name, rest } = nameOf(passage, words, at, reading);
    least = Math.min(least, wordDoubt(passage, name, rest, value, reading) + boundDoubt(passage, words, name, role, reading) + (fits ? 0 : NO_UNIT));
    if (passage.kind === 'row' && fits) break;
  }
  return base + least;
}
