import type { ExtractionJob, Outcome } from './extraction';

/** These may be one page's doing or the device's, so a fresh extractor may get further. */
const INTERRUPTIONS: Outcome[] = ['stalled', 'crashed', 'beyondRepair'];
const MAX_FRUITLESS = 3;
const MAX_INTERRUPTIONS = 20;
/** More than a batch and the pages read ahead of it, among which the harmful page must lie. */
const SUSPECT_PAGES = 96;

export type Attempt = { job: ExtractionJob; interruptions: number; fruitless: number };

type Result = { outcome: Outcome; opened: boolean; nextPage: number };

/**
 * What to try after an attempt has ended, or null to stop. The pages around an interruption are
 * read again one at a time, and a page that then stops the extractor alone is skipped.
 */
export function nextAttempt(last: Attempt, { outcome, opened, nextPage }: Result): Attempt | null {
  const { job } = last;
  const interruptions = last.interruptions + 1;
  const fruitless = nextPage > job.fromPage ? 0 : last.fruitless + 1;
  if (!INTERRUPTIONS.includes(outcome)) return null;
  if (fruitless >= MAX_FRUITLESS || interruptions >= MAX_INTERRUPTIONS) return null;

  let suspect = nextPage;
  while (job.skip.includes(suspect)) suspect += 1;
  const isCulprit = opened && suspect < job.singlyBefore;
  return {
    interruptions,
    fruitless,
    job: {
      ...job,
      fromPage: nextPage,
      // The last try at opening goes without the outline, in case the harm lies there.
      wantsOutline: job.wantsOutline && !opened && fruitless < MAX_FRUITLESS - 1,
      singlyBefore: opened ? nextPage + SUSPECT_PAGES : job.singlyBefore,
      skip: isCulprit ? [...job.skip, suspect] : job.skip,
    },
  };
}
