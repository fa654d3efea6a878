import { searchIn } from './fixtures';

describe('the formula', () => {
  test('a score is Σ count × (ln(N / pages with the term) + 1)', async () => {
    const manual = await searchIn('flap flap gear', 'flap', 'gear gear gear', 'gear', 'other');
    const [flap, gear] = [Math.log(5 / 2) + 1, Math.log(5 / 3) + 1];
    expect(
      (await manual.search('flap gear')).results.map(({ page, score }) => [page, score])
    ).toEqual([
      [1, expect.closeTo(2 * flap + gear)],
      [3, expect.closeTo(3 * gear)],
      [2, expect.closeTo(flap)],
      [4, expect.closeTo(gear)],
    ]);
  });

  test.each(['"never exceed"', '“never exceed”'])(
    '%s adds 5 where the phrase occurs',
    async (query) => {
      const manual = await searchIn('exceed never', 'never a exceed', 'the never-\nexceed speed');
      expect((await manual.search(query)).results.map(({ page, score }) => [page, score])).toEqual([
        [3, 7],
        [1, 2],
        [2, 2],
      ]);
    }
  );

  test('the top 50 are kept, and ties go by page', async () => {
    const manual = await searchIn(
      ...Array.from({ length: 70 }, (_, index) => (index === 60 ? 'trim trim' : 'trim'))
    );
    const pages = (await manual.search('trim')).results.map(({ page }) => page);
    expect(pages).toEqual([61, ...Array.from({ length: 49 }, (_, index) => index + 1)]);
  });

  test('a match is exact only if one page holds every term', async () => {
    const manual = await searchIn('flap', 'gear');
    expect(await manual.search('flap gear')).toMatchObject({
      exact: false,
      results: [{ page: 1 }, { page: 2 }],
    });
    expect(await manual.search('?!')).toEqual({
      exact: false,
      best: [],
      results: [],
      completions: [],
    });
  });
});

describe('one normaliser', () => {
  test.each([
    ['1,320', '1320'],
    ['1320', '1,320'],
    ['12 000', '12000'],
    ['12000', '12 000'],
    ['14, 200', '14200'],
    ['6,5', '6.5'],
    ['1,875', '1.875'],
    ['410 425 460', '425', '425'],
    ['-1.76', '-1.76', '1.76'],
    ['450kg', '450', '450'],
    ['Take-off', 'takeoff'],
    ['takeoff', 'take off'],
    ['alter-\nnator', 'alternator'],
    ['C A U T I O N', 'caution'],
    ['V NE', 'vne'],
    ['VSO', 'vs0'],
    ['Hélice', 'helice'],
    ['Maß', 'MASS'],
    ['ﬂaps', 'flaps'],
    ['Шасси', 'шасси'],
    ['最大起飞重量', '起飞', '起飞'],
    ['エンジン火災', '火', '火'],
  ])('%j is found by "%s"', async (written: string, query: string, ...marked: string[]) => {
    const {
      exact,
      results: [result],
    } = await (await searchIn(`x1 ${written}`)).search(query);
    expect(exact).toBe(true);
    expect(result?.highlights.map(([start, end]) => result.text.slice(start, end))).toEqual(
      marked.length ? marked : [written]
    );
  });

  test.each([
    ['Unusable', 'usable'],
    ['un-usable', 'usable'],
    ['VLOF', 'vlo'],
    ['VSI', 'vs1'],
    ['410|425', '410425'],
    ['1320¹', '13201'],
    ['3.8', '8'],
    ['12 V no load', 'vno'],
  ])('%j is not found by "%s"', async (written, query) => {
    expect(await (await searchIn(written)).search(query)).toMatchObject({
      exact: false,
      results: [],
    });
  });
});

test("a snippet is the page's best line", async () => {
  const line = 'The cabin heater takes its air from around the exhaust.';
  const manual = await searchIn(`The cabin is wide enough for two people side by side.\n${line}`);
  expect((await manual.search('cabin heater')).results[0]?.text).toBe(line);
});

describe('completions', () => {
  const completions = async (query: string): Promise<string[]> =>
    (await (await searchIn('flare flaps flaps VLOF 1320')).search(query)).completions;

  test("finish the last word from the manual's own, commonest first", async () => {
    expect(await completions('Max fla')).toEqual(['Max flaps', 'Max flare']);
  });

  test.each(['fla ', 'flaps', 'zzqx', 'vlo', '13'])('are not offered for "%s"', async (query) => {
    expect(await completions(query)).toEqual([]);
  });
});
