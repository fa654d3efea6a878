import type { Concept } from '../concepts';
import { type Measure, unitAfter } from '../vocabulary/units';

/** Among a passage's words, a value stands as this sign and its measure: "#speed". */
const VALUE_SIGN = '#';

export const valueWord = (measure: Measure): string => VALUE_SIGN + measure;
export const isValueWord = (word: string): boolean => word.startsWith(VALUE_SIGN);

const GRADE = /^(?:\d{2,3}ll|ul\d\d|avgas?|mogas?|en228|ron|aki|sae|jp\d?|jet|api|\d+w\d+|mil)$/;
const OCTANE_PAIR = /^(?:80\/87|91\/9[68]|100\/130)\b/;
/** What OCR makes of a row of dots. */
const MISREAD_LEADER = /^(?:e+|ss|[ces]{4,}|(?=.*(?:eee|ece|[at]ee))[acenostu]+)$/;
const NUMBER_WORD = /^(?:one|two|thre|four|five|six|seven|eight|nine|ten|twelv)$/;
const LOOK_BACK = 14;
const LOOK_AHEAD = 24;

/** What stands before a number that fills a cell, follows a leader or a colon, or carries a sign. */
const OPENS_CELL = /(?:\t|\.\.\.|[:=)]|\bis) ?[-+−–±~<>≤≥]? ?$|[a-z.] [+−–-] ?$|\+$/;
const REFERENCE =
  /\b(?:page|section|chapter|para(?:graph)?|figure|fig|table|see|rev|no|item|step)\.? $|[A-Za-z]-$/i;
/** "Reduce the speed by 5 knots" gives a change, not a speed. */
const CHANGE =
  /\b(?:by|increased?|decreased?|reduced?|add|subtract|every|each|per)\s(?:about |approx\S* )?$/i;
/** "Over a 50 ft obstacle" names a distance, and is not one. */
const OBSTACLE = /^\.?\)?(?:\s\(\d+ ?\w+\))?\s(?:obs|barrier|screen)/i;
/** "Best rate of climb at 10,000 ft .... 72 KIAS" states no altitude. */
const CONDITION = /(?:\b(?:at|above|below|over|up to)|[,(@]) ?$/i;
/** Nor does "900 kg and below .... 104 KIAS" state a weight. */
const BOUND = /^[^\t\n\d]*\b(?:and|or) (?:below|above|less|more|under|over)\b/i;
/** In "90 - 110 °C" the second number speaks for both. */
const RANGE_END = /^ ?(?:[-–/x]|to) ?[-+−]?\d[\d.,]*/;
/** "1.3 VS0" is a rule of thumb, not a value. */
const FACTOR = /^ ?(?:x )?[Vv][Ss]/;
const LATER_CELL = /^[^\t\n]*?(?:\t|\.{4} )\W{0,3}\d/;

/** The measure of the number from `start` to `end`, or null where it states nothing. */
function measureAt(
  text: string,
  start: number,
  end: number
): { measure: Measure | null; end: number } {
  const before = text.slice(Math.max(0, start - LOOK_BACK), start);
  const unit = unitAfter(text, end);
  if (REFERENCE.test(before) && !(unit && before.endsWith('-'))) return { measure: null, end };
  if (CHANGE.test(before)) return { measure: null, end: unit?.end ?? end };
  if (unit) {
    const isCondition =
      (CONDITION.test(before) || BOUND.test(text.slice(unit.end, unit.end + LOOK_AHEAD))) &&
      !before.includes('\t') &&
      LATER_CELL.test(text.slice(unit.end, unit.end + 2 * LOOK_AHEAD));
    const isStated = !isCondition && !OBSTACLE.test(text.slice(unit.end, unit.end + LOOK_AHEAD));
    return { measure: isStated ? unit.measure : null, end: unit.end };
  }
  const after = text.slice(end, end + LOOK_AHEAD);
  const rangeEnd = RANGE_END.exec(after)?.[0].length;
  if (FACTOR.test(after) || (rangeEnd && unitAfter(text, end + rangeEnd)))
    return { measure: null, end };
  // With its leader or tab lost, a value is still the last thing in its cell.
  const isBare = OPENS_CELL.test(before)
    ? !/^[A-Za-z]|^-[A-Za-z]/.test(after)
    : /[a-z.] $/.test(before) && /^(?:$|[\t\n])/.test(after) && text.charAt(start) < ':';
  return { measure: isBare ? 'bare' : null, end };
}

/** Turns each number into a value word, and drops its unit and the numbers that state nothing. */
export function markValues(text: string, concepts: Concept[]): Concept[] {
  const words: Concept[] = [];
  let readTo = 0;
  for (const concept of concepts) {
    const { name, start } = concept;
    if (start < readTo || MISREAD_LEADER.test(name)) continue;
    if (
      GRADE.test(name) ||
      (text.charAt(concept.end) === '/' && OCTANE_PAIR.test(text.slice(start, start + 8)))
    )
      words.push({ ...concept, name: valueWord('grade') }, ...(name < ':' ? [] : [concept]));
    else if (name === 'prohibited') words.push({ ...concept, name: valueWord('rule') });
    else if (name >= ':' && !NUMBER_WORD.test(name)) words.push(concept);
    else {
      const suffix = name < ':' ? (/[^\d.]*$/.exec(name)?.[0] ?? '') : '';
      const { measure, end } = measureAt(text, start, concept.end - suffix.length);
      readTo = end;
      if (measure) words.push({ name: valueWord(measure), start, end });
      else if (name >= ':') words.push(concept);
    }
  }
  return words;
}
