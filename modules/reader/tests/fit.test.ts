import { restingScale } from '../logic/fit';

const page = { width: 400, height: 600 };

test('upright, the whole page shows', () => {
  expect(restingScale(page, { width: 800, height: 900 })).toBe(1.5);
});

test('in landscape, the page fills the width', () => {
  expect(restingScale(page, { width: 800, height: 300 })).toBe(2);
});
