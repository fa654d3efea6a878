import { appDatabase } from '@/lib/db/appDatabase';
import { FAILURE_MESSAGES } from '@/lib/net/failures';
import { readPages } from '@/modules/library/data/pages';
import { bodyText } from '@/modules/search/logic/excerpts';
import { listSections } from '@/modules/sections/data/sections';
import { type PageRange, sectionAt, sectionRange } from '@/modules/sections/logic/sectionRange';
import type { Manual } from '@/schemas/manual.schema';
import { useReader } from '@/state/readerStore';
import { showToast } from '@/state/toastStore';

import { withoutRepeatedTitle } from '../logic/repeatedTitle';

import { play, usePlayer } from './player';

async function rangeToRead({ id, pageCount }: Manual): Promise<PageRange | undefined> {
  const { page } = useReader.getState();
  if (usePlayer.getState().scope === 'page') return { first: page, last: page };
  const sections = await listSections(await appDatabase(), id);
  const section = sectionAt(sections, page);
  return section && sectionRange(sections, section, pageCount);
}

/** Starts on the page on screen, or at the top of its section. */
export function readManual(manual: Manual): void {
  const textOf = async (pageNo: number): Promise<string> => {
    const around = [-2, -1, 0, 1, 2].map((step) => pageNo + step);
    const pages = await readPages(await appDatabase(), manual.id, around);
    const page = pages.find((read) => read.pageNo === pageNo);
    if (!page?.hasText) return '';
    const nearby = pages.filter((other) => other !== page && other.hasText);
    return withoutRepeatedTitle(bodyText(page), nearby.map(bodyText));
  };
  rangeToRead(manual).then(
    (range) => {
      if (!range) showToast('This page is in no section. Add one in Sections.');
      else if (usePlayer.getState().isOpen) play({ ...range, textOf });
    },
    () => showToast(FAILURE_MESSAGES.device)
  );
}
