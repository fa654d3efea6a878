import { conceptSet } from '../concepts';
import type { Role } from '../structure/chapters';
import { ASIDE, opensProcedure, type Passage } from '../structure/passages';
import { isValueWord, valueWord } from '../structure/values';
import { EVENTS, QUALIFIERS, RIVALS, SUBJECTS } from '../vocabulary/words';
import { NEUTRAL, type Reading } from './readings';

/** Where a wanted word was found, if not in the passage's own name for its value. */
const FOUND = { inHeading: 0.3, inOuterHeading: 0.7, inUnit: 0.2, afterValue: 1.4 };
/**
 * A word in the passage's name that the query does not explain. One before the wanted words may
 * change their meaning ("restart altitude"); one after them is mostly a condition ("at idle").
 */
const EXTRA = { qualifier: 0.25, condition: 0.45, modifier: 0.9, subject: 2.2 };
/** Words in brackets, in a heading or in running text say less of what a value is. */
const WEIGHT = { aside: 0.3, heading: 0.5, background: 0.15, prose: 0.5, title: 0.65 };
const KIND: Record<Passage['kind'], number> = { row: 0, heading: 0, sentence: 0.5, step: 1, cue: 1.5 };
const UNSAID_MAXIMUM = { inLimitations: 0.6, inOwnRow: 1.4, elsewhere: 2.4 };
/** In prose, "this manoeuvre" near a speed is not the manoeuvring speed. */
const UNSAID_QUANTITY = 1.8;
/** A name this short, such as "Red line", leaves it to the remark to say what the value is. */
const MAX_STUB_WORDS = 2;
/** A name in the middle of a row, or after the value in a sentence, is less surely that value's. */
const OUT_OF_PLACE = 0.9;
const NO_UNIT = 0.8;

const SUBJECT = conceptSet(SUBJECTS);
const EVENT = conceptSet(EVENTS);
/** No bare number stands in for these. */
const WORDED = new Set([valueWord('grade'), valueWord('rule')]);
/** "Gear up" after the name of a speed is its condition, not its subject. */
const POSITIONS = conceptSet('extend retract');
const QUALIFIER = conceptSet(QUALIFIERS);
const RIVAL_GROUPS = RIVALS.map((group) => [...conceptSet(group)]);
/** A value's unit says these without the word. */
export const IMPLIED = new Set(['speed', 'weight', 'temperature', 'pressure', 'capacity', 'rpm', 'consumption', 'voltage', 'loadfactor', 'power']);

export const isSubject = (word: string): boolean => SUBJECT.has(word);

const listOf = (words = ''): string[] => (words ? words.split(' ') : []);
const plain = (word: string): string => (word.startsWith(ASIDE) ? word.slice(1) : word);

function extraCost(name: string, isModifier: boolean, { seeks }: Reading): number {
  if (seeks === 'procedure' && EVENT.has(name)) return EXTRA.subject;
  if (QUALIFIER.has(name)) return EXTRA.qualifier;
  const cost = SUBJECT.has(name) ? EXTRA.subject : isModifier ? EXTRA.modifier : EXTRA.condition;
  // A procedure's title describes a situation, and is wordier than the name of a limit.
  return seeks === 'procedure' && !(isModifier && SUBJECT.has(name)) && name !== 'test' ? cost * WEIGHT.title : cost;
}

function extraDoubt(words: string[], reading: Reading): number {
  let doubt = 0;
  const lastWanted = words.findLastIndex((word) => reading.required.includes(word));
  for (const [at, word] of words.entries()) {
    const name = plain(word);
    if (words.indexOf(word) < at) continue;
    if (isValueWord(name) || name.length < 2 || reading.welcome.has(name) || NEUTRAL.has(name)) continue;
    const isConfiguration = at > lastWanted && POSITIONS.has(plain(words[at + 1] ?? ''));
    const cost = isConfiguration ? EXTRA.qualifier : extraCost(name, at < lastWanted, reading);
    doubt += name === word ? cost : cost * WEIGHT.aside;
  }
  return doubt;
}

/** "Gearbox" over "Oil temperature" makes it another limit. "Fuel and oil" over it does not. */
function subjectDoubt(heading: string[], reading: Reading): number {
  const subjects = heading.filter((word) => isSubject(word) || EVENT.has(word));
  const isList = subjects.some((word) => reading.required.includes(word)) && heading.length === subjects.length;
  return isList ? 0 : extraDoubt(subjects, reading) * WEIGHT.heading;
}

