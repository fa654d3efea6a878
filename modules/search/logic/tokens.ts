/** A term, and the stretch of the original text that it was read from. */
export type Token = {
  term: string;
  start: number;
  end: number;
  /** A second reading of text that other tokens cover already: "535 550" may also be 535550. */
  isAlternative: boolean;
};

// Explicit ranges, because \p{L} is several times slower on Hermes.
const LETTER =
  'A-Za-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u02af\\u0300-\\u1fff\\u2080-\\u209c\\uac00-\\ud7af\\ufb00-\\ufb06\\uff10-\\uff19\\uff21-\\uff3a\\uff41-\\uff5a';
const IDEOGRAPH = '\\u3005\\u3041-\\u30fa\\u30fc\\u3400-\\u9fff\\uf900-\\ufaff\\uff66-\\uff9f';
const WORD = new RegExp(`\\d+(?:[.,]\\d+)+[${LETTER}]*|[\\d${LETTER}]+|[${IDEOGRAPH}]+`, 'g');
const IS_IDEOGRAPH = new RegExp(`^[${IDEOGRAPH}]`);
const NOT_ASCII = /[^ -~]/;
const HYPHEN = /^[-‐‑]\s?$/;
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ς: 'σ',
};

/** Written as one word, as two, or with a hyphen. All three are the one term. */
const COMPOUNDS = new Set(
  `takeoff takeoffs liftoff touchdown crosswind crosswinds headwind tailwind airspeed airspeeds preflight
   shutdown runup warmup startup cutoff shutoff overspeed overvoltage checklist aerotow airbrake airbrakes
   nosewheel tailwheel gearbox autorotation autopilot sideslip wingspan redline horsepower`.split(
    /\s+/
  )
);
/** Not words by themselves: "un-usable" must never be found as "usable". */
const PREFIXES = new Set(['un', 'non', 'pre', 're', 'de']);
const V_SUBSCRIPT = /^(?:ne|no|fe|le|lo|lof|mo|mca?|ref|ra|yse|xse|bg|s[o01]?|[aghortwxy])$/;
const MIN_SPACED_LETTERS = 3;

function fold(word: string): string {
  const lower = word.toLowerCase();
  if (!NOT_ASCII.test(lower)) return lower;
  return lower
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[ßæœøłđς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** The usual reading first: "2,194" is 2194, and in half of Europe 2.194. */
function numberReadings(number: string): string[] {
  if (/^[1-9]\d{0,2},\d{3}$/.test(number))
    return [number.replace(',', ''), number.replace(',', '.')];
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(number)) return [number, number.replace('.', '')];
  if (/^\d{1,3}(?:,\d{3})+(?:\.\d+)?$/.test(number) && !number.startsWith('0'))
    return [number.replace(/,/g, '')];
  return [number.replace(/,/g, '.')];
}

class Reader {
  readonly tokens: Token[] = [];
  private last: Token | undefined;
  private beforeLast: Token | undefined;
  /** The run of single letters that ends at `last`, as in "W A R N I N G". */
  private spaced: Token | undefined;

  constructor(private readonly text: string) {}

  private add(term: string, start: number, end: number): void {
    this.beforeLast = this.last;
    this.last = { term, start, end, isAlternative: false };
    this.tokens.push(this.last);
  }

  private addAlternative(term: string, start: number, end: number): void {
    this.tokens.push({ term, start, end, isAlternative: true });
  }

  /** With no spaces to go by, every pair of characters is a term, and each one alone a second reading. */
  ideographs(run: string, start: number): void {
    const term = (from: number, to: number): string => run.slice(from, to).normalize('NFKC');
    if (run.length === 1) return this.add(term(0, 1), start, start + 1);
    for (let at = 0; at < run.length; at += 1) {
      if (at + 1 < run.length) this.add(term(at, at + 2), start + at, start + at + 2);
      this.addAlternative(term(at, at + 1), start + at, start + at + 1);
    }
  }

  number(word: string, start: number, end: number): void {
    const digits = /^[\d.,]+/.exec(word)?.[0] ?? word;
    const unit = word.slice(digits.length);
    const { last } = this;
    if (last && digits.length === 3 && /^[1-9]\d{0,2}$/.test(last.term)) {
      const gap = this.text.slice(last.end, start);
      if (/^,?[ \u00a0\u2009\u202f]$|^['’]$/.test(gap)) {
        // "000" is no number by itself, so "13 000" has one reading where "535 550" has two.
        if (digits.startsWith('0') && !unit) return this.extendLast(last, digits, end);
        this.addAlternative(last.term + digits, last.start, end - unit.length);
      }
    }
    const [usual = digits, other] = digits.length > 2 ? numberReadings(digits) : [];
    this.add(usual + unit, start, end);
    if (other) this.addAlternative(other, start, end - unit.length);
    if (unit.length > 1) {
      this.addAlternative(usual, start, end - unit.length);
      this.addAlternative(unit, end - unit.length, end);
    }
  }

  word(word: string, start: number, end: number): void {
    const { last } = this;
    const gap = last && start - last.end <= 2 ? this.text.slice(last.end, start) : '';
    const isHyphen = gap !== ' ' && HYPHEN.test(gap);
    if (last && (isHyphen || gap === ' ' || gap === '\n')) {
      const isSymbol = last.term === 'v' && V_SUBSCRIPT.test(word) && !this.isVolts(last);
      if (isSymbol || COMPOUNDS.has(last.term + word) || (isHyphen && PREFIXES.has(last.term))) {
        return this.extendLast(last, word, end);
      }
      if (isHyphen) this.addAlternative(last.term + word, last.start, end);
    }
    this.spell(word, start, end, gap);
    this.add(word === 'vso' ? 'vs0' : word, start, end);
  }

  private isVolts(v: Token): boolean {
    const before = this.beforeLast;
    return !!before && /^\d/.test(before.term) && this.text.slice(before.end, v.start) === ' ';
  }

  private extendLast(last: Token, more: string, end: number): void {
    const term = last.term + more;
    last.term = term === 'vso' ? 'vs0' : term;
    last.end = end;
  }

  private spell(letter: string, start: number, end: number, gap: string): void {
    if (letter.length > 1) return;
    if (this.spaced?.end !== start - 1 || gap !== ' ') {
      this.spaced = { term: letter, start, end, isAlternative: true };
      return;
    }
    this.spaced.term += letter;
    this.spaced.end = end;
    if (this.spaced.term.length === MIN_SPACED_LETTERS) this.tokens.push(this.spaced);
  }
}

/** The one normaliser, for pages and queries alike. It never changes the text that is shown. */
export function tokenize(text: string): Token[] {
  const reader = new Reader(text);
  WORD.lastIndex = 0;
  for (let match = WORD.exec(text); match; match = WORD.exec(text)) {
    const [raw] = match;
    const { index } = match;
    if (raw > '\u3000' && IS_IDEOGRAPH.test(raw)) {
      reader.ideographs(raw, index);
      continue;
    }
    const word = fold(raw);
    if (word >= '0' && word < ':') reader.number(word, index, index + raw.length);
    else if (word) reader.word(word, index, index + raw.length);
  }
  return reader.tokens;
}
