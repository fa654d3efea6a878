import type { Concept } from '../concepts';

import type { Chapter } from './chapters';
import { isValueWord } from './values';

export type Span = { start: number; end: number };

/** A heading or column heads over a passage. `start` is -1 for a heading on an earlier page. */
export type Above = { text: string; start: number; words: string };

/**
 * Whole lines that state a value or open a procedure. Passages are stored, so their word lists are
 * joined by spaces, which keeps them small and quick to parse.
 */
export type Passage = Span & {
  /** A `cue` is a clause or a table cell that does a heading's work: "To stop the engine, …". */
  kind: 'heading' | 'cue' | 'row' | 'step' | 'sentence';
  /** Its own words and values, in order. */
  words: string;
  /** The nearest heading. */
  heading?: Above;
  /** The headings above that one, nearest first. */
  context: Omit<Above, 'start'>[];
  columns?: Above;
  /** Whether a row is set out as a name and a value. */
  isTabular?: boolean;
  /** What follows a heading. Labels in a drawing look like headings, but open nothing. */
  opens?: 'steps' | 'text' | 'nothing';
};

/** `bodyEnd` is where the running footer starts. */
export type PagePassages = Chapter & { bodyEnd: number; isChart: boolean; passages: Passage[] };

export const opensProcedure = ({ kind }: Passage): boolean => kind === 'heading' || kind === 'cue';

/** Marks a word in brackets or in a remark, which says less of what a value is. */
const ASIDE = '(';
const REMARK = /\s[-–—]\s(?:Do not|This|The)\b/;

export const isAside = (word: string): boolean => word.startsWith(ASIDE);
export const unmarked = (word: string): string => (isAside(word) ? word.slice(1) : word);
export const listOf = (words = ''): string[] => (words ? words.split(' ') : []);

/** The names of the words that start within the span, with asides marked. */
export function wordsIn(text: string, words: Concept[], { start: from, end }: Span): string[] {
  const written = text.slice(from, end);
  const hasBrackets = written.includes('(');
  const remark = from + (REMARK.exec(written)?.index ?? Infinity);
  return words
    .filter(({ start }) => start >= from && start < end)
    .map(({ name, start }) => {
      const opened = hasBrackets ? text.lastIndexOf('(', start) : -1;
      const isBracketed = opened >= from && opened > text.lastIndexOf(')', start);
      return (isBracketed || start > remark) && !isValueWord(name) ? ASIDE + name : name;
    });
}
