import fc from 'fast-check';

import { encryptedPdf, pageLine, setOutline, textPdf } from '@/tests/factories/pdf';

import { expectNothingLeft, freshEdges, importBytes, onlyManual, pageTexts } from './workspace';

const RUNS = { seed: 172, numRuns: Number(process.env.CORRUPTION_RUNS ?? 10), endOnFailure: true };
const PAGES = 3;

jest.setTimeout(RUNS.numRuns * 10_000);

describe.each<[string, () => Promise<Buffer>]>([
  [
    'a plain file',
    () =>
      textPdf(PAGES, {
        change: (document) => setOutline(document, [{ title: 'One', entry: { Dest: [0, 'Fit'] } }]),
      }),
  ],
  ['object streams', () => textPdf(PAGES, { objectStreams: true })],
  ['an owner password', () => encryptedPdf('')],
])('%s', (_kind, make) => {
  const places = (pdf: Buffer): fc.Arbitrary<number> => fc.noBias(fc.nat(pdf.length - 1));

  it('is whole or refused after any truncation', async () => {
    const pdf = await make();
    const holds = fc.asyncProperty(places(pdf), async (length) => {
      const edges = await freshEdges();
      if (await importBytes(edges, pdf.subarray(0, length))) await expectNothingLeft(edges);
      else expect(await pageTexts(edges.database)).toEqual([1, 2, 3].map(pageLine));
    });
    await fc.assert(holds, RUNS);
  });

  it('is a manual or is refused after any change of bytes', async () => {
    const pdf = await make();
    const changes = fc.array(fc.tuple(places(pdf), fc.nat(255)), { minLength: 1, maxLength: 6 });
    const holds = fc.asyncProperty(changes, async (bytes) => {
      const changed = Buffer.from(pdf);
      for (const [place, byte] of bytes) changed[place] = byte;
      const edges = await freshEdges();
      if (await importBytes(edges, changed)) return expectNothingLeft(edges);
      const { status, pageCount } = await onlyManual(edges.database);
      expect(status).toBe('ready');
      expect(await pageTexts(edges.database)).toHaveLength(pageCount);
    });
    await fc.assert(holds, RUNS);
  });
});
