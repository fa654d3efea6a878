import { isAside, listOf, type Passage, unmarked } from '../structure/passage';
import { isValueWord } from '../structure/values';

import { extraDoubt, subjectDoubt } from './extraWords';
import type { Naming } from './namings';
import type { Reading } from './readings';
import { IMPLIED, isSpecific, QUALIFIER, RIVAL_GROUPS } from './wordClasses';

/** The doubt of a wanted word that is not in the name itself, by where it was found. */
const FOUND = { inUnit: 0.2, inHeading: 0.3, inOuterHeading: 0.7, afterValue: 1.4 };
/** In prose, "this manoeuvre" near a speed is not the manoeuvring speed. */
const UNSAID_QUANTITY = 1.8;
/** The nearest heading is about something else. */
const ASTRAY = 0.9;
/** Extra words count for less in running text, in a heading, and least in a heading that is not needed. */
const WEIGHT = { prose: 0.5, heading: 0.5, background: 0.15 };
const SPECIAL_CASE = /^\W*(?:if|when)\b/i;
/** A name this short, such as "Red line", leaves it to the remark to say what the value is. */
const MAX_STUB_WORDS = 2;

/** A name, and all that stands around it. `said` is the name without its asides. */
type Setting = {
  passage: Passage;
  own: string[];
  said: string[];
  rest: string[];
  heading: string[];
  /** The heading and the column heads. */
  near: string[];
  outer: string[][];
};

function settingOf(passage: Passage, { name, rest }: Naming): Setting {
  const heading = listOf(passage.heading?.words);
  return {
    passage,
    own: name.map(unmarked),
    said: name.filter((word) => !isAside(word)),
    rest: rest.map(unmarked),
    heading,
    near: [...heading.map(unmarked), ...listOf(passage.columns?.words)],
    outer: passage.context.map(({ words }) => listOf(words).map(unmarked)),
  };
}

function hasRival(wanted: string, words: string[], { welcome }: Reading): boolean {
  return RIVAL_GROUPS.some(
    (group) =>
      group.includes(wanted) &&
      words.some((word) => word !== wanted && group.includes(word) && !welcome.has(word))
  );
}

/** The doubt of taking a wanted word from outside the name. */
function borrowingDoubt(wanted: string, setting: Setting, reading: Reading): number {
  const { said, rest, heading, near, outer } = setting;
  // Every checklist stands under some heading that says "check".
  if (hasRival(wanted, said, reading) || wanted === 'check') return Infinity;
  if (near.includes(wanted)) return FOUND.inHeading;
  const source = outer.find((words) => words.includes(wanted));
  if (source && !hasRival(wanted, heading, reading))
    return FOUND.inOuterHeading + subjectDoubt(source, reading) * WEIGHT.heading;
  const mayFollow = said.length <= MAX_STUB_WORDS || QUALIFIER.has(wanted);
  return mayFollow && rest.includes(wanted) ? FOUND.afterValue : Infinity;
}

/** "Maximum" under "When luggage brackets are installed" is a limit for that case alone. */
function specialCaseDoubt(
  { heading, context }: Passage,
  borrowed: string[],
  reading: Reading
): number {
  const lender = [heading, ...context].find((above) =>
    listOf(above?.words).some((word) => borrowed.includes(word))
  );
  return lender && SPECIAL_CASE.test(lender.text) ? extraDoubt(listOf(lender.words), reading) : 0;
}

function unitDoubt(quantity: string, { passage, near }: Setting, { required }: Reading): number {
  const isUnsaid = passage.kind === 'sentence' && required.length <= 2 && !near.includes(quantity);
  return FOUND.inUnit + (isUnsaid ? UNSAID_QUANTITY : 0);
}

/** The doubt from the heading, which is part of a name such as "Maximum" that says nothing by itself. */
function headingDoubt(setting: Setting, borrows: boolean, reading: Reading): number {
  const { passage, own, said, heading, near, outer } = setting;
  const isWanted = (word: string): boolean => reading.required.includes(word);
  const isBanned = (word: string): boolean => reading.never.has(word);
  const namesItself = said.some((word) => isWanted(word) && isSpecific(word));
  const ownsWanted = own.some((word) => isWanted(word) && !IMPLIED.has(word));
  const subjects = subjectDoubt(heading, reading) * WEIGHT.heading;
  const extras = extraDoubt(heading, reading);

  if (!namesItself && heading.some(isBanned)) return Infinity;
  const banned = heading.some(isBanned) && !heading.some(isWanted) ? ASTRAY : 0;
  if (namesItself && !borrows) return banned + subjects + extras * WEIGHT.background;
  if (ownsWanted) return banned + extras * WEIGHT.heading;

  // A heading such as "Power on" or "Maximum weight" leans in turn on the one above it.
  const leans = heading.every((word) => QUALIFIER.has(word));
  if (leans && !passage.columns && outer[0]?.some(isBanned)) return Infinity;
  const isAstray = borrows && !leans && !near.some(isWanted);
  if (isAstray && own.every(isValueWord)) return Infinity;
  return subjects + extras * WEIGHT.heading + (isAstray ? ASTRAY : 0);
}

/** How doubtful it is that these words name what the reading seeks. A title has no `value`. */
export function wordingDoubt(
  passage: Passage,
  naming: Naming,
  value: string | null,
  reading: Reading
): number {
  const setting = settingOf(passage, naming);
  const { own, said, near, outer } = setting;
  // An aside that supplies a wanted word must be taken whole.
  const isAsideUsed = reading.required.some((word) => own.includes(word) && !said.includes(word));
  if ((isAsideUsed ? own : said).some((word) => reading.never.has(word))) return Infinity;

  // "Maximum landing weight" is a maximum weight, but not the one that MTOW means.
  const isOutdone = (word: string): boolean => !own.includes(word) && hasRival(word, said, reading);
  if (value && [...reading.welcome].some(isOutdone)) return Infinity;

  const missing = reading.required.filter((wanted) => !own.includes(wanted));
  const quantity = missing.find((wanted) => IMPLIED.has(wanted) && wanted === value?.slice(1));
  const borrowed = missing.filter((wanted) => wanted !== quantity);
  // A unit alone names nothing, and only a table's row may take its whole name from above.
  if (quantity && reading.required.length === 1 && ![near, ...outer].flat().includes(quantity))
    return Infinity;
  const isOwn = (word: string): boolean =>
    value ? reading.welcome.has(word) : reading.required.includes(word) && !IMPLIED.has(word);
  if (passage.kind !== 'row' && !own.some(isOwn)) return Infinity;

  return (
    extraDoubt(naming.name, reading) * (passage.kind === 'sentence' ? WEIGHT.prose : 1) +
    (quantity ? unitDoubt(quantity, setting, reading) : 0) +
    borrowed.reduce((sum, wanted) => sum + borrowingDoubt(wanted, setting, reading), 0) +
    specialCaseDoubt(passage, borrowed, reading) +
    headingDoubt(setting, borrowed.length > 0, reading)
  );
}
