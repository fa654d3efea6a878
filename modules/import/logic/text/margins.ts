import { bottomOf, type Row, rowText, topOf } from './rows';

const HEADER_ZONE = 0.17;
/** Deep, because a small page is often printed at the top of a larger sheet. */
const FOOTER_ZONE = 0.35;
/** How far a running header or footer reaches in from the outermost text, in ems. */
const BAND_DEPTH = 3.2;
const MAX_RUNNING_WORDS = 16;

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
const RUNNING_WORDS = new RegExp(
  [
    '\\b(?:page|seite|pagina|стр|rev|revision|issued?|edition|amendment|report|doc|document)\\b[ .:#]*(?:no\\b[ .:]*)?[\\divx]',
    '^(?:section|chapter) [\\divx]+\\b|\\t(?:section|chapter) [\\divx]+\\b',
    '\\b(?:flight|operating|operator.s|owner.s|information) (?:manual|handbook)(?![.,]| [a-z])',
    '\\b(?:afm|poh|rfm|fcom|qrh|original issue|(?:faa|easa|caa|lba|dot) approved)\\b',
    `\\b${MONTH}[ ./-]+\\d{2}|\\b\\d{1,2}[./-]\\d{1,2}[./-](?:19|20)\\d\\d\\b|©`,
  ].join('|'),
  'i'
);
const BARE_NUMBER = /^[-–( ]*(?:\d{1,2}[A-Z]? ?[-–.] ?\d{1,3}|\d{1,4}|[ivx]{1,6})[-–) ]*$/;
const MEASURE = /\d ?(?:kts?|knots|[kmc]?[ic]as|mph|km\/h|rpm|kg|lbs?|psi|bar|°)(?![a-z])|\.{4}/i;

function isRunning(row: Row): boolean {
  const text = rowText(row);
  if (MEASURE.test(text) || row.some((cell) => cell.text.split(' ').length > MAX_RUNNING_WORDS))
    return false;
  return RUNNING_WORDS.test(text) || BARE_NUMBER.test(text);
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

/** Parts the running header and footer from the body, wherever the PDF happens to draw them. */
export function splitMargins(
  rows: Row[],
  turn: number,
  height: number
): Record<'header' | 'body' | 'footer', Row[]> {
  const upright = rows.filter((row) => row[0].turn === turn);
  const header = band(upright, topOf, height * HEADER_ZONE);
  const footer = band(upright, (row) => height - bottomOf(row), height * FOOTER_ZONE).filter(
    (row) => !header.includes(row)
  );
  return {
    header,
    footer,
    body: rows.filter((row) => !header.includes(row) && !footer.includes(row)),
  };
}
