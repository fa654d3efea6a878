import { textPages } from '@/tests/factories/textPage';

import { bestPassage, bodyText, relevantPart } from '../logic/excerpts';

import { HERON } from './fixtures';

const pages = textPages(HERON.join('\n---\n')).slice(2, 8);

test.each([
  ['What is the maximum flap extension speed?', 3, '96'],
  ['windscreen cloth', 8, 'Wipe the windscreen'],
])('the best passage for "%s" is found from text alone', (question, pageNo, text) => {
  expect(bestPassage(question, pages)).toEqual({ pageNo, text: expect.stringContaining(text) });
});

test('pages that do not hold the answer have no best passage', () => {
  expect(bestPassage('What is the tyre pressure?', pages)).toBeNull();
});

test('the relevant part of a long page is whole lines around the answer', () => {
  const filler = 'Nothing of note is said on this line.\n'.repeat(50);
  const part = relevantPart('mtow', `${filler}Maximum take-off mass\t900 kg\n${filler}`, 200);
  expect(part.length).toBeLessThanOrEqual(200);
  expect(part).toMatch(/^Nothing.*\nMaximum take-off mass\t900 kg\n.*line\.$/s);
});

test('the body text leaves out the running header and footer', () => {
  expect(textPages('^ Flight Manual\nBody\n_ Page 3').map(bodyText)).toEqual(['Body']);
});
