import type { TermPlaces } from './results';
import type { Highlight, Quote } from './types';

const MAX_SNIPPET_CHARS = 180;
const LEAD_IN_CHARS = 50;
/** A line this short says little by itself, so the snippet runs on to the next. */
const SHORT_LINE_CHARS = 40;
/** So does a line that stops before its value. */
const LEFT_OPEN = /(?::|\b(?:is|are|of|to|at|than|exceed))$/;

type Excerpt = Pick<Quote, 'text' | 'highlights'>;

/** Sorts the places, and merges those that overlap. */
export function mergeHighlights(places: Highlight[]): Highlight[] {
  const merged: [number, number][] = [];
  for (const [start, end] of [...places].sort((a, b) => a[0] - b[0])) {
    const last = merged[merged.length - 1];
    if (last && start <= last[1]) last[1] = Math.max(last[1], end);
    else merged.push([start, end]);
  }
  return merged;
}

function lineEnd(text: string, from: number): number {
  const end = text.indexOf('\n', from);
  return end < 0 ? text.length : end;
}

/** The first match on the line that holds most of the query, rare terms counting for more. */
function bestPlace(text: string, terms: TermPlaces[]): Highlight {
  const lines = new Map<number, { weight: number; place: Highlight }>();
  let best = { weight: 0, place: [0, 0] as Highlight };
  for (const { idf, places } of terms) {
    let end = -1;
    for (const place of places) {
      if (place[0] < end) continue;
      end = lineEnd(text, place[0]);
      const line = lines.get(end) ?? { weight: 0, place };
      lines.set(end, line);
      line.weight += idf;
      if (line.weight > best.weight) best = line;
    }
  }
  return best.place;
}

/** The page's best line, cut at spaces where it is long. */
export function snippetOf(text: string, terms: TermPlaces[]): Excerpt {
  const [matchStart, matchEnd] = bestPlace(text, terms);
  let start = text.lastIndexOf('\n', matchStart) + 1;
  let end = lineEnd(text, matchEnd);
  if (end - start < SHORT_LINE_CHARS || LEFT_OPEN.test(text.slice(matchEnd, end)))
    end = lineEnd(text, end + 1);
  if (matchEnd - start > MAX_SNIPPET_CHARS) {
    const from = matchStart - LEAD_IN_CHARS;
    start = from + text.slice(from, matchStart).search(/\s|$/);
  }
  if (end - start > MAX_SNIPPET_CHARS) {
    const space = text.lastIndexOf(' ', start + MAX_SNIPPET_CHARS);
    end = space >= matchEnd ? space : start + MAX_SNIPPET_CHARS;
  }
  const places: Highlight[] = [];
  for (const term of terms) {
    for (const [from, to] of term.places)
      if (from >= start && to <= end) places.push([from - start, to - start]);
  }
  return { text: text.slice(start, end), highlights: mergeHighlights(places) };
}
