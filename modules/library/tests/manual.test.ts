import { looksScanned, resumePage } from '../logic/manual';

test.each([
  [57, 57],
  [121, 120],
  [0, 1],
])('a stored page %d of 120 resumes at %d', (lastPage, page) => {
  expect(resumePage({ lastPage, pageCount: 120 })).toBe(page);
});

test('a manual looks scanned only above 80% of pages without text', () => {
  expect(looksScanned({ blankPages: 80, pageCount: 100 })).toBe(false);
  expect(looksScanned({ blankPages: 81, pageCount: 100 })).toBe(true);
});
