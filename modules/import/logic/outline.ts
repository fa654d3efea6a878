import { MAX_OUTLINE_DEPTH, MAX_OUTLINE_ENTRIES } from '@/constants/import';
import { MAX_SECTION_LEVEL } from '@/constants/limits';
import type { OutlineEntry } from '@/schemas/section.schema';

import { ImportError } from './errors';
import { cleanTitle } from './titles';

export type Bookmark = { title: string; dest: string | unknown[] | null; items: Bookmark[] };

type Placed = { title: string; depth: number; pageNo: number | null };

/** The bookmarks in reading order. */
export function flattenBookmarks(roots: Bookmark[]): (Bookmark & { depth: number })[] {
  const flat: (Bookmark & { depth: number })[] = [];
  const visit = (bookmarks: Bookmark[], depth: number): void => {
    for (const bookmark of bookmarks) {
      if (depth >= MAX_OUTLINE_DEPTH || flat.length >= MAX_OUTLINE_ENTRIES) {
        throw new ImportError('outlineTooLarge');
      }
      flat.push({ ...bookmark, depth });
      visit(bookmark.items, depth + 1);
    }
  };
  visit(roots, 0);
  return flat;
}

/** A heading that leads nowhere takes the page of the first entry beneath it, or is left out. */
export function outlineEntries(bookmarks: Placed[]): OutlineEntry[] {
  const entries: OutlineEntry[] = [];
  let pageless: Placed[] = [];
  for (const bookmark of bookmarks) {
    pageless = [...pageless.filter(({ depth }) => depth < bookmark.depth), bookmark];
    const { pageNo } = bookmark;
    if (pageNo === null) continue;
    for (const { title, depth } of pageless.splice(0)) {
      entries.push({ title: cleanTitle(title), pageNo, level: Math.min(depth, MAX_SECTION_LEVEL) });
    }
  }
  return entries.filter(({ title }) => title);
}
