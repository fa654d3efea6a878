/** The values that one written number may stand for, such as "2.550" and "2550" for "2,550". */
export type Readings = string[];

export type WrittenNumber = {
  readings: Readings;
  /** Digits grouped by spaces ("535 550") are one number, or else these several. */
  parts: Readings[] | null;
};

/** A dash before a number, unless it joins a range ("40-85", "40 – 85") or a name ("PA-28"). */
export const MINUS_SIGN =
  /(?:(?<![A-Za-zÀ-ӿ\d°%)\-–−])[-–−]|(?<![\d°%] ?|[A-Za-z])− |(?<=[\t:=(/] ?|\bto )[-–] )(?=\.?\d)/g;

const NUMBER =
  /(¬)?(\d{1,3}(?:[ \u00a0\u2009\u202f]\d{3}(?!\d))+(?:[.,]\d+)?|\d+(?:[.,'’]\d+)*|(?<![^\s(¬+±])\.\d+)/g;
const THOUSANDS = /^([1-9]\d{0,2}([.,'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const DECIMAL = /(?<![\d.,])\d+([.,])\d{1,2}(?![.,]?\d)/g;

/** Not NFKC throughout, which would turn 2550¹ into 25501 and 1½ into 11/2. */
function plainDigits(text: string): string {
  return text
    .replace(/[０-９．－]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKC')}`);
}

function readingsOf(written: string, sign: string, decimalMark: string | undefined): Readings {
  const readings = [written.replace(/[,'’]/g, '.').replace(/^\./, '0.')];
  const [, whole, separator, fraction] = THOUSANDS.exec(written) ?? [];
  if (whole && (separator !== decimalMark || fraction)) {
    readings.push(whole.replace(/\D/g, '') + (fraction ? `.${fraction}` : ''));
  }
  return readings.map((reading) => sign + reading);
}

/** Every number in a text, in order, with its sign. */
export function readNumbers(text: string): WrittenNumber[] {
  const plain = plainDigits(text).replace(/¬/g, ' ').replace(MINUS_SIGN, '¬');
  // Where a text writes 1.5 and never 1,5, its 2.194 cannot mean 2194.
  const marks = new Set([...plain.matchAll(DECIMAL)].map(([, mark]) => mark));
  const decimalMark = marks.size === 1 ? [...marks][0] : undefined;

  return [...plain.matchAll(NUMBER)].map(([, minus, written = '']) => {
    const sign = minus ? '-' : '';
    const groups = written.split(/\s/);
    return {
      readings: readingsOf(groups.join(''), sign, decimalMark),
      parts: written.includes(' ')
        ? groups.map((group, at) => readingsOf(group, at ? '' : sign, decimalMark))
        : null,
    };
  });
}

export function allReadings(numbers: WrittenNumber[]): Set<string> {
  return new Set(numbers.flatMap(({ readings, parts }) => [...readings, ...(parts ?? []).flat()]));
}

export function isAmong(readings: Readings, known: Set<string>): boolean {
  return readings.some((reading) => known.has(reading));
}

/** Takes space-grouped digits as one number if the text they are compared with has that number. */
export function settleGroups(numbers: WrittenNumber[], other: Set<string>): Readings[] {
  return numbers.flatMap(({ readings, parts }) =>
    parts && !isAmong(readings, other) ? parts : [readings]
  );
}
