import type { PageLines } from '@/modules/import/logic/text/layout';

import { type Concept, conceptsOf } from '../concepts';
import type { Token } from '../tokens';
import { unitsNamedIn } from '../vocabulary/units';
import { type Block, blocksOf } from './blocks';
import { type Chapter, chapterOf, isChart, isContents, isFrontMatter, type Role } from './chapters';
import { carriedOver, closeLabels, type Heading, headingOf, openHeading } from './headings';
import { readBody, type ReadLine } from './lines';
import { isValueWord, markValues, valueWord } from './values';

/** A stretch of whole lines that states a value or opens a procedure. Word lists are joined by spaces. */
export type Passage = {
  /** A `cue` is a clause or a table cell that does a heading's work: "To stop the engine, …". */
  kind: 'heading' | 'cue' | 'row' | 'step' | 'sentence';
  start: number;
  end: number;
  /** Its own words and values, in order. A word in brackets or in a remark is marked with "(". */
  words: string;
  /** The words of the headings above the nearest one. */
  context: string[];
  /** The nearest heading, and the column heads over a row. */
  heading?: Above;
  columns?: Above;
  /** Whether a row is set out as a name and a value. */
  isTabular?: boolean;
  /** What follows a heading. Labels in a drawing look like headings, but open nothing. */
  opens?: 'steps' | 'text' | 'nothing';
};

/** `start` is -1 for a heading on an earlier page. */
type Above = { text: string; start: number; words: string };

/** `bodyEnd` is where the running footer starts. */
export type PagePassages = Chapter & { bodyEnd: number; isChart: boolean; passages: Passage[] };

/** What a page takes over from the one before. */
export type Carry = Chapter & { headings: Heading[] };

export const FIRST_PAGE: Carry = { role: 'general', isSupplement: false, headings: [] };
export const opensProcedure = ({ kind }: Passage): boolean => kind === 'heading' || kind === 'cue';

export const ASIDE = '(';

const MAX_CONTEXT_HEADINGS = 3;
const STEP_LOOKAHEAD = 8;
const GLOSSARY = /definition|abbreviation|terminology|glossary|symbols|conversion/i;
const CHART_AXIS = /(?:\t-?\d+0){5}/;
const REMARK = /\s[-–—]\s(?:Do not|This|The)\b/;
/** The weights on a loading form are someone's load, not limits. */
const LOADING_FORM = /\b(?:arm|moment)\b/i;
const VALUE_CELL = /(?:\t|\.{4}|[:=–-] )\W{0,4}\d/;
/** A title may name two situations, each of two words or more. */
const SECOND_TITLE = /(?<=\w \w+) (?:\/|or) (?=\w+ \w)/i;
const EXAMPLE = /\b(?:example|sample)\b/i;
const SENTENCE_END = /(?<!\b(?:max|min|approx|no|fig|para|temp|gals?|imp|in|ft|[A-Za-z]))[.!?]\s+(?=[A-Z])/g;
/** "If the pressure is below 25 psi, …" states no limit. */
const CONDITION = /^(?:\d+\.\s)?(?:If|When|With|Should|Once|After)\b.*?(?:,\s|$)/s;
/** A branch inside a checklist: "If the engine does not start:". */
const BRANCH = /^\W*(?:if|when|once)\b/i;
const CUE = /^(?:To|If|In (?:case|the event|cold|hot)|Should)\b[^,.]{5,70}/;

function wordList(text: string, words: Concept[], from: number): string[] {
  const written = text.slice(from, words[words.length - 1]?.start);
  const hasBrackets = written.includes('(');
  const remark = from + (REMARK.exec(written)?.index ?? Infinity);
  return words.map(({ name, start }) => {
    if (start > remark && !isValueWord(name)) return ASIDE + name;
    if (!hasBrackets || isValueWord(name)) return name;
    const opened = text.lastIndexOf('(', start);
    return opened >= from && opened > text.lastIndexOf(')', start) ? ASIDE + name : name;
  });
}

class PageReader {
  readonly passages: Passage[] = [];
  headings: Heading[];
  private columns: Above | undefined;
  private isExample = false;

  constructor(private readonly text: string, private readonly role: Role, carried: Heading[]) {
    this.headings = carriedOver(carried);
  }

