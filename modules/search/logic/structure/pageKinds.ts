import type { Line, PageLines } from '@/modules/import/logic/text/layout';

const CONTENTS_TITLE =
  /^(?:table of )?contents\b|^(?:alphabetical )?index$|list of effective|(?:log|record) of revisions/i;
const CONTENTS_ENTRY = /[A-Za-z)].*(?:\.{4}|\t)\s*(?:\d{1,2}[A-Z]? ?[-–.] ?)?(\d{1,3})$/;
const CHAPTER_PAGE = /\.{4} (\d[A-Z]?) ?- ?\d{1,2}$/;
/** OCR makes letters of the leaders, and may lose the page numbers, but the list is still plain. */
const MISREAD_ENTRY =
  /^\d{1,2}\.\d{1,2}\S*\s[A-Z][A-Za-z].*[^\d,]\d{1,3}$|(?:\.{3}|[.ceso]{8})\W*(?:\d-\d{1,2})?$/;
const MIN_ENTRIES = { ofOneChapter: 3, clean: 4, misread: 8 };
const ENTRY_SHARE = 0.4;
const RISING_SHARE = 0.8;
const TITLE_LINES = 4;

const FRONT_PAGE_NUMBER = /(?:^|\t|[Pp]age )(?:0 ?- ?\d+|[ivx]{1,5})(?:\t|$)/;
const CHART_SHARE = 0.25;
const MIN_CHART_LINES = 2;

function listedPage({ text }: Line): number[] {
  const page =
    /\d$/.test(text) && !/\t\d.*\t/.test(text) ? CONTENTS_ENTRY.exec(text)?.[1] : undefined;
  return page ? [Number(page)] : [];
}

/** Dot leaders also carry limits, so a contents page is known by page numbers that keep rising. */
export function isContents({ header, body }: PageLines): boolean {
  const fills = (count: number, least: number): boolean =>
    count >= Math.max(least, body.length * ENTRY_SHARE);
  if (fills(body.filter(({ text }) => MISREAD_ENTRY.test(text)).length, MIN_ENTRIES.misread))
    return true;
  const pages = body.flatMap(listedPage);
  if (!pages.length) return false;
  if ([...header, ...body.slice(0, TITLE_LINES)].some(({ text }) => CONTENTS_TITLE.test(text)))
    return true;

  const chapters = body.flatMap(({ text }) => CHAPTER_PAGE.exec(text)?.[1] ?? []);
  const isOneChapter = chapters.length >= MIN_ENTRIES.ofOneChapter && new Set(chapters).size === 1;
  const rising = pages.filter((page, index) => page >= (pages[index - 1] ?? 0));
  return (
    (isOneChapter || fills(pages.length, MIN_ENTRIES.clean)) &&
    rising.length >= pages.length * RISING_SHARE
  );
}

/** Numbered "iv" or "0-3". */
export function isFrontMatter({ header, footer }: PageLines): boolean {
  return [...header, ...footer].some(({ text }) => FRONT_PAGE_NUMBER.test(text));
}

/** A chart or a drawing: many of its lines are the figures on an axis, or scraps of a label. */
export function isChart({ body }: PageLines): boolean {
  const scraps = body.filter(({ text }) => !/[A-Za-z]{3}/.test(text));
  return scraps.length > body.length * CHART_SHARE + MIN_CHART_LINES;
}
