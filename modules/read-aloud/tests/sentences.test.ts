import { spokenSentences } from '../logic/sentences';

test.each([
  ['Fuel on. Check the\npressure.', ['Fuel on.', 'Check the pressure.']],
  ['1. Load 3.8 g\n2. Flaps up', ['1. Load 3.8 g', '2. Flaps up']],
  ['Mixture.........RICH\nTrim . . . . . SET', ['Mixture, RICH', 'Trim, SET']],
  ['Gap ..... .5 in', ['Gap, .5 in']],
  ['VNE\t163 KIAS\n__________\n* * *', ['VNE, 163 KIAS']],
  ['Limit -1.52 g, −20 °C', ['Limit minus 1.52 g, minus 20 °C']],
  ['Trim.....-5\nLoad\t- 1.5', ['Trim, minus 5', 'Load, minus 1.5']],
  ['PA-28 at 40-85 or 40 – 85', ['PA-28 at 40-85 or 40 – 85']],
  ['检查燃油。关闭舱门。', ['检查燃油。', '关闭舱门。']],
  [' \n', []],
])('%j is spoken as %j', (text, expected) => {
  expect(spokenSentences(text, 'en')).toEqual(expected);
});

test('a minus sign is said in the voice’s language', () => {
  expect(spokenSentences('à -20 °C', 'fr')).toEqual(['à moins 20 °C']);
});

test('an endless sentence is cut between words and loses none', () => {
  const text = 'at 2550 '.repeat(1000).trim();
  const utterances = spokenSentences(text, 'en');
  expect(Math.max(...utterances.map(({ length }) => length))).toBeLessThanOrEqual(301);
  expect(utterances.join('')).toBe(text);
});
