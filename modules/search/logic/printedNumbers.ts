import type { PageLines } from '@/modules/import/logic/text/layout';
import type { ExtractedPage } from '@/schemas/page.schema';

/** What a page says of its own number: the PDF's label, and whatever in its margins could be one. */
export type NumberClues = { pageNo: number; label: string | null; inMargins: string[] };

const NUMBER = '(?:[A-Z]?\\d{1,2}[A-Z]?|[A-Z]{1,3}) ?[-–.] ?\\d{1,3}|\\d{1,4}|[ivxl]{1,7}';
const AFTER_PAGE_WORD = new RegExp(
  `\\b(?:[Pp]age|PAGE|Seite|Pagina):? (${NUMBER})(?![\\w.-])`,
  'g'
);
const WHOLE_CELL = new RegExp(`^[-–( ]*(${NUMBER})(?: ?(?:/|of) ?\\d+)?[-–) ]*$`);
const LABEL = /^(?:\S{0,8}\d|[ivxlc]+|[a-z])$/i;
const ROMAN: Record<string, number> = { i: 1, v: 5, x: 10, l: 50 };
/** A neighbour this many pages away may confirm a number, since blank pages often carry none. */
const NEIGHBOURS = [-2, -1, 1, 2];

export function numberClues(page: ExtractedPage, { header, footer }: PageLines): NumberClues {
  const inMargins = [...footer, ...header]
    .flatMap(({ text }) => text.split('\t'))
    .flatMap(
      (cell) =>
        WHOLE_CELL.exec(cell)?.[1] ??
        [...cell.matchAll(AFTER_PAGE_WORD)].map(([, number = '']) => number)
    )
    .map((number) => number.replace(/ /g, '').replace('–', '-'));
  return { pageNo: page.pageNo, label: page.label?.trim() ?? null, inMargins };
}

/** "4A-2" is the 2nd of the series "4A-". */
function place(number: string): { series: string; count: number } {
  const digits = /\d+$/.exec(number);
  if (digits) return { series: number.slice(0, digits.index), count: Number(digits[0]) };
  const values = [...number].map((letter) => ROMAN[letter] ?? 0);
  const count = values.reduce(
    (sum, value, at) => sum + (value < (values[at + 1] ?? 0) ? -value : value),
    0
  );
  return { series: 'roman', count };
}

/**
 * A number in the margin counts only if a neighbouring page continues it, which no date or revision
 * does. It outranks the PDF's label unless it merely repeats the PDF page; such a label says nothing.
 */
export function printedNumbers(pages: NumberClues[]): Map<number, string> {
  const places = new Map(pages.map(({ pageNo, inMargins }) => [pageNo, inMargins.map(place)]));
  const printed = new Map<number, string>();
  for (const { pageNo, label, inMargins } of pages) {
    const confirmed = inMargins.filter((number) => {
      const { series, count } = place(number);
      return NEIGHBOURS.some((step) =>
        places
          .get(pageNo + step)
          ?.some((other) => other.series === series && other.count === count + step)
      );
    });
    const [only, ...others] = new Set(confirmed);
    const inMargin = others.length ? undefined : only;
    const labelled = label && LABEL.test(label) ? label : undefined;
    const number = [inMargin, labelled].find((one) => one && one !== String(pageNo)) ?? inMargin;
    if (number) printed.set(pageNo, number);
  }
  return printed;
}
