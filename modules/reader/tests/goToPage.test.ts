import { goToPageSchema } from '../logic/goToPage';

const schema = goToPageSchema(
  300,
  new Map([
    [4, 'iv'],
    [39, '2-3'],
    [122, '4A–2'],
    [200, '12'],
  ])
);

test.each([
  ['57', 57],
  [' 057 ', 57],
  ['５７', 57],
  ['p. 57', 57],
  ['12', 12],
  ['2-3', 39],
  ['2 – 3', 39],
  ['2.3', 39],
  ['4a-2', 122],
  ['IV', 4],
])('"%s" is PDF page %d', (typed, page) => {
  expect(schema.parse(typed)).toBe(page);
});

test.each(['', '0', '301', '9'.repeat(400)])('"%s" is answered with the range', (typed) => {
  expect(schema.safeParse(typed).error.issues[0].message).toBe('Enter a page from 1 to 300');
});

test('an unknown printed number is named, and never read as a nearby page', () => {
  expect(schema.safeParse('2-30').error.issues[0].message).toMatch(/^No page is printed as “2-30”/);
});