function hasRival(wanted: string, words: string[], reading: Reading): boolean {
  return RIVAL_GROUPS.some((group) => group.includes(wanted) && words.some((word) => word !== wanted && group.includes(word) && !reading.welcome.has(word)));
}

/** Words that may be the name of a value, the words left over, and the doubt of reading them so. */
type Naming = { name: string[]; rest: string[]; doubt: number };

/** A row is named by the words before its first value, and a later value also by those just before it. */
function rowNamings(words: string[], at: number, isLater: boolean, reading: Reading): Naming[] {
  const before = words.slice(0, at);
  const local = before.slice(before.findLastIndex(isValueWord) + 1).slice(-reading.required.length - 1);
  const isNamedHere = local.length < before.length && before.some(isValueWord) && reading.required.every((wanted) => local.includes(wanted));
  const namings = isNamedHere ? [{ name: local, rest: [], doubt: OUT_OF_PLACE }] : [];
  if (isLater) return namings;
  // A row that opens with its value is named by what follows, or else by its heading alone.
  if (before.every(isValueWord)) namings.push({ name: words, rest: [], doubt: 0 });
  return [...namings, { name: before, rest: words.slice(at), doubt: before.length ? 0 : FOUND.inHeading }];
}

/** In prose the name may come on either side of the value, and reaches as far as the wanted words do. */
function proseNaming(passage: Passage, words: string[], at: number, reading: Reading): Naming {
  // "Maximum" and "speed" could be said of anything, so the whole sentence must bear them out.
  if (!namesItself(reading.required, reading)) return { name: words, rest: [], doubt: 0 };
  const names = words.map(plain);
  const places = reading.required
    .map((wanted) => {
      const before = names.lastIndexOf(wanted, at);
      return before >= 0 ? before : names.indexOf(wanted);
    })
    .filter((place) => place >= 0);
  // The word before the first wanted one may be what the sentence is really about.
  const first = Math.min(at - 1, ...places);
  const from = passage.kind === 'step' ? words.slice(0, Math.max(first, 0)).findLastIndex(isValueWord) + 1 : Math.max(0, first - 1);
  const name = words.slice(from, Math.max(at + 1, ...places) + 1);
  // A value of the same kind that comes between them has the better claim to the name.
  const isClaimed = words.slice(Math.max(...places), at).includes(words[at] ?? '');
  const isAfter = places.length > 0 && places.every((place) => place > at);
  return { name, rest: [], doubt: isAfter || isClaimed ? OUT_OF_PLACE : 0 };
}

function wordDoubt(passage: Passage, name: string[], rest: string[], value: string | undefined, reading: Reading): number {
  const own = name.map(plain);
  const heading = listOf(passage.heading?.words);
  const near = [...heading.map(plain), ...listOf(passage.columns?.words)];
  const outer = passage.context.map((words) => listOf(words).map(plain));
  const said = name.filter((word) => !word.startsWith(ASIDE));
  if (said.some((word) => reading.never.has(word))) return Infinity;

  let doubt = extraDoubt(name, reading) * (passage.kind === 'sentence' ? WEIGHT.prose : 1);
  let borrowed = 0;
  for (const wanted of reading.required) {
    if (own.includes(wanted)) continue;
    if (IMPLIED.has(wanted) && value === `#${wanted}`) {
      if (passage.kind === 'sentence' && reading.required.length <= 2 && !near.includes(wanted)) doubt += UNSAID_QUANTITY;
      doubt += FOUND.inUnit;
      continue;
    }
    if (hasRival(wanted, said, reading) || (!value && wanted === 'check')) return Infinity;
    borrowed += 1;
    const source = outer.find((words) => words.includes(wanted));
    if (near.includes(wanted)) doubt += FOUND.inHeading;
    else if (source && !hasRival(wanted, heading, reading)) doubt += FOUND.inOuterHeading + subjectDoubt(source, reading);
    else if ((said.length <= MAX_STUB_WORDS || QUALIFIER.has(wanted)) && rest.some((word) => plain(word) === wanted)) doubt += FOUND.afterValue;
    else return Infinity;
  }
  const ownsWanted = reading.required.some((wanted) => own.includes(wanted) && !IMPLIED.has(wanted));
  if (passage.kind !== 'row' && !ownsWanted && (!value || !own.some((word) => reading.welcome.has(word)))) return Infinity;

  const isUnderOther = heading.some((word) => reading.never.has(word));
  if (isUnderOther && !heading.some((word) => reading.required.includes(word))) doubt += EXTRA.modifier;
  if (borrowed && !ownsWanted && !near.some((word) => reading.required.includes(word)) && !QUALIFIER.has(heading[0] ?? 'maximum')) doubt += OUT_OF_PLACE;
  if (namesItself(said, reading) && !borrowed) return doubt + subjectDoubt(heading, reading) + extraDoubt(heading, reading) * WEIGHT.background;

  // A name such as "Maximum" says nothing by itself: the heading is then part of the name.
  if (isUnderOther && !namesItself(said, reading)) return Infinity;
  if (!ownsWanted && outer[0]?.some((word) => reading.never.has(word)) && !passage.columns && heading.every((word) => QUALIFIER.has(word))) return Infinity;
  return doubt + extraDoubt(heading, reading) * WEIGHT.heading + subjectDoubt(heading, reading) * Number(!ownsWanted);
}

