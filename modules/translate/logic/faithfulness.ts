import {
  allReadings,
  isAmong,
  type Readings,
  readNumbers,
  settleGroups,
} from '@/modules/ask/logic/numbers';

const CJK = /[\u3040-\u30ff\u3400-\u9fff]/g;
const LETTER = /[A-Za-zÀ-ӿ]/g;
/** Where a sentence, a list item or a table row ends. */
const STATEMENT_END = /(?<=[a-z]{3}[.!?]) (?=[A-Z])|\n(?=[A-Z]|.*\t)/;
const MIN_LENGTH_SHARE = 0.35;
const MIN_JUDGED_LENGTH = 200;

/** In letters, of which a Chinese or Japanese character is worth about three. */
function wordingLength(text: string): number {
  return (text.match(LETTER)?.length ?? 0) + 3 * (text.match(CJK)?.length ?? 0);
}

/** Chinese and Japanese write "both", "twice" and the months in digits. */
function mayStandForWord([reading]: Readings): boolean {
  return /^(?:[1-9]|1[0-2])$/.test(reading ?? '');
}

/**
 * Grammar may reorder the numbers within a statement, but none may move to another statement:
 * two limits that changed rows would both be wrong.
 */
function keepsNumbers(source: string, translation: string): boolean {
  const original = readNumbers(source);
  const translated = readNumbers(translation);
  const found = settleGroups(translated, allReadings(original));
  const inTranslation = allReadings(translated);
  const isCjk = translation.search(CJK) >= 0;
  const mayBeAdded = (number: Readings): boolean => isCjk && mayStandForWord(number);

  for (const statement of source.split(STATEMENT_END)) {
    const awaited = settleGroups(original.splice(0, readNumbers(statement).length), inTranslation);
    while (awaited.length) {
      const next = found.shift();
      if (!next) return false;
      const at = awaited.findIndex((number) => isAmong(next, new Set(number)));
      if (at >= 0) awaited.splice(at, 1);
      else if (!mayBeAdded(next)) return false;
    }
  }
  return found.every(mayBeAdded);
}

/** Whether a translation has its source's numbers, and is long enough to be all of it. */
export function isFaithful(source: string, translation: string): boolean {
  const length = wordingLength(source);
  const isWhole =
    length < MIN_JUDGED_LENGTH || wordingLength(translation) >= length * MIN_LENGTH_SHARE;
  return isWhole && keepsNumbers(source, translation);
}
