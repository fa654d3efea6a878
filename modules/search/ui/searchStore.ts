import { create } from 'zustand';

import { useReader } from '@/state/readerStore';

import type { BestMatch, Quote } from '../logic/types';

type SearchState = {
  query: string;
  scrollOffset: number;
  /** What the Reader's strip steps through, and the one that it shows. */
  pinned: { quotes: (Quote | BestMatch)[]; index: number } | null;
};

const initial: SearchState = { query: '', scrollOffset: 0, pinned: null };

/** The search in the open manual. It outlives the Search screen, for the way back from a result. */
export const useSearchSession = create<SearchState>(() => initial);

export function setQuery(query: string): void {
  useSearchSession.setState({ query, scrollOffset: 0 });
}

export function pinAndJump(quotes: Quote[], quote: Quote): void {
  useSearchSession.setState({ pinned: { quotes, index: quotes.indexOf(quote) } });
  useReader.getState().jumpTo(quote.page);
}

/** Turns rather than jumps, so that the way back still leads to where the pilot was reading. */
export function stepTo(quotes: Quote[], index: number): void {
  const quote = quotes[index];
  if (!quote) return;
  useSearchSession.setState({ pinned: { quotes, index } });
  useReader.getState().turnTo(quote.page);
}

export function unpin(): void {
  useSearchSession.setState({ pinned: null });
}

export function endSearch(): void {
  useSearchSession.setState(initial);
}
