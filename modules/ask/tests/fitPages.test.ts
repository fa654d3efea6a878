import fc from 'fast-check';

import { fitPages } from '../logic/fitPages';

const QUESTION = 'What is the flap extension speed?';
const filler = (lines: number): string => 'Clean the cabin with mild soap.\n'.repeat(lines);

test('an over-long page keeps its relevant part, and a short one goes whole', () => {
  const long = `${filler(2000)}Maximum flap extension speed 85 KIAS\n${filler(2000)}`;
  const [first, second] = fitPages(QUESTION, [
    { pageNo: 9, text: long },
    { pageNo: 2, text: filler(3) },
  ]);
  expect(first?.text).toContain('flap extension speed 85 KIAS');
  expect(second).toEqual({ pageNo: 2, text: filler(3) });
});

test('never more than 4 pages and 24,000 characters', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(900), { maxLength: 6 }), (sizes) => {
      const pages = sizes.map((lines, at) => ({ pageNo: at + 1, text: filler(lines) }));
      const sent = fitPages(QUESTION, pages);
      expect(sent).toHaveLength(Math.min(4, pages.length));
      expect((QUESTION + sent.map(({ text }) => text).join('')).length).toBeLessThanOrEqual(24_000);
    }),
    { seed: 1, numRuns: 25 }
  );
});
