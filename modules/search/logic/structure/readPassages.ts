import type { PageLines } from '@/modules/import/logic/text/layout';

import { conceptsOf } from '../concepts';
import type { Token } from '../tokens';

import { type Block, blocksOf, spanOf } from './blocks';
import { type Chapter, chapterOf, type Role } from './chapters';
import {
  blockWords,
  cellCueDrafts,
  type Draft,
  headingDrafts,
  rowDrafts,
  sentenceDrafts,
} from './drafts';
import { carriedOver, closeLabels, type Heading, headingOf, openHeading } from './headings';
import { readBody } from './lines';
import { isChart, isContents, isFrontMatter } from './pageKinds';
import { type Above, opensProcedure, type PagePassages, type Passage } from './passage';
import { isValueWord, markValues } from './values';

/** What a page takes over from the one before. */
export type Carry = Chapter & { headings: Heading[] };

export const FIRST_PAGE: Carry = { role: 'general', isSupplement: false, headings: [] };

const MAX_CONTEXT_HEADINGS = 3;
const BLOCKS_AHEAD = 7;
const MIN_LISTED_TITLES = 10;
const LISTED_TITLES_SHARE = 0.55;
const GLOSSARY = /definition|abbreviation|terminology|glossary|symbols|conversion/i;
const EXAMPLE = /\b(?:example|sample)\b/i;
const EXAMPLE_LABEL_CHARS = 24;
/** A name and a remark on it, or a clause that ends in a colon. */
const LEAD_IN = /^[^.]{3,60}?(?=\s[-–—]\s)|^[^.]{3,120}:$/;

/** What a performance table was measured at: "Weight: 580 kg" there is no limit. */
const TEST_CONDITION = /^(?:weight|mass|c\.?g\.?|(?:pressure )?altitude|oat|wind) ?[:=][^\t\n]*$/im;

/** Walks down a page, keeping track of what stands over each block. */
class PageReader {
  readonly passages: Passage[] = [];
  private columns: Above | undefined;
  private isExample = false;

  constructor(
    private readonly text: string,
    private readonly role: Role,
    public headings: Heading[]
  ) {}

  /** A loose revision or a short supplement has limits under a heading, with no chapter to say so. */
  get listsLimits(): boolean {
    if (this.role !== 'general') return this.role === 'limitations';
    return this.headings.some(({ text }) => /limitations/i.test(text));
  }

  read(block: Block, following: Block[]): void {
    if (block.kind === 'heading') return this.readHeading(block, following);
    const [first] = block.lines;
    this.headings = closeLabels(this.headings, first);
    this.isExample ||= EXAMPLE.test(first.text.slice(0, EXAMPLE_LABEL_CHARS));
    if (block.kind === 'columns') return this.readColumns(block);
    if (block.kind === 'row') this.readRow(block);
    else {
      this.columns = undefined;
      this.add(sentenceDrafts(this.text, block));
    }
    if (block.kind === 'prose' || !block.lines.some(({ hasValue }) => hasValue))
      this.leadInto(block, following[0]);
  }

  private readHeading(block: Block, following: Block[]): void {
    const heading = headingOf(block.lines[0], blockWords(this.text, block));
    const open = openHeading(this.headings, heading);
    this.headings = open.slice(0, -1);
    this.isExample = open.some(({ text }) => EXAMPLE.test(text));
    this.add(headingDrafts(this.text, block, following));
    this.headings = open;
    if (heading.emphasis > 1 || heading.depth) this.columns = undefined;
  }

  private readColumns(block: Block): void {
    const { start, end } = spanOf(block);
    const words = block.lines.flatMap((line) => line.words.map(({ name }) => name));
    this.columns = {
      text: this.text.slice(start, end),
      start,
      words: words.filter((name) => !isValueWord(name)).join(' '),
    };
  }

