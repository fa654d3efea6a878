import type { BestMatch, ManualSearch } from '../logic/types';

import { HERON, searchIn } from './fixtures';

let heron: ManualSearch;

beforeAll(async () => {
  heron = await searchIn(...HERON);
});

const cardsFor = async (query: string, manual = heron): Promise<BestMatch[]> =>
  (await manual.search(query)).best;

test.each([
  ['vne', 3, '157'],
  ['redline', 3, '157'],
  ['mtow', 5, '900 kg'],
  ['max gross', 5, '900 kg'],
  ['max landing weight', 5, '870 kg'],
  ['luggage limit', 5, '25 kg'],
  ['usable fuel', 4, '116 litres'],
  ['unusable fuel', 4, '4 litres'],
  ['fuel capacity', 4, '120 litres'],
  ['max oil temp', 4, '127 °C'],
  ['gearbox oil temperature', 3, '105 °C'],
  ['best glide', 7, '71 KIAS'],
  ['xwind', 8, '18 kt'],
  ['How high am I allowed to fly?', 5, '14 000 ft'],
  ['engine fire', 6, '3.1 Engine fire in flight'],
  ['engine failure', 7, '3.3 Power loss in flight'],
  ['spin recovery', 7, '3.4 Recovery from an unintentional spin'],
])('"%s" leads to page %i and "%s"', async (query, page, text) => {
  const [card] = await cardsFor(query);
  expect(card).toMatchObject({ page, text: expect.stringContaining(text) });
});

test.each([
  ['vle', 'only defined'],
  ['vlo', 'not VLOF'],
  ['vy', 'not stated'],
  ['vno', 'not the top speed'],
  ['max cht', 'only a condition'],
  ['rate of climb', 'only a correction'],
  ['oil capacity', 'not a temperature'],
  ['max zero fuel weight', 'not another weight'],
  ['engine fire on ground', 'not the one in flight'],
  ['speed', 'too vague'],
])('"%s" gets no card: %s', async (query) => {
  expect(await cardsFor(query)).toEqual([]);
});

test.each([
  ['usable fuel', 'Unusable'],
  ['mtow', '870'],
  ['crosswind', '9 kt'],
  ['max oil temp', '105'],
  ['engine fire', 'Battery'],
])('the cards for "%s" leave out "%s"', async (query, text) => {
  expect((await cardsFor(query)).map((card) => card.text).join()).not.toContain(text);
});

describe('a card keeps what makes its value true', () => {
  test.each([
    ['va', ['at 900 kg\t104', 'at 700 kg\t92']],
    ['max flap speed', ['15°\t96', '35°\t81']],
    ['ceiling', ['14 000 ft', 'less 500 ft with the door off']],
  ])('every variant and qualifier of "%s"', async (query, parts) => {
    const [card] = await cardsFor(query);
    for (const part of parts) expect(card?.text).toContain(part);
  });

  test('the column head that holds the unit', async () => {
    expect((await cardsFor('vfe'))[0]?.heading).toBe('2.1 Airspeeds\nSymbol\tSpeed\tKIAS');
  });

  test('the heading from the page before', async () => {
    expect((await cardsFor('max oil temp'))[0]).toMatchObject({
      heading: 'Oil temperature',
      printed: '2-2',
    });
  });

  test('its footnote', async () => {
    expect((await cardsFor('oil pressure')).map(({ text }) => text)).toEqual([
      'Oil pressure\nMaximum .... 6,5 bar*',
      '* Only for 30 seconds after a cold start.',
    ]);
  });
});

test("highlights fall on the manual's own words for the thing", async () => {
  const [card] = await cardsFor('mtow');
  expect(card?.highlights.map(([start, end]) => card.text.slice(start, end))).toEqual(
    expect.arrayContaining(['Maximum', 'take-off', 'mass'])
  );
});

test('a supplement gets a card, labelled, only where its value differs', async () => {
  const pages = async (query: string): Promise<unknown> =>
    (await cardsFor(query)).map(({ page, isSupplement }) => [page, isSupplement]);
  expect(await pages('vne')).toEqual([
    [3, false],
    [9, true],
  ]);
  expect(await pages('mtow')).toEqual([[5, false]]);
});

test.each([
  [
    'vne autorotation',
    '## Airspeed\nVNE power on ........ 120 kt\n\nVNE power off ........ 95 kt',
    '95 kt',
  ],
  ['rotor rpm limits', '## 1-4-A. ROTOR SPEED\nMinimum|96%\nMaximum|103%', '96%\nMaximum\t103%'],
  [
    'winch speed',
    'VT|Maximum aerotow speed|160 km/h\n\n\nVW|Maximum winch-launching speed|130 km/h',
    '130 km/h',
  ],
  ['g limits', '## Load factors\nPositive|+4.4\nNegative|-1.8', '+4.4\nNegative\t-1.8'],
  ['stall speed', 'Stalling Speed (flaps\n  down, MPH)|47|49', '47\t49'],
  [
    'mag drop',
    'Switch to each magneto in turn. The drop on either magneto\nshould not exceed 140 RPM.',
    '140 RPM',
  ],
  ['fuel type', 'Approved fuel grade: AVGAS 100LL', '100LL'],
  ['are spins allowed', 'Intentional spins are prohibited.', 'prohibited'],
  ['shutdown', 'To stop the engine, pull the mixture out and wait for the blades.', 'mixture'],
])('"%s" is found in another style of manual', async (query, page, text) => {
  const chapter = query === 'shutdown' ? 'Normal Procedures' : 'Limitations';
  const [card] = await cardsFor(query, await searchIn(`^ Flight Manual|${chapter}\n${page}`));
  expect(card?.text).toContain(text);
});

