import { groundAnswer, NOT_FOUND } from '../logic/grounding';

function isShown(page: string, claim: string): boolean {
  const reply = { answer: `${claim} [p.8]`, citedPages: [] };
  return groundAnswer(reply, [{ pageNo: 8, text: page }]) !== NOT_FOUND;
}

const SENT = [
  { pageNo: 8, text: 'Flaps 85 KIAS' },
  { pageNo: 9, text: 'Weight 2,550 lb' },
];

test('citations outside the sent pages leave the text and the list', () => {
  const reply = { answer: '85 KIAS [p. 8, p.40] [p.41].', citedPages: [8, 42] };
  expect(groundAnswer(reply, SENT)).toEqual({ answer: '85 KIAS [p.8].', citedPages: [8] });
});

test.each([
  ['no citation left', '85 KIAS [p.40]'],
  ['a number from a page that was sent but not cited', '2,550 lb [p.8]'],
  ['a citation alone', '[p.8]'],
  ['a refusal that cites a page', 'Not found in the supplied pages [p.8]'],
])('%s is not found', (_name, answer) => {
  expect(groundAnswer({ answer, citedPages: [] }, SENT)).toBe(NOT_FOUND);
});

test.each([
  ['2,550 lb', '2550 lb'],
  ['2 550 lb', '2,550 lb'],
  ['1,234.5 kg', '1234.5 kg'],
  ['7,0 bar', '7.0 bar'],
  ['535 550', '550 ft'],
  ['Flaps.......10', 'Flaps 10'],
  ['Gap .5 in', '0.5 in'],
  ['40-85 KIAS', 'from 40 to 85 KIAS'],
  ['40 – 85 KIAS', '40–85 KIAS'],
  ['+3.8 to −1.52 g', '3.8 g and minus 1.52 g'],
  ['Load factor\t- 1.52', '-1.52'],
  ['2550¹ lb', '2550 lb'],
  ['two pumps', '2 pumps'],
  ['2 pumps', 'two pumps; use the left one'],
])('a page with "%s" supports "%s"', (page, claim) => {
  expect(isShown(page, claim)).toBe(true);
});

test.each([
  ['85 KIAS', 'Yes, 100 knots is above 85 KIAS'],
  ['185 KIAS', '85 KIAS'],
  ['8.5 gal', '85 gal'],
  ['8.5 gal', '5 gal'],
  ['2,550 lb', '550 lb'],
  ['2,550 lb', '2.55 lb'],
  ['0.125 in', '125 in'],
  ['Arm 2.194 m, span 11.5 m', '2194 m'],
  ['Gap .5 in', '5 in'],
  ['-20 °C', '20 °C'],
  ['20 °C', '−20 °C'],
  ['20 °C', 'minus 20 °C'],
  ['2550¹ lb', '25501 lb'],
  ['1½ turns', '11 turns'],
  ['85 KIAS', '９５ KIAS'],
  ['80 KIAS, 5 degrees', 'eighty-five knots'],
  ['85 KIAS', '85 KIAS for 8 seconds'],
])('a page with "%s" does not support "%s"', (page, claim) => {
  expect(isShown(page, claim)).toBe(false);
});