  private readRow(block: Block): void {
    const [first] = block.lines;
    const columns = block.lines.some(({ hasCells }) => hasCells) ? this.columns : undefined;
    // Limitations are often numbered too, but those are not things to do.
    const kind = first.isItem && /^\(?\d/.test(first.text) && !this.listsLimits ? 'step' : 'row';
    this.add(
      rowDrafts(this.text, block, columns, this.headings).map((draft) => ({ ...draft, kind }))
    );
    if (this.role === 'emergency') this.add(cellCueDrafts(this.text, block));
  }

  /** A short paragraph directly over rows names them, as a label would. */
  private leadInto(block: Block, next: Block | undefined): void {
    if (next?.kind !== 'row' || !next.lines.some(({ hasValue }) => hasValue)) return;
    const [first] = block.lines;
    const { start, end } = spanOf(block);
    const text = this.text.slice(start, end);
    const name = LEAD_IN.exec(text)?.[0];
    if (!name || (!name.endsWith(':') && next.lines[0].left <= first.left)) return;
    const words = blockWords(this.text, block, { start, end: start + name.length });
    this.headings = openHeading(this.headings, { ...headingOf(first, words), text, emphasis: 0 });
  }

  private add(drafts: Draft[]): void {
    if (!drafts.length || this.headings.some(({ text }) => GLOSSARY.test(text))) return;
    const [nearest, ...outer] = this.headings.slice(-MAX_CONTEXT_HEADINGS).reverse();
    const heading = nearest && {
      text: nearest.text,
      start: nearest.start,
      words: nearest.words.join(' '),
    };
    const context = outer.map(({ text, words }) => ({ text, words: words.join(' ') }));
    for (const draft of drafts) {
      const words = draft.words.filter((word, at) => word !== draft.words[at - 1]).join(' ');
      const passage = { ...draft, words, heading, context };
      // A worked example's numbers are no limits, but a maximum that it quotes still is one.
      const isWorked =
        this.isExample && !opensProcedure(passage) && !draft.words.includes('maximum');
      const isCondition =
        this.role === 'performance' && TEST_CONDITION.test(this.text.slice(draft.start, draft.end));
      if (words && !isWorked && !isCondition) this.passages.push(passage);
    }
  }
}

/** Reads a page into passages. `lines` and `tokens` are those of its text. */
export function readPassages(
  text: string,
  lines: PageLines,
  tokens: Token[],
  { headings, ...previous }: Carry
): { page: PagePassages; carry: Carry } {
  const bodyEnd = (lines.footer[0]?.start ?? text.length + 1) - 1;
  if (isContents(lines)) {
    // Only its first lines can open a chapter: the rest name chapters that are elsewhere.
    const opened = chapterOf({ ...lines, body: lines.body.slice(0, 2) }, previous);
    return {
      page: { ...opened, bodyEnd, isChart: false, passages: [] },
      carry: { ...opened, headings: [] },
    };
  }

  const chapter = chapterOf(lines, previous);
  const reader = new PageReader(
    text,
    chapter.role,
    chapter.role === previous.role ? carriedOver(headings) : []
  );
  const blocks = blocksOf(readBody(lines.body, markValues(text, conceptsOf(text, tokens))));
  blocks.forEach((block, index) =>
    reader.read(block, blocks.slice(index + 1, index + 1 + BLOCKS_AHEAD))
  );

  // A log of revisions names procedures and holds none, and so does a page that is nearly all titles.
  const titles = blocks.filter(({ kind }) => kind === 'heading').length;
  const onlyNames =
    isFrontMatter(lines) ||
    titles >= Math.max(MIN_LISTED_TITLES, blocks.length * LISTED_TITLES_SHARE);
  // In a chart, figures with no word beside them are an axis, whatever label is drawn near.
  const chart = isChart(lines);
  const isAxis = ({ start, end }: Passage): boolean =>
    chart && !/[A-Za-z]/.test(text.slice(start, end));
  const passages = reader.passages.filter((passage) =>
    opensProcedure(passage) ? !onlyNames : !isAxis(passage)
  );
  const role = reader.listsLimits ? 'limitations' : chapter.role;
  return {
    page: { ...chapter, role, bodyEnd, isChart: chart, passages },
    carry: { ...chapter, headings: reader.headings },
  };
}