  read(block: Block, following: Block[]): void {
    const [first] = block.lines;
    const { start } = first;
    const end = block.lines[block.lines.length - 1]?.end ?? first.end;
    const words = block.lines.flatMap((line) => line.words);
    if (block.kind === 'heading') return this.readHeading(block, following);

    this.headings = closeLabels(this.headings, first);
    this.isExample ||= EXAMPLE.test(first.text.slice(0, 24));
    if (block.kind === 'columns') {
      this.columns = { text: this.text.slice(start, end), start, words: words.map(({ name }) => name).filter((name) => !isValueWord(name)).join(' ') };
    } else if (block.kind === 'prose') {
      this.columns = undefined;
      this.readSentences(start, end, words);
      this.leadInto(block, following[0]);
    } else if (words.some(({ name }) => isValueWord(name))) {
      this.readRow(this.isStep(first) ? 'step' : 'row', start, end, words, block.lines.some(({ hasCells }) => hasCells));
    } else {
      this.leadInto(block, following[0]);
    }
    const cell = block.kind === 'row' && this.role === 'emergency' && !first.isItem ? /^[^\t]{3,40}\t[^\t]{25}/.exec(first.text) : null;
    if (cell) this.add('cue', start, end, wordList(this.text, words.filter((word) => word.start < start + first.text.indexOf('\t')), start));
  }

