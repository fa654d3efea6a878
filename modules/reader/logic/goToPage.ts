import { z } from 'zod';

/** People type "4a 2" or "2.3" for what is printed as "4A-2" or "2–3". */
function comparable(name: string): string {
  return name.toLowerCase().replace(/[\s.,/\-‐-―−]+/g, '-');
}

/** A plain number is the PDF page; anything else is looked up among the printed numbers. */
export function goToPageSchema(
  pageCount: number,
  printedNumbers: Map<number, string>
): z.ZodType<number, string> {
  return z.string().transform((typed, context) => {
    const name = typed
      .normalize('NFKC')
      .trim()
      .replace(/^(page|p)(\.\s*|\s+)/i, '');
    const isPlain = /^\d*$/.test(name);
    const page = isPlain
      ? Number(name)
      : [...printedNumbers].find(([, printed]) => comparable(printed) === comparable(name))?.[0];
    if (page && page <= pageCount) return page;
    const range = `Enter a page from 1 to ${pageCount}`;
    context.addIssue(isPlain ? range : `No page is printed as “${name}”. ${range}`);
    return z.NEVER;
  });
}
