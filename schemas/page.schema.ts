export type PageText = {
  /** The manual's own words: a line break between lines and a tab between a row's cells. */
  text: string;
  hasText: boolean;
  /** The line structure that passages need, serialised. */
  layout: string;
};

export type ExtractedPage = PageText & {
  pageNo: number;
  /** The PDF's own page label. */
  label: string | null;
};

export type Page = ExtractedPage & {
  /** The number printed on the page ("2-3"), where it is certain. */
  printed: string | null;
};
