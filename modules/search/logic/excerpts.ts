import { readLines } from '@/modules/import/logic/text/layout';
import type { PageText } from '@/schemas/page.schema';

import { tokenize } from './tokens';

type PageExcerpt = { pageNo: number; text: string };

/** The page without its running header and footer. */
export function bodyText(page: PageText): string {
  return readLines(page)
    .body.map(({ text }) => text)
    .join('\n');
}

export function bestPassage(question: string, pages: PageExcerpt[]): PageExcerpt | null {
  const terms = new Set(tokenize(question).map(({ term }) => term));
  const lines = pages.flatMap(({ pageNo, text }) =>
    text.split('\n').map((line) => ({ pageNo, text: line }))
  );
  const hits = ({ text }: PageExcerpt): number =>
    tokenize(text).filter(({ term }) => terms.has(term)).length;
  return lines.filter(hits).sort((a, b) => hits(b) - hits(a))[0] ?? null;
}

export function relevantPart(question: string, text: string, maxChars: number): string {
  const at = text.indexOf(bestPassage(question, [{ pageNo: 1, text }])?.text ?? '');
  const start = Math.max(0, Math.min(at - (maxChars >> 1), text.length - maxChars));
  return text.slice(start, start + maxChars);
}