/** Whether the words say what they are about, as "Maximum" and "Maximum weight" do not. */
function namesItself(words: string[], reading: Reading): boolean {
  return words.some((word) => reading.required.includes(word) && word !== 'maximum' && word !== 'minimum' && word !== 'redline' && !IMPLIED.has(word));
}

function boundDoubt(passage: Passage, words: string[], name: string[], role: Role, reading: Reading): number {
  if (!reading.wantsMaximum) return 0;
  const says = (list: string[], word: string): boolean => list.some((one) => plain(one) === word);
  if (says(name, 'maximum') || ((says(name, 'gross') || says(name, 'rated')) && !says(name, 'minimum'))) return 0;
  if (says(words, 'maximum') || says(words, 'redline')) return FOUND.inHeading;
  if (says(name, 'minimum') || says(name, 'idle')) return Infinity;
  if (says(listOf(passage.heading?.words), 'maximum') || says(listOf(passage.columns?.words), 'maximum')) return FOUND.inHeading;
  if (role === 'limitations') return UNSAID_MAXIMUM.inLimitations;
  const isOwnRow = passage.kind === 'row' && reading.required.every((wanted) => says(name, wanted) || IMPLIED.has(wanted));
  return isOwnRow ? UNSAID_MAXIMUM.inOwnRow : UNSAID_MAXIMUM.elsewhere;
}

/** How doubtful it is that the passage states what the reading seeks; Infinity where it does not. */
export function doubtOf(passage: Passage, role: Role, reading: Reading): number {
  const words = listOf(passage.words);
  if (opensProcedure(passage) !== (reading.seeks === 'procedure')) return Infinity;
  const base = reading.doubt + KIND[passage.kind];
  if (opensProcedure(passage)) return base + wordDoubt(passage, words, [], undefined, reading);

  let least = Infinity;
  let hasFitted = false;
  for (const [at, value] of words.entries()) {
    if (!isValueWord(value)) continue;
    const fits = !reading.values.length || reading.values.includes(value);
    const mayLackUnit = value === valueWord('bare') && passage.kind !== 'sentence' && !reading.values.some((one) => WORDED.has(one));
    if (!fits && !mayLackUnit) continue;
    const namings = passage.kind === 'row' ? rowNamings(words, at, hasFitted, reading) : [proseNaming(passage, words, at, reading)];
    for (const { name, rest, doubt } of namings) {
      // With no unit to go by, a row that names another quantity is taken at its word.
      if (!fits && name.some((word) => IMPLIED.has(word) && !reading.welcome.has(word) && !reading.values.includes(`#${word}`)) && !namesItself(name.slice(-1), reading) && !name.some((word) => /^v/.test(word))) continue;
      const wording = wordDoubt(passage, name, rest, value, reading);
      if (wording < least) least = Math.min(least, wording + doubt + boundDoubt(passage, words, name, role, reading) + (fits ? 0 : NO_UNIT * (name.some((word) => reading.welcome.has(word)) ? 1 : 2)));
    }
    hasFitted ||= fits;
  }
  return base + least;
}
