/** The fields of pdf.js's `TextItem` that line building reads. */
export type TextRun = {
  str: string;
  transform: number[];
  width: number;
  height: number;
  fontName: string;
  hasEOL: boolean;
  dir: string;
};

/** From `page.getViewport({ scale: 1 })`. */
export type PageFrame = { transform: number[]; width: number; height: number };

/** Text placed as its reader sees it: `left` and `right` along the line, `y` down to its baseline. */
export type Piece = {
  text: string;
  left: number;
  right: number;
  y: number;
  size: number;
  font: string;
  /** Quarter turns from upright. Positions compare only between pieces of one turn. */
  turn: number;
  /** The PDF has a space before it. */
  isSpaced: boolean;
};

/** The Symbol font's signs arrive as private-use characters, and a lost minus is a wrong number. */
const SYMBOL_SIGNS: Record<string, string> = {
  '\uf02b': '+',
  '\uf02d': '−',
  '\uf03c': '<',
  '\uf03d': '=',
  '\uf03e': '>',
  '\uf0a3': '≤',
  '\uf0b0': '°',
  '\uf0b1': '±',
  '\uf0b3': '≥',
  '\uf0b7': '•',
  '\u00ad': '-',
};
const UNPRINTABLE = /[\u0000-\u001f\u007f-\u009f\u00ad\ue000-\uf8ff\ufffd]/g;

export function printable(text: string): string {
  return text.replace(UNPRINTABLE, (mark) => SYMBOL_SIGNS[mark] ?? ' ');
}

function place(run: TextRun, text: string, isSpaced: boolean, frame: PageFrame): Piece {
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = run.transform;
  const [va = 1, vb = 0, vc = 0, vd = -1, ve = 0, vf = 0] = frame.transform;
  const x = va * e + vc * f + ve;
  const y = vb * e + vd * f + vf;
  const isVertical = run.dir === 'ttb';
  const angle = Math.atan2(vb * a + vd * b, va * a + vc * b);
  const turn = (Math.round(angle / (Math.PI / 2)) + (isVertical ? 5 : 4)) % 4;
  const along = turn % 2 ? y : x;
  const across = turn % 2 ? frame.width - x : y;
  const [length, depth] = turn % 2 ? [frame.height, frame.width] : [frame.width, frame.height];
  const left = turn < 2 ? along : length - along;
  return {
    text,
    left,
    right: left + Math.abs(isVertical ? run.height : run.width),
    y: turn < 2 ? across : depth - across,
    size: Math.hypot(c, d) || 1,
    font: run.fontName,
    turn,
    isSpaced,
  };
}

export function placeRuns(runs: TextRun[], frame: PageFrame): Piece[] {
  const pieces: Piece[] = [];
  let isSpaced = false;
  for (const run of runs) {
    const raw = printable(run.str);
    const text = raw.trim().replace(/\s{2,}/g, ' ');
    if (text) pieces.push(place(run, text, isSpaced || raw.startsWith(' '), frame));
    if (raw) isSpaced = raw.endsWith(' ');
  }
  return pieces;
}

/** The value that most of the text has. */
export function commonest<Value>(
  pieces: Piece[],
  valueOf: (piece: Piece) => Value
): Value | undefined {
  const lengths = new Map<Value, number>();
  let best: Value | undefined;
  let most = 0;
  for (const piece of pieces) {
    const value = valueOf(piece);
    const length = (lengths.get(value) ?? 0) + piece.text.length;
    lengths.set(value, length);
    if (length > most) [best, most] = [value, length];
  }
  return best;
}
