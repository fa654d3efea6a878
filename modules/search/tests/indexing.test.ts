import { readPrintedNumbers } from '@/modules/library/data/pages';
import { indexedManual, MANUAL_ID } from '@/tests/factories/indexedManual';
import { textPages } from '@/tests/factories/textPage';

import { clearIndex } from '../data/indexing';
import { openSearch } from '../data/manualSearch';

import { HERON } from './fixtures';

const pages = textPages(HERON.join('\n---\n'));

test('the size of the batches changes nothing', async () => {
  const [whole, single] = await Promise.all(
    [64, 1].map(async (batchPages) =>
      openSearch(await indexedManual(pages, { batchPages }), MANUAL_ID).search(
        'max oil temperature'
      )
    )
  );
  expect(whole?.best[0]?.heading).toBe('Oil temperature');
  expect(single).toEqual(whole);
});

test('an unfinished index is searched too', async () => {
  const database = await indexedManual(pages, { batchPages: 2, isFinished: false });
  const { results } = await openSearch(database, MANUAL_ID).search('litres');
  expect(results).toMatchObject([{ page: 4 }]);
});

test.each([true, false])(
  'clearing an index (finished: %s) leaves nothing to find',
  async (isFinished) => {
    const database = await indexedManual(pages, { isFinished });
    await clearIndex(database, MANUAL_ID);
    expect(await openSearch(database, MANUAL_ID).search('vne')).toMatchObject({
      best: [],
      results: [],
    });
  }
);

test("one manual's words are not found in another", async () => {
  const reply = await openSearch(await indexedManual(pages), 'another').search('vne');
  expect(reply).toMatchObject({ exact: false, best: [], results: [] });
});

describe('printed page numbers', () => {
  test.each([
    ['a footer that counts up', ['Page 4A - 1', 'Page 4A - 2'], [], ['4A-1', '4A-2']],
    ['Roman numerals', ['iii', 'iv', 'v'], [], ['iii', 'iv', 'v']],
    ['a footer, over a blank page', ['2-7', '', '2-9'], [], ['2-7', undefined, '2-9']],
    ['a number that no neighbour continues', ['Rev. 1|7', 'Rev. 1|7'], [], [undefined, undefined]],
    [
      "the PDF's labels",
      ['Page 1', 'Page 2', ''],
      ['ii', '2-3', 'Cover'],
      ['ii', '2-3', undefined],
    ],
    ['labels that repeat the PDF page', ['', ''], ['1', '2'], [undefined, undefined]],
  ])('from %s', async (_, footers, labels: string[], expected) => {
    const sketch = footers.map((footer) => `Some text\n_ ${footer}`).join('\n---\n');
    const labelled = textPages(sketch).map((page, index) => ({
      ...page,
      label: labels[index] ?? null,
    }));
    const printed = await readPrintedNumbers(await indexedManual(labelled), MANUAL_ID);
    expect(labelled.map(({ pageNo }) => printed.get(pageNo))).toEqual(expected);
  });
});
