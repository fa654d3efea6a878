import fc from 'fast-check';

import { textRun, UPRIGHT } from '@/tests/factories/textPage';

import { readLines } from '../logic/text/layout';
import { buildPageText, type TextRun } from '../logic/text/pageText';

/** Runs here are half an em a character wide: 5 points at the usual size. */
const textOf = (...runs: TextRun[]): string => buildPageText(runs, UPRIGHT).text;

describe('lines', () => {
  test('words join with spaces, cells with tabs and lines with breaks', () => {
    const row = [textRun('Stall', 40, 300), textRun('speed', 68, 300), textRun('44', 200, 300)];
    expect(textOf(...row, textRun('Next line', 40, 312))).toBe('Stall speed\t44\nNext line');
  });

  test('a dot leader is cut short', () => {
    expect(textOf(textRun(`Ceiling ${'. '.repeat(30)}9000 ft`, 40, 300))).toBe(
      'Ceiling .... 9000 ft'
    );
  });

  test('numbers in neighbouring cells never fuse', () => {
    expect(textOf(textRun('535', 100, 300), textRun('550', 123, 300))).toBe('535\t550');
  });

  test('a table row whose cells wrap is one line', () => {
    const name = [textRun('Never exceed', 40, 294), textRun('speed', 40, 306)];
    const remark = [textRun('Not in any', 250, 294), textRun('operation.', 250, 306)];
    expect(textOf(...name, textRun('146', 180, 300), ...remark, textRun('Other', 40, 330))).toBe(
      'Never exceed speed\t146\tNot in any operation.\nOther'
    );
  });

  test.each([2, 20])('%i rows drawn column by column are read across', (count) => {
    const rows = Array.from({ length: count }, (_, index) => index);
    const names = rows.map((row) => textRun(`Mass of item ${row}:`, 40, 200 + row * 12));
    const values = rows.map((row) => textRun(`${row + 50} kg`, 250, 200 + row * 12));
    expect(textOf(...names, ...values).split('\n')).toEqual(
      rows.map((row) => `Mass of item ${row}:\t${row + 50} kg`)
    );
  });

  test('a table drawn column by column is read row by row', () => {
    const column = (x: number, ...cells: string[]): TextRun[] =>
      cells.map((cell, row) => textRun(cell, x, 300 + row * 40));
    expect(
      textOf(
        ...column(40, 'Symbol', 'VNE', 'VRA', 'VT'),
        ...column(100, 'Speed', 'Never exceed', 'Rough air', 'Aerotow'),
        ...column(240, 'km/h', '250', '190', '160'),
        ...column(320, 'Remarks', 'At any time', 'In gusts', 'On tow')
      ).split('\n')
    ).toEqual([
      'Symbol\tSpeed\tkm/h\tRemarks',
      'VNE\tNever exceed\t250\tAt any time',
      'VRA\tRough air\t190\tIn gusts',
      'VT\tAerotow\t160\tOn tow',
    ]);
  });

  test('names drawn before their values are parted, though one of them wraps', () => {
    const names = [
      textRun('Maximum per seat', 40, 300),
      textRun('with baggage', 40, 312),
      textRun('Minimum solo', 40, 324),
    ];
    expect(textOf(...names, textRun('130 kg', 200, 300), textRun('60 kg', 200, 324))).toBe(
      'Maximum per seat with baggage\t130 kg\nMinimum solo\t60 kg'
    );
  });

  test('the two columns of a page stay apart', () => {
    const column = (name: string, x: number): TextRun[] =>
      Array.from({ length: 20 }, (_, line) => textRun(name, x, 200 + line * 12));
    expect(textOf(...column('left side', 40), ...column('right side', 320))).not.toContain('\t');
  });

  test('a label set one letter under another is a word', () => {
    expect(textOf(...[...'Power'].map((letter, at) => textRun(letter, 40, 300 + at * 11)))).toBe(
      'Power'
    );
  });

  test.each([
    ['a rotated page', [0, 1, 1, 0, 0, 0], (line: number) => [10, 0, 0, 10, 72, 500 - line * 12]],
    ['sideways text', UPRIGHT.transform, (line: number) => [0, 10, -10, 0, 300 + line * 12, 72]],
    [
      'upside-down text',
      UPRIGHT.transform,
      (line: number) => [-10, 0, 0, -10, 400, 300 + line * 12],
    ],
  ])('%s reads in order', (_, transform, at) => {
    const runs = ['Landing roll', 'on grass'].map((text, line) => ({
      ...textRun(text, 0, 0),
      transform: at(line),
    }));
    expect(buildPageText(runs, { ...UPRIGHT, transform }).text).toBe('Landing roll\non grass');
  });
});