  /** Limitations are often numbered too, but those are not things to do. */
  private isStep(line: ReadLine): boolean {
    return line.isItem && /^\(?\d/.test(line.text) && !this.listsLimits;
  }

  get listsLimits(): boolean {
    return this.role === 'limitations' || (this.role === 'general' && this.headings.some(({ text }) => /limitations/i.test(text)));
  }

  private readHeading({ lines: [line] }: Block, following: Block[]): void {
    const words = wordList(this.text, line.words, line.start);
    const heading = headingOf(line, words);
    const open = openHeading(this.headings, heading);
    this.headings = open.slice(0, -1);
    const hasSteps = following.filter(({ lines: [next] }) => next.isItem || /\.{4} \D|\t[-–]? ?[A-Z]{2}/.test(next.text)).length > 1;
    const hasText = following.some(({ kind }) => kind === 'prose');
    const opens = hasSteps ? 'steps' : hasText || following.length < 2 ? 'text' : 'nothing';
    this.add(BRANCH.test(line.text) ? 'cue' : 'heading', line.start, line.end, words, { opens });
    const second = line.start + line.text.search(SECOND_TITLE);
    for (const isFirst of second < line.start ? [] : [true, false]) {
      const part = line.words.filter(({ start }) => start < second === isFirst);
      this.add('heading', line.start, line.end, wordList(this.text, part, line.start), { opens });
    }
    if (line.hasValue && line.text.includes('=')) this.addValue('row', line.start, line.end, words);
    this.headings = open;
    this.isExample = open.some(({ text }) => EXAMPLE.test(text));
    if (heading.emphasis > 1 || heading.depth) this.columns = undefined;
  }

  private readRow(kind: 'row' | 'step', start: number, end: number, words: Concept[], hasCells: boolean): void {
    const columns = hasCells ? this.columns : undefined;
    if (columns && LOADING_FORM.test(columns.text) && !words.some(({ name }) => name === 'maximum')) return;
    if (!columns && (CHART_AXIS.test(this.text.slice(start, end)) || words.every(({ name }) => name === valueWord('bare')))) return;
    let list = wordList(this.text, words, start);
    if (list.includes(valueWord('bare'))) {
      const named = [this.text.slice(start, end), columns?.text ?? '', ...this.headings.map(({ text }) => text).reverse()].map(unitsNamedIn);
      const measures = [...new Set(named.find(({ length }) => length))].map(valueWord);
      // With several units about, a number may be in any of them.
      if (measures.length === 1 || (measures.length && named[0]?.length)) list = list.flatMap((word) => (word === valueWord('bare') ? measures : word));
    }
    this.addValue(kind, start, end, list, { columns, isTabular: VALUE_CELL.test(this.text.slice(start, end)) });
  }

  /** A short paragraph directly over rows names them, as a label would. */
  private leadInto({ lines }: Block, next: Block | undefined): void {
    const [first] = lines;
    const last = lines[lines.length - 1] ?? first;
    const text = this.text.slice(first.start, last.end);
    const name = /^[^.]{3,60}?(?=\s[-–—]\s)|^[^.]{3,120}:$/.exec(text)?.[0];
    if (!name || next?.kind !== 'row' || !next.lines.some(({ hasValue }) => hasValue)) return;
    if (!name.endsWith(':') && next.lines[0].left <= first.left) return;
    const words = lines.flatMap((line) => line.words).filter(({ start }) => start < first.start + name.length);
    this.headings = openHeading(this.headings, { ...headingOf({ ...first, text }, wordList(this.text, words, first.start)), emphasis: 0 });
  }

  private readSentences(start: number, end: number, words: Concept[]): void {
    const paragraph = this.text.slice(start, end);
    const ends = [...paragraph.matchAll(SENTENCE_END)].map((match) => start + match.index + match[0].length);
    let from = start;
    for (const to of [...ends, end]) {
      const own = words.filter((word) => word.start >= from && word.start < to);
      const lineStart = this.text.lastIndexOf('\n', from) + 1;
      const lineEnd = `${this.text}\n`.indexOf('\n', to - 1);
      const conditionEnd = from + (CONDITION.exec(this.text.slice(from, to))?.[0].length ?? 0);
      const stated = own.filter((word) => word.start >= conditionEnd || !isValueWord(word.name));
      if (stated.some(({ name }) => isValueWord(name))) this.addValue('sentence', lineStart, lineEnd, wordList(this.text, stated, from));
      const cueEnd = from + (CUE.exec(this.text.slice(from, to))?.[0].length ?? 0);
      if (cueEnd > from) this.add('cue', lineStart, lineEnd, wordList(this.text, own.filter((word) => word.start < cueEnd), from));
      from = to;
    }
  }

  /** A worked example's numbers are no limits, but a maximum that it quotes still is one. */
  private addValue(kind: Passage['kind'], start: number, end: number, words: string[], more?: Partial<Passage>): void {
    if (this.isExample && !words.includes('maximum')) return;
    this.add(kind, start, end, words.filter((word, at) => word !== words[at - 1]), more);
  }

  private add(kind: Passage['kind'], start: number, end: number, words: string[], more?: Partial<Passage>): void {
    if (!words.length || this.headings.some(({ text }) => GLOSSARY.test(text))) return;
    const [nearest, ...outer] = this.headings.slice(-MAX_CONTEXT_HEADINGS).reverse();
    const heading = nearest && { text: nearest.text, start: nearest.start, words: nearest.words.join(' ') };
    this.passages.push({ kind, start, end, words: words.join(' '), context: outer.map((one) => one.words.join(' ')), heading, ...more });
  }
}

/** Reads a page into passages. `lines` and `tokens` are those of its text. */
export function readPassages(text: string, lines: PageLines, tokens: Token[], carry: Carry): { page: PagePassages; carry: Carry } {
  const bodyEnd = (lines.footer[0]?.start ?? text.length + 1) - 1;
  const { headings, ...previous } = carry;
  if (isContents(lines)) return { page: { ...previous, bodyEnd, isChart: false, passages: [] }, carry: { ...chapterOf({ ...lines, body: lines.body.slice(0, 2) }, previous), headings: [] } };

  const chapter = chapterOf(lines, previous);
  const reader = new PageReader(text, chapter.role, chapter.role === previous.role ? headings : []);
  const blocks = blocksOf(readBody(lines.body, markValues(text, conceptsOf(text, tokens))));
  blocks.forEach((block, index) => reader.read(block, blocks.slice(index + 1, index + STEP_LOOKAHEAD)));
  // The front matter's log of revisions names procedures, and holds none.
  const passages = isFrontMatter(lines) ? reader.passages.filter((passage) => !opensProcedure(passage)) : reader.passages;
  return { page: { ...chapter, role: reader.listsLimits ? 'limitations' : chapter.role, bodyEnd, isChart: isChart(lines), passages }, carry: { ...chapter, headings: reader.headings } };
}
