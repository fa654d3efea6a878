import type { Quote } from '../logic/types';

export type Marked = Pick<Quote, 'text' | 'highlights'>;

/** Splits text at a character, and gives each part its share of the highlights. */
export function splitMarked({ text, highlights }: Marked, separator: '\n' | '\t'): Marked[] {
  let next = 0;
  return text.split(separator).map((part) => {
    const offset = next;
    next += part.length + 1;
    return {
      text: part,
      highlights: highlights
        .map(
          ([start, end]) =>
            [Math.max(start - offset, 0), Math.min(end - offset, part.length)] as const
        )
        .filter(([start, end]) => start < end),
    };
  });
}
