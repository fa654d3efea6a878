import { type Passage, unmarked } from '../structure/passage';
import { isValueWord } from '../structure/values';

import type { Reading } from './readings';
import { isSpecific } from './wordClasses';

/** Words that may be the name of a value, the words left over, and the doubt of reading them so. */
export type Naming = { name: string[]; rest: string[]; doubt: number };

/** A name in the middle of a row, or after the value in a sentence, is less surely that value's. */
const OUT_OF_PLACE = 0.9;
const NAMELESS = 0.3;

/** A row's first value is named by all the words before it. */
export function openingNamings(
  words: string[],
  at: number,
  { required, welcome }: Reading
): Naming[] {
  const before = words.slice(0, at);
  // "Oil capacity 8 qt" is complete, whatever else follows on its line.
  const isAnswered = before.some(
    (word, place) => before.includes(`#${word}`, place) && !welcome.has(word)
  );
  if (isAnswered && before.some((word) => required.includes(word))) return [];
  const naming = { name: before, rest: words.slice(at), doubt: before.length ? 0 : NAMELESS };
  // A row that opens with its value is named by what follows, or else by its heading alone.
  return before.every(isValueWord) ? [{ name: words, rest: [], doubt: 0 }, naming] : [naming];
}

/** A later value in a row may have a name of its own just before it, or finish the row's first one. */
export function innerNamings(words: string[], at: number, { required }: Reading): Naming[] {
  const previous = words.slice(0, at).findLastIndex(isValueWord);
  const local = words.slice(Math.max(previous + 1, at - required.length - 1), at);
  if (previous < 0 || !required.some((wanted) => local.includes(wanted))) return [];
  if (required.every((wanted) => local.includes(wanted)))
    return [{ name: local, rest: [], doubt: OUT_OF_PLACE }];
  const name = [...words.slice(0, words.findIndex(isValueWord)), ...local];
  return required.every((wanted) => name.includes(wanted))
    ? [{ name, rest: [], doubt: OUT_OF_PLACE }]
    : [];
}

/** In prose the name may come on either side of the value, and reaches as far as the wanted words do. */
export function proseNaming(
  kind: Passage['kind'],
  words: string[],
  at: number,
  { required }: Reading
): Naming {
  // "Maximum" and "speed" could be said of anything, so the whole sentence must bear them out.
  if (!required.some(isSpecific)) return { name: words, rest: [], doubt: 0 };
  const names = words.map(unmarked);
  const places = required
    .map((wanted) => {
      const before = names.lastIndexOf(wanted, at);
      return before >= 0 ? before : names.indexOf(wanted);
    })
    .filter((place) => place >= 0);
  const first = Math.max(0, Math.min(at - 1, ...places));
  // What a step or a sentence is really about may stand before the first wanted word.
  const from =
    kind === 'step' ? words.slice(0, first).findLastIndex(isValueWord) + 1 : Math.max(0, first - 1);
  // A value of the same kind that comes between them has the better claim to the name.
  const isClaimed = words.slice(Math.max(...places), at).includes(words[at] ?? '');
  const isAfter = places.length > 0 && places.every((place) => place > at);
  return {
    name: words.slice(from, Math.max(at + 1, ...places) + 1),
    rest: [],
    doubt: isAfter || isClaimed ? OUT_OF_PLACE : 0,
  };
}