test("a loading form's weights are no limits", async () => {
  const form = await searchIn('## Item|Weight (kg)|Arm (m)\nBaggage|12|2.4\nPilot|80|1.1');
  expect(await cardsFor('baggage limit', form)).toEqual([]);
});

test('the chips are the key limits that have a card', async () => {
  expect((await heron.keyLimits()).map(({ label }) => label)).toEqual([
    'VNE',
    'VA',
    'VFE',
    'Best glide',
    'Max weight',
    'Crosswind',
    'Fuel capacity',
    'Oil pressure',
  ]);
});

test.each([
  ['How fast can I fly with the flaps down?', 3],
  ['What do I do if the engine quits?', 7],
  ['How should the windscreen be cleaned?', 8],
])('Ask\'s first page for "%s" is %i', async (question, page) => {
  const pages = await heron.askPages(question);
  expect(pages[0]).toBe(page);
  expect(pages.length).toBeLessThanOrEqual(4);
});

test('a landing weight never stands in for a take-off weight', async () => {
  const manual = await searchIn('^ Flight Manual|Limitations\nMaximum landing weight|870 kg');
  expect(await cardsFor('mtow', manual)).toEqual([]);
});

describe('after OCR', () => {
  test('words that have run together are still understood', async () => {
    const [card] = await cardsFor(
      'useful load',
      await searchIn('USEFULLOAD ........ ee eee|610 lbs')
    );
    expect(card?.highlights).toEqual([[0, 10]]);
  });

  test('a contents page with misread leaders states nothing', async () => {
    const entries = Array.from(
      { length: 9 },
      (_, at) => `5.${at} Maximum crosswind ..cceecee|${40 - at}`
    );
    expect(await cardsFor('crosswind', await searchIn(entries.join('\n')))).toEqual([]);
  });
});

test('a list of supplements at the front does not make the manual one', async () => {
  const manual = await searchIn(
    '^ Flight Manual|List of Supplements\nNone so far',
    'Never exceed speed|150 kt'
  );
  expect(await cardsFor('vne', manual)).toMatchObject([{ page: 2, isSupplement: false }]);
});

test('a card shows the outer heading that names its value', async () => {
  const manual = await searchIn(
    '^ Flight Manual|Limitations\n# Rotor speed\n## Power on\nMaximum|520 RPM'
  );
  expect(await cardsFor('max rotor rpm', manual)).toMatchObject([
    { heading: 'Rotor speed', text: 'Power on\nMaximum\t520 RPM' },
  ]);
});

test("a chart's axis is not the value of a label near it", async () => {
  const chart = await searchIn('## Speed|mph\n20|40\n## VNE\n170|190\n1\n2\n3\n4\n5');
  expect(await cardsFor('vne', chart)).toEqual([]);
});

test('a lettered system is not its twin', async () => {
  const manual = await searchIn(
    ...['A', 'B'].map((unit) => `# PUMP ${unit} FAILURE\n1. Breaker|IN\n2. Land`)
  );
  expect(await cardsFor('pump a failure', manual)).toMatchObject([{ page: 1 }]);
  expect(await cardsFor('pump b failure', manual)).toMatchObject([{ page: 2 }]);
});

test.each([
  [
    'mtow',
    'a weight that bounds a speed',
    '^ Manual|Limitations\n# Airspeeds\n900 kg gross weight and below|120 KIAS',
  ],
  [
    'max weight',
    "a table's test condition",
    '# SECTION 5 PERFORMANCE\n## Take-off distance\nWeight = 600 kg',
  ],
  [
    'max baggage',
    'the limit of an optional fitting',
    '^ Manual|Limitations\n# When left seat luggage brackets are installed:\nMax weight:\n75 kg',
  ],
  [
    'engine failure',
    'the end of a wrapped reference',
    '^ Manual|Emergency\nLand as soon as you can and be ready to act as in section 3.3,\nENGINE FAILURE IN FLIGHT.\n1. Power|REDUCE\n2. Land',
  ],
])('"%s" gets no card from %s', async (query, _kind, page) => {
  expect(await cardsFor(query, await searchIn(page))).toEqual([]);
});

test("the pilot's own words are highlighted, as well as the manual's name for them", async () => {
  const [{ text, highlights }] = await cardsFor('max flap speed');
  const marked = highlights.map(([start, end]) => text.slice(start, end)).join(' ');
  expect(marked).toMatch(/VFE.*flap.*speed/);
});
