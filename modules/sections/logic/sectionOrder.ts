import type { Section } from '@/schemas/section.schema';

/** The outline keeps its author's order, and the pilot's own sections slot in by page. */
export function readingOrder(sections: Section[]): Section[] {
  const ordered = sections.filter(({ source }) => source === 'outline');
  for (const section of sections.filter(({ source }) => source === 'user')) {
    const next = ordered.findIndex(({ pageNo }) => pageNo > section.pageNo);
    ordered.splice(next < 0 ? ordered.length : next, 0, section);
  }
  return ordered;
}
