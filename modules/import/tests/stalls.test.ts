import { STALL_SECONDS } from '@/constants/import';
import type { NodeEdges } from '@/scripts/nodeEdges';
import { makeEndless, pageLine, textPdf } from '@/tests/factories/pdf';

import type { Extractor } from '../logic/extraction';

import * as test from './workspace';

const STALL_MS = STALL_SECONDS * 1000;
const never = new Promise<never>(() => undefined);

/** Lets the watchdog's time pass, once what is under way has settled. */
function passTime(ms: number): void {
  setTimeout(() => jest.advanceTimersByTime(ms));
}

async function edgesWith(wrap: (real: Extractor) => Extractor): Promise<NodeEdges> {
  const edges = await test.freshEdges();
  return { ...edges, extract: jest.fn(wrap(edges.extract)) };
}

jest.setTimeout(60_000);
beforeEach(() =>
  jest.useFakeTimers({
    doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout', 'clearTimeout'],
  })
);
afterEach(() => jest.useRealTimers());

it('ends with a message when the extractor never answers', async () => {
  const edges = await edgesWith(() => () => (passTime(STALL_MS), never));
  expect(await test.importBytes(edges, await textPdf(1))).toBe('stalled');
  await test.expectNothingLeft(edges);
});

it('does not count time in the background', async () => {
  let isAwake = false;
  const edges = await edgesWith((real) => (...run) => {
    jest.advanceTimersByTime(100 * STALL_MS);
    isAwake = true;
    return real(...run);
  });
  expect(await test.importBytes({ ...edges, isAwake: () => isAwake }, await textPdf(1))).toBeNull();
  expect(edges.extract).toHaveBeenCalledTimes(1);
});

it('skips the one page that pdf.js never finishes', async () => {
  const edges = await edgesWith((real) => (job, listener, signal) => {
    const stallsAfter = (pageNo: number): boolean =>
      !job.skip.length && (pageNo === 1 || !job.singlyBefore);
    const watched: typeof listener = {
      ...listener,
      onOpen: (accepted) =>
        listener
          .onOpen(accepted)
          .then(() => void (stallsAfter(job.fromPage - 1) && passTime(STALL_MS))),
      onPages: (pages) =>
        listener
          .onPages(pages)
          .then(() => void (stallsAfter(pages[0]?.pageNo ?? 0) && passTime(STALL_MS))),
    };
    return real(job, watched, signal);
  });
  const bytes = await textPdf(3, { change: (document) => makeEndless(document.getPage(1)) });
  expect(await test.importBytes(edges, bytes)).toBeNull();
  expect(await test.pageTexts(edges.database)).toEqual([pageLine(1), '', pageLine(3)]);
});

it('goes on from the last saved page after the extractor dies, and ignores the dead one', async () => {
  const edges = await edgesWith(
    (real) => (job, listener, signal) =>
      job.fromPage > 1
        ? real(job, listener, signal)
        : new Promise((end) => {
            const onPages: typeof listener.onPages = async (pages) => {
              await listener.onPages(pages.slice(0, 1));
              end('crashed');
              setTimeout(
                () => void listener.onPages(pages.map((page) => ({ ...page, text: 'late' })))
              );
              return never;
            };
            void real(job, { ...listener, onPages }, signal);
          })
  );
  expect(await test.importBytes(edges, await textPdf(3))).toBeNull();
  expect(await test.pageTexts(edges.database)).toEqual([1, 2, 3].map(pageLine));
  expect(jest.mocked(edges.extract).mock.calls.map(([job]) => job.fromPage)).toEqual([1, 2]);
});

it('blanks no page when the extractor dies on all of them', async () => {
  const edges = await edgesWith(() => async (_job, listener) => {
    await listener.onOpen({ pageCount: 3, outline: [] });
    return 'crashed';
  });
  expect(await test.importBytes(edges, await textPdf(3))).toBe('crashed');
  expect(await test.onlyManual(edges.database)).toMatchObject({ status: 'failed' });
  expect(await test.pageTexts(edges.database)).toEqual([]);
});
