import fc from 'fast-check';

import { indexedManual, MANUAL_ID } from '@/tests/factories/indexedManual';
import { textPages } from '@/tests/factories/textPage';

import { openSearch } from '../data/manualSearch';
import { relevantPart } from '../logic/excerpts';
import type { Quote } from '../logic/types';

import { HERON } from './fixtures';

const SEED = { seed: 1 };
const heronLine = fc.constantFrom(...HERON.flatMap((page) => page.split('\n')));
const heronWord = fc.constantFrom(...HERON.join(' ').split(/[\s|]+/));
const anyText = fc.string({ unit: 'binary', maxLength: 30 });
const knownQuery = fc.constantFrom(
  'vne',
  'va',
  'mtow',
  'oil pressure',
  'engine fire',
  'flap speed',
  'fuel capacity'
);

function expectHighlightsInRange({ text, highlights }: Quote): void {
  const edges = [0, ...highlights.flat(), text.length];
  expect(edges).toEqual([...edges].sort((a, b) => a - b));
  expect(highlights.every(([start, end]) => start < end)).toBe(true);
}

test("every card is whole lines of its page, and every snippet is the page's own text", async () => {
  const page = fc.array(fc.oneof({ arbitrary: heronLine, weight: 9 }, anyText), { maxLength: 30 });
  const query = fc.oneof(
    knownQuery,
    fc.array(heronWord, { maxLength: 3 }).map((words) => words.join(' '))
  );
  let cards = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(page, { minLength: 1, maxLength: 4, size: 'max' }),
      fc.array(query, { minLength: 8, maxLength: 8 }),
      async (sketches, queries) => {
        const pages = textPages(sketches.map((lines) => lines.join('\n')).join('\n---\n'));
        const manual = openSearch(await indexedManual(pages), MANUAL_ID);
        for (const { best, results } of await Promise.all(
          queries.map((one) => manual.search(one))
        )) {
          cards += best.length;
          expect(best.length).toBeLessThanOrEqual(3);
          for (const card of best)
            expect(`\n${pages[card.page - 1]?.text}\n`).toContain(`\n${card.text}\n`);
          for (const result of results) expect(pages[result.page - 1]?.text).toContain(result.text);
          [...best, ...results].forEach(expectHighlightsInRange);
        }
      }
    ),
    { ...SEED, numRuns: 100 }
  );
  expect(cards).toBeGreaterThan(20);
});

test('no query throws, and none changes the text of a statement', async () => {
  const database = await indexedManual(textPages(HERON.join('\n---\n')));
  const statements = new Set<string>();
  const all: typeof database.all = (statement, params) => {
    statements.add(statement);
    return database.all(statement, params);
  };
  const manual = openSearch({ ...database, all }, MANUAL_ID);
  await manual.search('vne');
  const known = [...statements];

  const awkward = fc.constantFrom(
    "'; DROP TABLE pages; --",
    '"',
    '%',
    '\\',
    '\0',
    '\ud800',
    '__proto__',
    'constructor',
    '(.*',
    'a'.repeat(5000)
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(anyText, awkward, heronWord), { maxLength: 5 }),
      async (parts) => {
        await manual.search(parts.join(' '));
        await manual.askPages(parts.join(''));
      }
    ),
    { ...SEED, numRuns: 300 }
  );
  expect([...statements]).toEqual(known);
});

test('the relevant part is part of the text, within its limit', () => {
  fc.assert(
    fc.property(
      knownQuery,
      fc.array(heronLine, { maxLength: 40 }),
      fc.nat(400),
      (question, lines, maxChars) => {
        const text = lines.join('\n');
        const part = relevantPart(question, text, maxChars);
        expect(text).toContain(part);
        expect(part.length).toBeLessThanOrEqual(maxChars);
      }
    ),
    { ...SEED, numRuns: 100 }
  );
});
