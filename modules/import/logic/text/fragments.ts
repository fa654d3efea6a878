import type { Piece } from './pieces';

// Distances are in ems.
const WORD_GAP = 0.17;
const CELL_GAP = 1.2;
/** OCR gives words too little width, so its gaps look wider than they are. */
const PROSE_GAP = 3.5;
const SAME_BASELINE = 0.4;
const SCRIPT_REACH = 0.7;
const SCRIPT_GAP = 0.35;
const SCRIPT_SHIFT = 0.12;
const SCRIPT_SIZE = 0.85;
const STACK_LEADING = 1.4;
const OVERLAP = 0.6;

const RAISED_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const ENDS_WITH_V = /(?:^|[^A-Za-z])[Vv]$/;
/** Between two lower-case words, or two sentences. */
const PROSE_JOINT = /[a-z][,.;]?\t[a-z]{2}|[a-z]{3}\.\t[A-Z][a-z]/;
const OCR_JOINT = /[A-Za-z][,.;]?\t[("]?[A-Za-z]/;
/** OCR sizes each word to its picture, where a typesetter uses a handful of sizes. */
const MIN_OCR_SIZES = 10;
const SUBSCRIPT = /^[A-Za-z0-9]{1,5}\b/;

function isSubscriptOf(base: Piece, piece: Piece): boolean {
  const drop = (piece.y - base.y) / base.size;
  return (
    Math.abs(piece.left - base.right) < base.size * SCRIPT_GAP &&
    drop > -SCRIPT_SHIFT &&
    drop < SCRIPT_REACH &&
    (drop > SCRIPT_SHIFT || piece.size < base.size * SCRIPT_SIZE) &&
    SUBSCRIPT.test(piece.text)
  );
}

/** Some programs draw a line's subscripts after the rest of it, so a V looks ahead for its own. */
export function joinSubscripts(pieces: Piece[]): Piece[] {
  const joined = new Set<Piece>();
  return pieces
    .map((piece, index) => {
      if (!ENDS_WITH_V.test(piece.text)) return piece;
      const subscript = pieces.slice(index + 1).find((later) => isSubscriptOf(piece, later));
      if (!subscript) return piece;
      joined.add(subscript);
      return { ...piece, text: piece.text + subscript.text, right: subscript.right };
    })
    .filter((piece) => !joined.has(piece));
}

/** The piece's text with what separates it from the fragment, or null where it starts another. */
function continuation(fragment: Piece, piece: Piece, proseJoint: RegExp): string | null {
  const em = Math.max(fragment.size, piece.size);
  const gap = (piece.left - fragment.right) / em;
  const rise = (fragment.y - piece.y) / em;
  const isSmall = piece.size < fragment.size * SCRIPT_SIZE;
  if (piece.turn !== fragment.turn || piece.left < fragment.left) return null;
  if (Math.abs(rise) > (isSmall ? SCRIPT_REACH : SAME_BASELINE)) return null;

  // A footnote mark keeps its height, or 2550¹ would read as 25501.
  if (isSmall && rise > SCRIPT_SHIFT && gap < SCRIPT_GAP && /^\d{1,2}\)?$/.test(piece.text)) {
    return piece.text.replace(/\d/g, (digit) => RAISED_DIGITS.charAt(Number(digit)));
  }
  const isProse =
    gap > CELL_GAP && proseJoint.test(`${fragment.text.slice(-4)}\t${piece.text.slice(0, 2)}`);
  if (gap > (isProse ? PROSE_GAP : CELL_GAP)) return null;
  if (/\d$/.test(fragment.text) && /^\d/.test(piece.text)) {
    // Numbers that are far apart, or that overlap, belong to different cells.
    if (Math.abs(gap) > OVERLAP) return null;
  }
  return (gap > WORD_GAP || gap < -OVERLAP || piece.isSpaced ? ' ' : '') + piece.text;
}

/** A label set one letter under another, down the side of a table. */
function isStacked(above: Piece | undefined, piece: Piece): boolean {
  if (above?.text.length !== 1 || !/^[A-Za-z][a-z]$/.test(above.text + piece.text)) return false;
  const drop = (piece.y - above.y) / piece.size;
  return (
    Math.abs(piece.left - above.left) < piece.size * SCRIPT_GAP && drop > 0 && drop < STACK_LEADING
  );
}

/** Joins pieces into fragments: unbroken stretches of one printed line. */
export function joinFragments(pieces: Piece[]): Piece[] {
  const fragments: Piece[] = [];
  const isOcr = new Set(pieces.map(({ size }) => Math.round(size * 20))).size >= MIN_OCR_SIZES;
  const proseJoint = isOcr ? OCR_JOINT : PROSE_JOINT;
  let fragment: Piece | undefined;
  for (const [index, piece] of pieces.entries()) {
    if (fragment && isStacked(pieces[index - 1], piece)) {
      fragment.text += piece.text;
      continue;
    }
    const more = fragment ? continuation(fragment, piece, proseJoint) : null;
    if (!fragment || more === null) {
      fragment = { ...piece };
      fragments.push(fragment);
      continue;
    }
    // A bullet or a number before the words should not set their size or font.
    if (fragment.text.length < piece.text.length && !/[A-Za-z]{2}/.test(fragment.text)) {
      fragment.size = piece.size;
      fragment.font = piece.font;
      fragment.y = piece.y;
    }
    fragment.text += more;
    fragment.right = Math.max(fragment.right, piece.right);
  }
  return fragments;
}
