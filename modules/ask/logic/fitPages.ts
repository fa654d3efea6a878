import { MAX_ASK_CHARS, MAX_ASK_PAGES } from '@/constants/backend';
import { relevantPart } from '@/modules/search/logic/excerpts';
import type { SentPage } from '@/schemas/ask.schema';

/**
 * All the page text that may leave the device with a question, in the order given. Short pages go
 * whole, and the long ones share what is left, each keeping its relevant part.
 */
export function fitPages(question: string, ranked: SentPage[]): SentPage[] {
  const pages = ranked.slice(0, MAX_ASK_PAGES).map(({ pageNo, text }) => ({ pageNo, text }));
  let room = MAX_ASK_CHARS - question.length;
  [...pages]
    .sort((a, b) => a.text.length - b.text.length)
    .forEach((page, fitted) => {
      const share = Math.floor(room / (pages.length - fitted));
      if (page.text.length > share) page.text = relevantPart(question, page.text, share);
      room -= page.text.length;
    });
  return pages;
}
