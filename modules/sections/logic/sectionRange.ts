import type { OutlineEntry } from '@/schemas/section.schema';

export type PageRange = { first: number; last: number };

/** The section that starts last, at or before a page. Of several on one page, the last listed. */
export function sectionAt<Entry extends OutlineEntry>(
  sections: Entry[],
  pageNo: number
): Entry | undefined {
  let found: Entry | undefined;
  for (const section of sections) {
    if (section.pageNo <= pageNo && section.pageNo >= (found?.pageNo ?? 0)) found = section;
  }
  return found;
}

/** A section runs up to the page before the next one of its own level or above. */
export function sectionRange(
  sections: OutlineEntry[],
  section: OutlineEntry,
  pageCount: number
): PageRange {
  const end = sections
    .filter(({ pageNo, level }) => pageNo > section.pageNo && level <= section.level)
    .reduce((nearest, { pageNo }) => Math.min(nearest, pageNo), pageCount + 1);
  return { first: section.pageNo, last: end - 1 };
}

/** The section to name for any line of a page: where several share the page, the one above them. */
export function sectionAround(sections: OutlineEntry[], pageNo: number): OutlineEntry | undefined {
  const last = sectionAt(sections, pageNo);
  const isShared = sections.some(
    (other) => other !== last && other.pageNo === pageNo && other.level >= (last?.level ?? 0)
  );
  if (!last || !isShared) return last;
  return sectionAround(
    sections.filter(({ level }) => level < last.level),
    pageNo
  );
}
