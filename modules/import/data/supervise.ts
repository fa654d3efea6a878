import { STALL_SECONDS } from '@/constants/import';

import { type Attempt, nextAttempt } from '../logic/attempts';
import { ImportError } from '../logic/errors';
import type { ExtractionJob, ExtractionListener, Outcome } from '../logic/extraction';

import type { Edges } from './edges';

type Result = Parameters<typeof nextAttempt>[1];

/** Runs the extractor once, and returns only when nothing of that run can write any more. */
async function attemptOnce(
  { extract, isAwake }: Edges,
  job: ExtractionJob,
  listener: ExtractionListener,
  signal: AbortSignal
): Promise<Result> {
  const run = new AbortController();
  let opened = false;
  let nextPage = job.fromPage;
  let saving = Promise.resolve();
  let isSaving = false;
  let silentSeconds = 0;
  let end: (outcome: Outcome) => void = () => undefined;
  const ended = new Promise<Outcome>((resolve) => (end = resolve));
  const cancel = (): void => end('interrupted');

  const save = (write: () => Promise<void>): Promise<void> => {
    if (run.signal.aborted) return Promise.resolve();
    saving = saving.then(async () => {
      isSaving = true;
      await write();
      isSaving = false;
      silentSeconds = 0;
    });
    return saving.catch(cancel);
  };

  // Counted in ticks, not read from the clock, which runs on while the app is suspended.
  const watchdog = setInterval(() => {
    silentSeconds = isAwake() && !isSaving ? silentSeconds + 1 : 0;
    if (silentSeconds >= STALL_SECONDS) end('stalled');
  }, 1000);
  signal.addEventListener('abort', cancel);

  extract(
    job,
    {
      onRead: () => (silentSeconds = 0),
      onOpen: (accepted) =>
        save(async () => {
          await listener.onOpen(accepted);
          opened = true;
        }),
      onPages: (pages) =>
        save(async () => {
          await listener.onPages(pages);
          nextPage += pages.length;
        }),
    },
    run.signal
  ).then(end, () => end('crashed'));

  const outcome = await ended;
  run.abort();
  clearInterval(watchdog);
  signal.removeEventListener('abort', cancel);
  await saving;
  return { outcome, opened, nextPage };
}

/** Extracts to the last page, through stalls and dead extractors where it can. Throws otherwise. */
export async function superviseExtraction(
  edges: Edges,
  start: Omit<ExtractionJob, 'singlyBefore' | 'skip'>,
  listener: ExtractionListener,
  signal: AbortSignal
): Promise<void> {
  const job = { ...start, singlyBefore: 0, skip: [] };
  let attempt: Attempt | null = { job, interruptions: 0, fruitless: 0 };
  let outcome: Outcome = null;
  while (attempt) {
    if (signal.aborted) throw new ImportError('interrupted');
    const result = await attemptOnce(edges, attempt.job, listener, signal);
    outcome = result.outcome;
    attempt = nextAttempt(attempt, result);
  }
  if (outcome) throw new ImportError(outcome);
}
