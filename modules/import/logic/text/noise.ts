import { type Piece, printable, type TextRun } from './pieces';

const MAX_UNPRINTABLE_SHARE = 0.3;
/** Real words have vowels, and even a page of cockpit abbreviations stays under this share. */
const MAX_VOWELLESS_SHARE = 0.5;
const MIN_WORDS_TO_JUDGE = 20;
/** What the change bar of a revision extracts as. */
const BAR_GLYPH = /^[%'|│┃▌❙]$/;
/** Bold faked by printing twice is offset by less than this, in ems. */
const DOUBLE_PRINT_OFFSET = 0.12;

/** A font with no map to Unicode yields control characters, or letters that spell nothing. */
export function isGarbage(runs: TextRun[]): boolean {
  const raw = runs.map(({ str }) => str).join(' ');
  const text = printable(raw);
  const inked = (characters: string): number => characters.replace(/[\s.]+/g, '').length;
  if (text !== raw && inked(text) < inked(raw) * (1 - MAX_UNPRINTABLE_SHARE)) return true;
  if (!/[0-9A-Za-z\u00c0-\u1fff\u3040-\ud7ff\uff10-\uff9f]/.test(text)) return true;

  const words = text.match(/[A-Za-z\u00c0-\u024f]{5,}/g) ?? [];
  const vowelless = words.filter((word) => !/[aeiouy\u00c0-\u024f]/i.test(word));
  return (
    words.length >= MIN_WORDS_TO_JUDGE && vowelless.length > words.length * MAX_VOWELLESS_SHARE
  );
}

/** A bar stands clear of the text, in the margin; a real "%" follows its number or heads a column. */
export function withoutChangeBars(pieces: Piece[]): Piece[] {
  let left = Infinity;
  let right = -Infinity;
  for (const piece of pieces) {
    if (BAR_GLYPH.test(piece.text)) continue;
    left = Math.min(left, piece.left);
    right = Math.max(right, piece.right);
  }
  return pieces.filter(
    (piece) =>
      !BAR_GLYPH.test(piece.text) || (piece.left >= left && piece.left < right + piece.size)
  );
}

export function withoutDoublePrint(pieces: Piece[]): Piece[] {
  const lastPrinted = new Map<string, Piece>();
  return pieces.filter((piece) => {
    const earlier = lastPrinted.get(piece.text);
    lastPrinted.set(piece.text, piece);
    const reach = piece.size * DOUBLE_PRINT_OFFSET;
    return (
      !earlier ||
      Math.abs(earlier.left - piece.left) > reach ||
      Math.abs(earlier.y - piece.y) > reach
    );
  });
}
