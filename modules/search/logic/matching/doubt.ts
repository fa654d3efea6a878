import type { Role } from '../structure/chapters';
import { listOf, opensProcedure, type Passage, unmarked } from '../structure/passage';
import { isValueWord, valueWord } from '../structure/values';

import { innerNamings, type Naming, openingNamings, proseNaming } from './namings';
import type { Reading } from './readings';
import { IMPLIED } from './wordClasses';
import { wordingDoubt } from './wording';

const KIND: Record<Passage['kind'], number> = {
  row: 0,
  heading: 0,
  sentence: 0.5,
  step: 1,
  cue: 1.5,
};
/** The query asks for a maximum and the name does not say so. A list of limits hardly needs to. */
const UNSAID_MAXIMUM = { saidNearby: 0.3, inLimitations: 0.6, inOwnRow: 1.4, elsewhere: 2.4 };
/** A bare number, by whether its own row names what is sought. */
const NO_UNIT = { named: 0.8, unnamed: 1.6 };
/** No bare number stands in for these. */
const WORDED = new Set([valueWord('grade'), valueWord('rule')]);

function maximumDoubt(passage: Passage, naming: Naming, role: Role, reading: Reading): number {
  const name = naming.name.map(unmarked);
  const all = listOf(passage.words).map(unmarked);
  const isMinimum = name.includes('minimum');
  if (
    name.includes('maximum') ||
    (!isMinimum && (name.includes('gross') || name.includes('rated')))
  )
    return 0;
  if (all.includes('maximum') || all.includes('redline')) return UNSAID_MAXIMUM.saidNearby;
  if (isMinimum || name.includes('idle')) return Infinity;
  if ([passage.heading, passage.columns].some((above) => above?.words.includes('maximum')))
    return UNSAID_MAXIMUM.saidNearby;
  if (role === 'limitations') return UNSAID_MAXIMUM.inLimitations;
  const isOwnRow =
    passage.kind === 'row' &&
    reading.required.every((wanted) => name.includes(wanted) || IMPLIED.has(wanted));
  return isOwnRow ? UNSAID_MAXIMUM.inOwnRow : UNSAID_MAXIMUM.elsewhere;
}

function bareNumberDoubt({ name }: Naming, { required, welcome, values }: Reading): number {
  if (!name.some((word) => welcome.has(word))) return NO_UNIT.unnamed;
  // With no unit to go by, "Oil temperature" is taken at its word, and is no oil capacity.
  const last = name[name.length - 1] ?? '';
  const isOther =
    IMPLIED.has(last) && !welcome.has(last) && !values.some((value) => value.endsWith(last));
  return isOther && name.some((word) => required.includes(word)) ? Infinity : NO_UNIT.named;
}

/** The least doubt over the passage's values of the right kind, and the ways of naming each. */
function valueDoubt(passage: Passage, role: Role, reading: Reading): number {
  const words = listOf(passage.words);
  const fits = (word: string): boolean =>
    reading.values.length ? reading.values.includes(word) : isValueWord(word);
  const takesBare =
    passage.kind !== 'sentence' && !reading.values.some((value) => WORDED.has(value));
  const firstFit = words.findIndex(fits);
  let least = Infinity;
  words.forEach((value, at) => {
    if (!fits(value) && !(takesBare && value === valueWord('bare'))) return;
    const opensRow = firstFit < 0 || at <= firstFit;
    const namings =
      passage.kind === 'row'
        ? [
            ...innerNamings(words, at, reading),
            ...(opensRow ? openingNamings(words, at, reading) : []),
          ]
        : [proseNaming(passage.kind, words, at, reading)];
    for (const naming of namings) {
      const wording = naming.doubt + wordingDoubt(passage, naming, value, reading);
      if (wording >= least) continue;
      const maximum = reading.wantsMaximum ? maximumDoubt(passage, naming, role, reading) : 0;
      least = Math.min(
        least,
        wording + maximum + (fits(value) ? 0 : bareNumberDoubt(naming, reading))
      );
    }
  });
  return least;
}

/** How doubtful it is that the passage states what the reading seeks; Infinity where it does not. */
export function doubtOf(passage: Passage, role: Role, reading: Reading): number {
  if (opensProcedure(passage) !== (reading.seeks === 'procedure')) return Infinity;
  const own = opensProcedure(passage)
    ? wordingDoubt(passage, { name: listOf(passage.words), rest: [], doubt: 0 }, null, reading)
    : valueDoubt(passage, role, reading);
  return reading.doubt + KIND[passage.kind] + own;
}
