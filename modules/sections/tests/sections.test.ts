import { readingOrder } from '../logic/sectionOrder';
import { sectionAround, sectionAt, sectionRange } from '../logic/sectionRange';

const entry = (title, pageNo, level = 0, source = 'outline') => ({ title, pageNo, level, source });
const outline = [
  entry('Limits', 7),
  entry('Speeds', 7, 1),
  entry('Engine', 10, 1),
  entry('Emergency', 13),
];

test("the pilot's sections slot into the outline by page", () => {
  const own = [
    entry('Last', 99, 0, 'user'),
    entry('Mine', 8, 0, 'user'),
    entry('First', 1, 0, 'user'),
  ];
  expect(readingOrder([...outline, ...own]).map(({ title }) => title)).toEqual([
    'First',
    'Limits',
    'Speeds',
    'Mine',
    'Engine',
    'Emergency',
    'Last',
  ]);
});

test.each([
  [6, undefined],
  [7, 'Speeds'],
  [12, 'Engine'],
  [40, 'Emergency'],
])('page %d is in %s', (page, title) => {
  expect(sectionAt(outline, page)?.title).toBe(title);
});

test.each([
  [0, 7, 12],
  [2, 10, 12],
  [3, 13, 40],
])('entry %d covers pages %d to %d', (index, first, last) => {
  expect(sectionRange(outline, outline[index], 40)).toEqual({ first, last });
});

test('a page that two sections share is named by their chapter', () => {
  const shared = [...outline, entry('Fire', 14, 1), entry('Smoke', 14, 1)];
  expect([7, 14, 15].map((page) => sectionAround(shared, page).title)).toEqual([
    'Speeds',
    'Emergency',
    'Smoke',
  ]);
});
