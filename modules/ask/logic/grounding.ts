import type { AskReply, SentPage } from '@/schemas/ask.schema';

import { allReadings, isAmong, readNumbers, settleGroups } from './numbers';

export const NOT_FOUND: AskReply = { answer: 'Not found in the supplied pages', citedPages: [] };

const CITATION = / ?\[pp?\. ?(\d+(?:[,;] ?(?:p\. ?)?\d+)*)\]/gi;

const UNITS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';
const WORD_VALUES = new Map([
  ...UNITS.split(' ').map((word, value) => [word, value] as const),
  ...TENS.split(' ').map((word, at) => [word, 20 + 10 * at] as const),
]);
const WORD = `(?:${[...WORD_VALUES.keys(), 'hundred', 'thousand'].join('|')})\\b`;
const SPELLED_NUMBER = new RegExp(`\\b${WORD}(?:[\\s-]${WORD})*`, 'g');

function pagesIn(list: string): number[] {
  return (list.match(/\d+/g) ?? []).map(Number);
}

function spelledNumbers(text: string): string[] {
  return (text.toLowerCase().match(SPELLED_NUMBER) ?? []).map((words) =>
    words.replace(/[\s-]/g, ' ')
  );
}

function withSigns(text: string): string {
  return text.replace(/\b(?:minus|negative) (?=\d)/gi, '−');
}

function numbersStandIn(claim: string, pages: SentPage[]): boolean {
  const source = pages.map(({ text }) => text).join('\n');
  const spelled = new Set(spelledNumbers(source));
  const known = allReadings(pages.flatMap(({ text }) => readNumbers(withSigns(text))));
  for (const words of spelled) {
    if (WORD_VALUES.has(words)) known.add(String(WORD_VALUES.get(words)));
  }
  return (
    settleGroups(readNumbers(withSigns(claim)), known).every((number) => isAmong(number, known)) &&
    // A lone "one" is mostly a pronoun.
    spelledNumbers(claim).every(
      (words) => words === 'one' || spelled.has(words) || known.has(String(WORD_VALUES.get(words)))
    )
  );
}

/**
 * Keeps only the citations of pages that were sent. An answer left with none, or with a number
 * that its cited pages do not hold, becomes `NOT_FOUND`.
 */
export function groundAnswer(reply: AskReply, sent: SentPage[]): AskReply {
  const wasSent = (page: number): boolean => sent.some(({ pageNo }) => pageNo === page);
  const inText = [...reply.answer.matchAll(CITATION)].flatMap(([, list = '']) => pagesIn(list));
  const citedPages = [...new Set([...inText, ...reply.citedPages])].filter(wasSent);
  const cited = sent.filter(({ pageNo }) => citedPages.includes(pageNo));
  const claim = reply.answer.replace(CITATION, '\n').trim();

  const saysNothing = !claim || claim.startsWith(NOT_FOUND.answer);
  if (saysNothing || !cited.length || !numbersStandIn(claim, cited)) return NOT_FOUND;

  const answer = reply.answer.replace(CITATION, (_citation, list: string) =>
    pagesIn(list)
      .filter(wasSent)
      .map((page) => ` [p.${page}]`)
      .join('')
  );
  return { answer: answer.trim(), citedPages };
}
