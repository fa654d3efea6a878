import type { Line, PageLines } from '@/modules/import/logic/text/layout';

import { largeTypeFrom } from './lines';

export type Role = 'limitations' | 'emergency' | 'normal' | 'performance' | 'general' | 'other';

export type Chapter = { role: Role; isSupplement: boolean };

/** Chapters are known by title, since older and light-sport manuals number them differently. */
const TITLES: [Role, RegExp][] = [
  ['limitations', /limitations?\b|operating limits/i],
  ['emergency', /emergenc|abnormal|malfunction/i],
  ['normal', /normal (?:operati|proc)|operating (?:instructions|procedures|check)|normal check/i],
  ['performance', /performance|operational data/i],
  [
    'other',
    /(?:weight|mass) (?:and|&) balance|description|systems|handling|servic|maintenance|equipment list|design info|safety (?:tips|info)/i,
  ],
  ['general', /\bgeneral\b|specification|technical data/i],
];
const CHAPTER_NUMBER =
  /^(?:(?:section|chapter|part) ?[\divx]{1,4}[A-Z]?\b|\d{1,2}\.?0?\s)[\s.:–-]*/i;
const SUPPLEMENT = /\bsupplements?\b/i;
const MAX_TITLE_CHARS = 48;

const CONTENTS_TITLE =
  /^(?:table of )?contents\b|^(?:alphabetical )?index$|list of effective|(?:log|record) of revisions/i;
const CONTENTS_ENTRY = /[A-Za-z)].*(?:\.{4}|\t)\s*(?:\d{1,2}[A-Z]? ?[-–.] ?)?(\d{1,3})$/;
const CHAPTER_PAGE = /\.{4} (\d[A-Z]?) ?- ?\d{1,2}$/;
const NUMBERED_ENTRY = /^\d{1,2}\.\d{1,2}\S*\s[A-Z][A-Za-z].*[^\d,]\d{1,3}$/;
const MISREAD_ENTRY = /(?:\.{3}|[.ceso]{8})\W*(?:\d-\d{1,2})?$/;
const CONTENTS_SHARE = 0.4;
const RISING_SHARE = 0.8;
const MIN_CONTENTS_ENTRIES = 4;

/** Dot leaders also carry limits, so a contents page is known by page numbers that keep rising. */
export function isContents({ header, body }: PageLines): boolean {
  const pages = body.flatMap(({ text }) => {
    const page =
      /\d$/.test(text) && !/\t\d.*\t/.test(text) ? CONTENTS_ENTRY.exec(text)?.[1] : undefined;
    return page ? [Number(page)] : [];
  });
  if (
    pages.length &&
    [...header, ...body.slice(0, 4)].some(({ text }) => CONTENTS_TITLE.test(text))
  )
    return true;
  // OCR makes letters of the leaders, and may lose the page numbers, but the list is still plain.
  const titles = body.filter(
    ({ text }) => NUMBERED_ENTRY.test(text) || MISREAD_ENTRY.test(text)
  ).length;
  if (titles >= Math.max(2 * MIN_CONTENTS_ENTRIES, body.length * CONTENTS_SHARE)) return true;
  const chapters = new Set(body.flatMap(({ text }) => CHAPTER_PAGE.exec(text)?.[1] ?? []));
  const isOneChapter =
    chapters.size === 1 && body.filter(({ text }) => CHAPTER_PAGE.test(text)).length > 2;
  const rising = pages.filter((page, index) => page >= (pages[index - 1] ?? 0)).length;
  return (
    (isOneChapter ||
      pages.length >= Math.max(MIN_CONTENTS_ENTRIES, body.length * CONTENTS_SHARE)) &&
    rising >= pages.length * RISING_SHARE
  );
}

const FRONT_PAGE_NUMBER = /(?:^|\t|[Pp]age )(?:0 ?- ?\d+|[ivx]{1,5})(?:\t|$)/;

export const isFrontMatter = ({ header, footer }: PageLines): boolean =>
  [...header, ...footer].some(({ text }) => FRONT_PAGE_NUMBER.test(text));

const CHART_SHARE = 0.25;

/** A chart or a drawing: many of its lines are the figures on an axis, or scraps of a label. */
export function isChart({ body }: PageLines): boolean {
  return (
    body.filter(({ text }) => !/[A-Za-z]{3}/.test(text)).length > body.length * CHART_SHARE + 2
  );
}

const roleOf = (title: string): Role | undefined =>
  TITLES.find(([, pattern]) => pattern.test(title))?.[0];

/** A chapter's title: numbered as one, or in large type at the head of the page. */
function titleAt(lines: Line[], index: number, largeSize: number): string | undefined {
  const line = lines[index];
  if (!line || line.text.length > MAX_TITLE_CHARS + 12 || /[a-z]\.$|\.{4}/.test(line.text))
    return undefined;
  const number = CHAPTER_NUMBER.exec(line.text)?.[0];
  const isSetOff = line.size > largeSize || !/[a-z]/.test(line.text);
  if (number && (/^\D/.test(number) ? isSetOff || line.font > 0 : isSetOff && index < 3)) {
    return line.text.slice(number.length) || lines[index + 1]?.text.slice(0, MAX_TITLE_CHARS);
  }
  const isBareTitle =
    /^(?:(?:operating )?limitations|(?:abnormal and )?(?:emergency|normal|abnormal) (?:procedures|checklists?)|emergencies|performance|supplements?)$/i;
  return isSetOff && index < 3 && isBareTitle.test(line.text) ? line.text : undefined;
}

/** The chapter that a page is in: by its running header, by a title on it, or else the last page's. */
export function chapterOf({ header, body, footer }: PageLines, previous: Chapter): Chapter {
  const largeSize = largeTypeFrom(body);
  const titles = body.flatMap((_, index) => titleAt(body, index, largeSize) ?? []);
  const running = header.map(({ text }) => text).join(' ');
  // A page that lists several chapters opens none of them, unless it is a supplement's short run.
  const title = titles.length <= 2 || previous.isSupplement ? titles.find(roleOf) : undefined;
  const inMargin = [...header, ...footer].some(({ text }) => SUPPLEMENT.test(text));
  const opensSupplements =
    titles.length <= 2 && previous.role !== 'general' && titles.some((one) => SUPPLEMENT.test(one));
  const headerRole = roleOf(running);
  return {
    role: roleOf(title ?? '') ?? headerRole ?? (opensSupplements ? 'other' : previous.role),
    isSupplement: inMargin || opensSupplements || (previous.isSupplement && !headerRole),
  };
}
