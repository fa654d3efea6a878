import { conceptNames, conceptSet } from '../concepts';
import { MEASURES_OF } from '../vocabulary/units';
import {
  EVENTS,
  NEUTRAL_WORDS,
  PROCEDURE_WORDS,
  QUALIFIERS,
  RIVALS,
  SUBJECTS,
} from '../vocabulary/words';

// The vocabulary's lists, as sets of concepts.
export const NEUTRAL = conceptSet(NEUTRAL_WORDS);
export const SUBJECT = conceptSet(SUBJECTS);
export const QUALIFIER = conceptSet(QUALIFIERS);
export const EVENT = conceptSet(EVENTS);
export const PROCEDURAL = conceptSet(`${EVENTS} ${PROCEDURE_WORDS}`);
export const RIVAL_GROUPS = RIVALS.map((group) => [...conceptSet(group)]);
export const QUANTITIES = new Map(
  Object.entries(MEASURES_OF).flatMap(([word, measures]) =>
    conceptNames(word).map((name) => [name, measures])
  )
);

/** A value's unit says these without the word. Each is also the name of its measure. */
export const IMPLIED = conceptSet(
  'speed weight temperature pressure capacity rpm consumption voltage loadfactor power'
);

const BOUNDS = conceptSet('maximum minimum redline');

/** Whether a word says what a limit is about, as "maximum" and "weight" do not. */
export const isSpecific = (word: string): boolean => !BOUNDS.has(word) && !IMPLIED.has(word);