describe('marks', () => {
  const [v, value] = [textRun('V', 40, 300), textRun('140 kt', 56, 300)];
  const subscript = textRun('NE', 45.5, 303, 7);

  test('a subscript joins its V, even when it is drawn last', () => {
    expect(textOf(v, subscript, value)).toBe('VNE 140 kt');
    expect(textOf(v, value, subscript)).toBe('VNE 140 kt');
  });

  test('a footnote mark is not one more digit', () => {
    expect(textOf(textRun('1320', 40, 300), textRun('1', 60, 296, 7), textRun('lb', 67, 300))).toBe(
      '1320¹ lb'
    );
  });

  test('text printed twice for boldness is read once', () => {
    expect(textOf(textRun('WARNING', 40, 300), textRun('WARNING', 40.3, 300))).toBe('WARNING');
  });

  test('a change bar goes and a per cent sign stays', () => {
    expect(textOf(textRun('Power 75', 40, 300), textRun('%', 80, 300), textRun('%', 20, 300))).toBe(
      'Power 75%'
    );
  });

  test("the Symbol font's minus and degree signs are kept", () => {
    expect(textOf(textRun('Minimum \uf02d25 \uf0b0C', 40, 300))).toBe('Minimum −25 °C');
  });
});

test.each([
  ['nothing', ''],
  ['control characters', '\u0001\u0002\u0003\u0004 a \u0005\u0006\u0007'],
  ['private-use characters', '\ue001\ue002\ue003\ue004 12'],
  ['punctuation alone', '!"# $%& ()*'],
  ['letters that spell nothing', 'Wkhtz Dlpzfq '.repeat(20)],
])('a page of %s has no text', (_, text) => {
  expect(buildPageText([textRun(text, 40, 300)], UPRIGHT)).toEqual({
    text: '',
    hasText: false,
    layout: '',
  });
});

test('the running header and footer are set apart, wherever they are drawn', () => {
  const runs = [
    textRun('Page 2-3', 40, 770),
    textRun('2.4', 40, 70),
    textRun('Body', 40, 300),
    textRun('Flight Manual', 40, 30),
  ];
  const { header, body, footer } = readLines(buildPageText(runs, UPRIGHT));
  expect([header, body, footer].map((lines) => lines.map(({ text }) => text))).toEqual([
    ['Flight Manual'],
    ['2.4', 'Body'],
    ['Page 2-3'],
  ]);
});

test('a limit at the foot of a page is no footer', () => {
  const runs = [textRun('Body', 40, 300), textRun('Rev. 2 engines: 2400 RPM', 40, 770)];
  expect(readLines(buildPageText(runs, UPRIGHT)).footer).toEqual([]);
});

test('no word is lost or repeated, wherever the words stand', () => {
  const place = fc.tuple(fc.nat(500), fc.nat(790), fc.integer({ min: 5, max: 20 }));
  fc.assert(
    fc.property(fc.array(place, { minLength: 1, maxLength: 40 }), (places) => {
      const words = places.map((_, index) => `<word ${index}>`);
      const text = textOf(
        ...places.map(([x, y, size], index) => textRun(words[index] ?? '', x, y, size))
      );
      expect(text.match(/<word \d+>/g)?.sort()).toEqual(words.sort());
    }),
    { seed: 1, numRuns: 200 }
  );
});

test('two facing pages that OCR read straight across are parted', () => {
  const runs = Array.from({ length: 20 }, (_, line) => [
    textRun('on the left', 40, 200 + line * 12),
    textRun('on the right', 560, 200 + line * 12),
  ]);
  const { text } = buildPageText(runs.flat(), { ...UPRIGHT, width: 1000 });
  expect(text).toBe(`${'on the left\n'.repeat(20)}${'on the right\n'.repeat(20)}`.trim());
});
