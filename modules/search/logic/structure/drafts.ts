import type { Concept } from '../concepts';
import { unitsNamedIn } from '../vocabulary/units';

import { type Block, spanOf } from './blocks';
import type { Heading } from './headings';
import { type Above, type Passage, type Span, wordsIn } from './passage';
import { isValueWord, valueWord } from './values';

/** A passage as its own lines give it, before the headings above it are added. */
export type Draft = Omit<Passage, 'words' | 'heading' | 'context'> & { words: string[] };

const BARE = valueWord('bare');

/** A branch inside a checklist: "If the engine does not start:". */
const BRANCH = /^\W*(?:if|when|once)\b/i;
/** A title may name two situations, each of two words or more. */
const SECOND_TITLE = /(?<=\w \w+) (?:\/|or) (?=\w+ \w)/i;
const CHECKLIST_LINE = /\.{4} \D|\t[-–]? ?[A-Z]{2}/;

const CHART_AXIS = /(?:\s-?\d+0\b){5}/;
/** The weights on a loading form are someone's load, not limits. */
const LOADING_FORM = /\b(?:arm|moment)\b/i;
const VALUE_CELL = /(?:\t|\.{4}|[:=–-] )\W{0,4}\d/;
/** A warning light's name, in the first cell of a row that says what to do. */
const NAMING_CELL = /^[^\t]{3,40}(?=\t[^\t]{25})/;

const SENTENCE_END =
  /(?<!\b(?:max|min|approx|no|fig|para|temp|gals?|imp|in|ft|[A-Za-z]))[.!?]\s+(?=[A-Z])/g;
/** "If the pressure is below 25 psi, …" states no limit. */
const CONDITION = /^(?:\d+\.\s)?(?:If|When|With|Should|Once|After)\b.*?(?:,\s|$)/s;
const CUE = /^(?:To|If|In (?:case|the event|cold|hot)|Should)\b[^,.]{5,70}/;

const wordsOf = ({ lines }: Block): Concept[] => lines.flatMap(({ words }) => words);

export const blockWords = (text: string, block: Block, span: Span = spanOf(block)): string[] =>
  wordsIn(text, wordsOf(block), span);

function whatOpens(following: Block[]): Passage['opens'] {
  if (following.length >= 3 && following.slice(0, 3).every(({ kind }) => kind === 'heading'))
    return 'nothing';
  const steps = following.filter(
    ({ lines: [line] }) => line.isItem || CHECKLIST_LINE.test(line.text)
  );
  if (steps.length > 1) return 'steps';
  // At the foot of a page, what follows is on the next.
  return following.length < 2 || following.some(({ kind }) => kind === 'prose')
    ? 'text'
    : 'nothing';
}

export function headingDrafts(text: string, block: Block, following: Block[]): Draft[] {
  const [line] = block.lines;
  const span = spanOf(block);
  const kind = BRANCH.test(line.text) ? 'cue' : 'heading';
  const second = line.start + line.text.search(SECOND_TITLE);
  const titles =
    second < line.start ? [span] : [span, { ...span, end: second }, { ...span, start: second }];
  const opens = whatOpens(following);
  const drafts = titles.map((title): Draft => ({
    kind,
    ...span,
    words: blockWords(text, block, title),
    opens,
  }));
  // "Rate of climb at Vy = 50 kt" states a value too.
  if (line.hasValue && line.text.includes('='))
    drafts.push({ kind: 'row', ...span, words: blockWords(text, block) });
  return drafts;
}

/** Gives a row's bare numbers the unit that its own name, its column heads or a heading states. */
function withUnits(words: string[], row: string, above: string[]): string[] {
  if (!words.includes(BARE)) return words;
  const own = unitsNamedIn(row);
  const inherited = new Set(above.map(unitsNamedIn).find(({ length }) => length));
  // With several units overhead, a number may be in any of them.
  const measures = own.length ? own : inherited.size === 1 ? [...inherited] : [];
  return words.flatMap((word) =>
    word === BARE && measures.length ? measures.map(valueWord) : word
  );
}

export function rowDrafts(
  text: string,
  block: Block,
  columns: Above | undefined,
  headings: Heading[]
): Draft[] {
  const span = spanOf(block);
  const row = text.slice(span.start, span.end);
  const words = blockWords(text, block);
  if (!words.some(isValueWord)) return [];
  const statesNothing = columns
    ? LOADING_FORM.test(columns.text) && !words.includes('maximum')
    : CHART_AXIS.test(row) || words.every((word) => word === BARE);
  if (statesNothing) return [];
  const above = [columns?.text ?? '', ...headings.map((heading) => heading.text).reverse()];
  return [
    {
      kind: 'row',
      ...span,
      words: withUnits(words, row, above),
      columns,
      isTabular: VALUE_CELL.test(row),
    },
  ];
}

export function cellCueDrafts(text: string, block: Block): Draft[] {
  const [{ start, text: line, isItem }] = block.lines;
  const name = isItem ? undefined : NAMING_CELL.exec(line)?.[0];
  return name
    ? [
        {
          kind: 'cue',
          ...spanOf(block),
          words: blockWords(text, block, { start, end: start + name.length }),
        },
      ]
    : [];
}

export function sentenceDrafts(text: string, block: Block): Draft[] {
  const paragraph = spanOf(block);
  const words = wordsOf(block);
  const breaks = [...text.slice(paragraph.start, paragraph.end).matchAll(SENTENCE_END)].map(
    (match) => paragraph.start + match.index + match[0].length
  );
  return [...breaks, paragraph.end].flatMap((end, index) => {
    const start = breaks[index - 1] ?? paragraph.start;
    const endOf = (opening: RegExp): number =>
      start + (opening.exec(text.slice(start, end))?.[0].length ?? 0);
    const lines = block.lines.filter((line) => line.end > start && line.start < end);
    const shown = { start: lines[0]?.start ?? start, end: lines[lines.length - 1]?.end ?? end };

    const conditionEnd = endOf(CONDITION);
    const stated = words.filter(
      (word) => word.start < end && (word.start >= conditionEnd || !isValueWord(word.name))
    );
    const cueEnd = endOf(CUE);
    const drafts: Draft[] = [];
    if (stated.some((word) => word.start >= start && isValueWord(word.name)))
      drafts.push({ kind: 'sentence', ...shown, words: wordsIn(text, stated, { start, end }) });
    if (cueEnd > start)
      drafts.push({ kind: 'cue', ...shown, words: wordsIn(text, words, { start, end: cueEnd }) });
    return drafts;
  });
}
