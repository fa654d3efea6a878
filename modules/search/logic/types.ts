/** Start and end offsets into the text that it comes with. */
export type Highlight = readonly [start: number, end: number];

/** The manual's own words, and where they stand. */
export type Quote = {
  page: number;
  printed: string | null;
  text: string;
  highlights: Highlight[];
};

export type BestMatch = Quote & {
  /** The headings and column heads that the passage stands under and `text` lacks, one a line. */
  heading: string | null;
  isSupplement: boolean;
};

export type SearchResult = Quote & { score: number };

export type SearchReply = {
  /** Whether some page holds every term of the query. */
  exact: boolean;
  best: BestMatch[];
  results: SearchResult[];
  /** Whole queries that finish an unfinished last word with one of the manual's own words. */
  completions: string[];
};

export type KeyLimit = { label: string; query: string };

export type ManualSearch = {
  search(query: string): Promise<SearchReply>;
  /** The key limits that this manual has a Best match for. */
  keyLimits(): Promise<KeyLimit[]>;
  /** Up to four pages for Ask, best first. */
  askPages(question: string): Promise<number[]>;
};
