import type { Concept } from '../concepts';
import { type Measure, unitAfter } from '../vocabulary/units';

/** Among a passage's words, a value stands as this sign and its measure: "#speed". */
const VALUE_SIGN = '#';

export const valueWord = (measure: Measure): string => VALUE_SIGN + measure;
export const isValueWord = (word: string): boolean => word.startsWith(VALUE_SIGN);

const GRADE = /^(?:\d{2,3}ll|ul\d\d|avga|avgas|moga|mogas|en228|ron|aki|sae|jp\d?|api|\d+w\d*|mil)$/;
const RULES = new Set(['prohibited']);
/** What stands before a number that fills a cell, follows a leader or a colon, or carries a sign. */
const OPENS_CELL = /(?:\t|\.\.\.|[:=]|\)) ?[-+−–±~<>≤≥]? ?$|[a-z.] [+−–-] ?$|\+$/;
const FILLS_CELL = /^(?:$|[\t\n*]| ?[-–/:(+] ?[\d(+a-z]| to | at | ,|, \d| [-+−–]?\d)/;
/** "Over a 50 ft obstacle" names a distance, and is not one. */
const OBSTACLE = /^\.?\)?(?:\s\(\d+ ?\w+\))?\s(?:obs|barrier|screen)/i;
const REFERENCE = /(?:page|section|chapter|para(?:graph)?|figure|fig|table|see|rev|no|item|step)\.?\s$/i;

function isBareValue(text: string, start: number, end: number): boolean {
  const before = text.slice(Math.max(0, start - 10), start);
  if (!FILLS_CELL.test(text.slice(end, end + 5)) || REFERENCE.test(before)) return false;
  // With a leader or a tab lost, a value is still the last thing on its line.
  return OPENS_CELL.test(before) || (/[a-z.] $/.test(before) && /^[\t\n]?$/.test(text.charAt(end)));
}

/** Turns each number into a value word, and drops its unit and the numbers that state nothing. */
export function markValues(text: string, concepts: Concept[]): Concept[] {
  const words: Concept[] = [];
  let unitEnd = 0;
  for (const concept of concepts) {
    const { name, start } = concept;
    if (start < unitEnd) continue;
    if (GRADE.test(name)) words.push({ ...concept, name: valueWord('grade') }, concept);
    else if (RULES.has(name)) words.push({ ...concept, name: valueWord('rule') });
    else if (name >= ':') words.push(concept);
    else {
      const end = concept.end - (/[^\d.]*$/.exec(name)?.[0].length ?? 0);
      const isCode = /[A-Za-z]-$/.test(text.slice(Math.max(0, start - 2), start));
      const unit = isCode ? null : unitAfter(text, end);
      unitEnd = unit?.end ?? 0;
      if (unit && OBSTACLE.test(text.slice(unit.end, unit.end + 24))) continue;
      if (unit) words.push({ name: valueWord(unit.measure), start, end: unit.end });
      else if (end === concept.end && isBareValue(text, start, end)) words.push({ name: valueWord('bare'), start, end });
    }
  }
  return words;
}
