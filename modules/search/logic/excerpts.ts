import { readLines } from '@/modules/import/logic/text/layout';
import type { PageText } from '@/schemas/page.schema';

import { conceptsOf } from './concepts';
import { cardsOf } from './matching/cards';
import { rankMatches, type SearchPage } from './matching/matches';
import { queryConcepts, readingsOf } from './matching/readings';
import { NEUTRAL } from './matching/wordClasses';
import { FIRST_PAGE, readPassages } from './structure/readPassages';
import { tokenize } from './tokens';

type PageExcerpt = { pageNo: number; text: string };

/** The page without its running header and footer. */
export function bodyText(page: PageText): string {
  return readLines(page)
    .body.map(({ text }) => text)
    .join('\n');
}

function asSearchPage({ pageNo, text }: PageExcerpt): SearchPage {
  const { page } = readPassages(text, readLines({ text, layout: '' }), tokenize(text), FIRST_PAGE);
  return { ...page, pageNo, text, printed: null };
}

function bestMatch(question: string, excerpts: PageExcerpt[]): PageExcerpt | undefined {
  const readings = readingsOf(question);
  const pages = excerpts.map(asSearchPage);
  const candidates = pages.flatMap(({ pageNo, passages }) =>
    passages.map((_, place) => ({ page: pageNo, place }))
  );
  const [card] = cardsOf(
    rankMatches(candidates, new Map(pages.map((page) => [page.pageNo, page])), readings),
    readings
  );
  return card && { pageNo: card.page, text: card.text };
}

/** The lines, each with the share of the question's words that it holds. */
function linesByShare(question: string, pages: PageExcerpt[]): (PageExcerpt & { share: number })[] {
  const wanted = queryConcepts(question).filter((name) => !NEUTRAL.has(name));
  return pages
    .flatMap(({ pageNo, text }) => text.split('\n').map((line) => ({ pageNo, text: line })))
    .map((line) => {
      const held = new Set(conceptsOf(line.text, tokenize(line.text)).map(({ name }) => name));
      return {
        ...line,
        share: wanted.filter((name) => held.has(name)).length / Math.max(wanted.length, 1),
      };
    })
    .sort((a, b) => b.share - a.share);
}

/** From text alone: the Best match for a question, or else a line that holds all of its words. */
export function bestPassage(question: string, pages: PageExcerpt[]): PageExcerpt | null {
  const match = bestMatch(question, pages);
  if (match) return match;
  const [line] = linesByShare(question, pages);
  return line?.share === 1 ? { pageNo: line.pageNo, text: line.text } : null;
}

/** At most `maxChars` of the text, around what best answers the question, cut between lines if it can be. */
export function relevantPart(question: string, text: string, maxChars: number): string {
  if (text.length <= maxChars) return text;
  const pages = [{ pageNo: 1, text }];
  const focus = (bestMatch(question, pages) ?? linesByShare(question, pages)[0])?.text ?? '';
  const focusStart = text.indexOf(focus);
  const lead = Math.max(0, (maxChars - focus.length) >> 1);
  const from = Math.max(0, Math.min(focusStart - lead, text.length - maxChars));
  const start = from && Math.min(focusStart, text.indexOf('\n', from - 1) + 1 || from);
  const lastBreak = `${text}\n`.lastIndexOf('\n', start + maxChars);
  return text.slice(start, lastBreak >= focusStart + focus.length ? lastBreak : start + maxChars);
}
