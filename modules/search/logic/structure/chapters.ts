import type { Line, PageLines } from '@/modules/import/logic/text/layout';

import { largeTypeFrom } from './lines';

export type Role = 'limitations' | 'emergency' | 'normal' | 'performance' | 'general' | 'other';

export type Chapter = {
  role: Role;
  isSupplement: boolean;
  /** The chapter of supplements has opened, and its parts repeat the manual's own chapter titles. */
  inSupplements?: boolean;
  /** What the running header names. */
  runningRole?: Role;
};

/** Chapters are known by title, since older and light-sport manuals number them differently. */
const TITLES: [Role, RegExp][] = [
  ['limitations', /limitations?\b|operating limits/i],
  ['emergency', /emergenc|abnormal|malfunction/i],
  ['normal', /normal (?:operati|proc|check)|operating (?:instructions|procedures|check)/i],
  ['performance', /performance|operational data/i],
  ['other', /(?:weight|mass) (?:and|&) balance|description|systems|design info/i],
  ['other', /handling|servic|maintenance|equipment list|safety (?:tips|info)/i],
  ['general', /\bgeneral\b|specification|technical data/i],
];
/** Titles that need no "Section" before them. */
const PLAIN_TITLE =
  /^(?:(?:operating )?limitations|(?:abnormal and )?(?:emergency|normal|abnormal) (?:procedures|checklists?)|emergencies|performance|supplements?)$/i;
const CHAPTER_WORD = /^(?:section|chapter|part) ?[\divx]{1,4}[A-Z]?\b[\s.:–-]*/i;
const CHAPTER_NUMBER = /^\d{1,2}\.?0?\s[\s.:–-]*/;
const SUPPLEMENT = /\bsupplements?\b/i;
const MAX_TITLE_CHARS = 60;
const HEAD_LINES = 3;
/** A page that has more titles than this lists chapters, and opens none. */
const MAX_TITLES = 2;

const roleOf = (title: string): Role | undefined =>
  TITLES.find(([, pattern]) => pattern.test(title))?.[0];

/** A chapter's title: numbered as one, or standing out at the head of the page. */
function titleAt(lines: Line[], index: number, largeSize: number): string | undefined {
  const line = lines[index];
  if (!line || line.text.length > MAX_TITLE_CHARS || /[a-z]\.$|\.{4}/.test(line.text))
    return undefined;
  const isLarge = line.size > largeSize || !/[a-z]/.test(line.text);
  if (!isLarge && line.font === 0) return undefined;
  if (CHAPTER_WORD.test(line.text)) {
    return line.text.replace(CHAPTER_WORD, '') || lines[index + 1]?.text.slice(0, MAX_TITLE_CHARS);
  }
  const title = line.text.replace(CHAPTER_NUMBER, '');
  // Every chapter may open with "1. General".
  if (roleOf(title) === 'general') return undefined;
  const signs = [title !== line.text, PLAIN_TITLE.test(title), isLarge && index < HEAD_LINES];
  return signs.filter(Boolean).length >= 2 ? title : undefined;
}

/** The chapter that a page is in: by a title on it, by its running lines, or else the last page's. */
export function chapterOf({ header, body, footer }: PageLines, previous: Chapter): Chapter {
  const largeSize = largeTypeFrom(body);
  const found = body.flatMap((_, index) => titleAt(body, index, largeSize) ?? []);
  const titles = found.length <= MAX_TITLES || previous.isSupplement ? found : [];
  const running = [...header, ...footer.filter(({ text }) => CHAPTER_WORD.test(text))];
  const runningRole = roleOf(running.map(({ text }) => text).join(' '));
  // "General" or "Systems" on every page may be no more than the maker's name.
  const isVague = runningRole === 'general' || runningRole === 'other';
  const isStale = isVague && runningRole === previous.runningRole;

  const opensSupplements =
    previous.role !== 'general' && titles.some((title) => SUPPLEMENT.test(title));
  const inSupplements = opensSupplements || (!!previous.inSupplements && (!runningRole || isStale));
  const titled = titles.map(roleOf).find(Boolean);
  const carried = opensSupplements ? 'other' : previous.role;
  return {
    role: isVague
      ? (titled ?? (isStale ? carried : runningRole))
      : (runningRole ?? titled ?? carried),
    isSupplement: inSupplements || [...header, ...footer].some(({ text }) => SUPPLEMENT.test(text)),
    inSupplements,
    runningRole,
  };
}
