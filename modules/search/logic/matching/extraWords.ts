import { conceptSet } from '../concepts';
import { isAside, unmarked } from '../structure/passage';
import { isValueWord } from '../structure/values';

import type { Reading } from './readings';
import { EVENT, NEUTRAL, QUALIFIER, SUBJECT } from './wordClasses';

/**
 * The doubt of a word that the query does not explain. One before the wanted words may change their
 * meaning ("restart altitude"); one after them is mostly a condition ("at idle").
 */
const EXTRA = { qualifier: 0.25, condition: 0.45, modifier: 0.9, subject: 2.2 };
const ASIDE_WEIGHT = 0.3;
/** A procedure's title describes a situation, and is wordier than the name of a limit. */
const TITLE_WEIGHT = 0.65;
/** "Gear up" after the name of a speed is its condition, not its subject. */
const POSITIONS = conceptSet('extend retract');

function extraCost(name: string, isModifier: boolean, { seeks }: Reading): number {
  if (seeks === 'procedure' && EVENT.has(name)) return EXTRA.subject;
  if (QUALIFIER.has(name)) return EXTRA.qualifier;
  if (SUBJECT.has(name) && isModifier) return EXTRA.subject;
  const cost = SUBJECT.has(name) ? EXTRA.subject : isModifier ? EXTRA.modifier : EXTRA.condition;
  return seeks === 'procedure' ? cost * TITLE_WEIGHT : cost;
}

/** The doubt from all that a name says beyond what was asked. */
export function extraDoubt(words: string[], reading: Reading): number {
  const lastWanted = words.findLastIndex((word) => reading.required.includes(word));
  let doubt = 0;
  words.forEach((word, at) => {
    const name = unmarked(word);
    if (
      isValueWord(name) ||
      reading.welcome.has(name) ||
      NEUTRAL.has(name) ||
      words.indexOf(word) < at
    )
      return;
    if (name.length === 1) {
      // A stray letter means nothing, but "ECU B" is not "ECU A".
      const designates =
        reading.seeks === 'procedure' && reading.required.includes(words[at - 1] ?? '');
      doubt += designates ? EXTRA.subject : 0;
      return;
    }
    const isConfiguration = at > lastWanted && POSITIONS.has(unmarked(words[at + 1] ?? ''));
    const cost = isConfiguration ? EXTRA.qualifier : extraCost(name, at < lastWanted, reading);
    doubt += isAside(word) ? cost * ASIDE_WEIGHT : cost;
  });
  return doubt;
}

/** "Gearbox" over "Oil temperature" makes it another limit. "Fuel and oil" over it does not. */
export function subjectDoubt(heading: string[], reading: Reading): number {
  const subjects = heading.filter((word) => SUBJECT.has(word) || EVENT.has(word));
  const isList =
    heading.length === subjects.length && subjects.some((word) => reading.required.includes(word));
  return isList ? 0 : extraDoubt(subjects, reading);
}
