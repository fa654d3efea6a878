import { bottomOf, type Row, rowText, topOf } from './rows';

const HEADER_ZONE = 0.17;
/** Deep, because a small page is often printed at the top of a larger sheet. */
const FOOTER_ZONE = 0.35;
/** How far a running header or footer reaches in from the outermost text, in ems. */
const BAND_DEPTH = 3.2;
const SECOND_LINE_LEADING = 1.4;
const SECOND_LINE_MARGIN = 1.5;
const SECTION_PAGE = /^\d{1,2}[A-Z]?-\d{1,2}$/;
const MAX_RUNNING_WORDS = 16;

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
const RUNNING_WORDS = new RegExp(
  [
    '\\b(?:page|seite|pagina|стр|rev|revision|issued?|edition|amendment|report|doc|document)\\b[ .:#]*(?:no\\b[ .:]*)?[\\divx]',
    '^(?:section|chapter|supplement) ?[\\divx]+\\b|\\t(?:section|chapter|supplement) ?[\\divx]+\\b',
    '\\b(?:flight|operating|operator.s|owner.s|information) (?:manual|handbook)(?![.,]| [a-z])',
    '\\b(?:afm|poh|rfm|fcom|qrh|original issue|(?:faa|easa|caa|lba|dot) approved)\\b',
    `\\b${MONTH}[ ./-]+\\d{2}|\\b\\d{1,2}[./-]\\d{1,2}[./-](?:19|20)\\d\\d\\b|©`,
  ].join('|'),
  'i'
);
const BARE_NUMBER = /^[-–( ]*(?:\d{1,2}[A-Z]? ?[-–] ?\d{1,3}|\d{1,4}|[ivx]{1,6})[-–) ]*$/;
/** A measure, a dot leader or the end of a sentence belongs to the body. */
const BODY_TEXT =
  /\d ?(?:kts?|knots|[kmc]?[ic]as|mph|km\/h|rpm|kg|lbs?|psi|bar|°)(?![a-z])|\.{4}|\b(?:refer|see)\b/i;

function isRunning(row: Row): boolean {
  const text = rowText(row);
  if (BODY_TEXT.test(text) || row.some((cell) => cell.text.split(' ').length > MAX_RUNNING_WORDS))
    return false;
  const isNumberAndCode = row.length === 2 && row.some((cell) => /^\d{6}$/.test(cell.text));
  return (
    RUNNING_WORDS.test(text) ||
    isNumberAndCode ||
    BARE_NUMBER.test(text) ||
    row.some(({ text: cell }) => SECTION_PAGE.test(cell))
  );
}

/** The rows from the page's edge in to the innermost one that reads like a running line. */
function band(rows: Row[], depthOf: (row: Row) => number, zone: number): Row[] {
  const outermost = Math.min(...rows.map(depthOf));
  const near = rows.filter(
    (row) => depthOf(row) <= Math.min(zone, outermost + row[0].size * BAND_DEPTH)
  );
  const reach = Math.max(...near.filter(isRunning).map((row) => depthOf(row) + row[0].size / 2));
  return near.filter((row) => depthOf(row) <= reach);
}

/** A header's second line keeps its type, and is nearer to the header than to the body. */
function secondLine(header: Row[], rows: Row[]): Row[] {
  const [first] = header;
  if (!first) return [];
  const end = bottomOf(header.flat());
  const [next, after] = rows.filter((row) => topOf(row) > end).sort((a, b) => topOf(a) - topOf(b));
  if (next?.[0].font !== first[0].font || Math.abs(next[0].size - first[0].size) > 1) return [];
  const gap = topOf(next) - end;
  const isNearer = !after || topOf(after) - bottomOf(next) > gap * SECOND_LINE_MARGIN;
  const isBeside = next.length > 1 || header.some((row) => row.length > 1);
  return isNearer &&
    isBeside &&
    gap < first[0].size * SECOND_LINE_LEADING &&
    !BODY_TEXT.test(rowText(next))
    ? [next]
    : [];
}

/** Parts the running header and footer from the body, wherever the PDF happens to draw them. */
export function splitMargins(
  rows: Row[],
  turn: number,
  height: number
): Record<'header' | 'body' | 'footer', Row[]> {
  const upright = rows.filter((row) => row[0].turn === turn);
  const header = band(upright, topOf, height * HEADER_ZONE);
  header.push(...secondLine(header, upright));
  const footer = band(upright, (row) => height - bottomOf(row), height * FOOTER_ZONE).filter(
    (row) => !header.includes(row)
  );
  return {
    header,
    footer,
    body: rows.filter((row) => !header.includes(row) && !footer.includes(row)),
  };
}
