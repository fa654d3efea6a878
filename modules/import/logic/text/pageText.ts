import type { PageText } from '@/schemas/page.schema';

import { facingPages, readAcross } from './columns';
import { joinFragments, joinSubscripts } from './fragments';
import { type LineBox, writeLayout } from './layout';
import { splitMargins } from './margins';
import { isGarbage, withoutChangeBars, withoutDoublePrint } from './noise';
import { commonest, type PageFrame, placeRuns, type TextRun } from './pieces';
import { bottomOf, buildRows, type Row, rowText, topOf } from './rows';
import { tablesInLineOrder } from './tables';

export type { PageFrame, TextRun };

/** Raise it when the same PDF would give different text or layout: manuals are then read again. */
export const TEXT_VERSION = 1;

const NO_TEXT: PageText = { text: '', hasText: false, layout: '' };

function boxOf(row: Row, fonts: (string | undefined)[]): LineBox {
  const { size, font } = row.find(({ text }) => /[A-Za-z]{2}/.test(text)) ?? row[0];
  return {
    left: Math.min(...row.map(({ left }) => left)),
    right: Math.max(...row.map(({ right }) => right)),
    top: topOf(row),
    bottom: bottomOf(row),
    size,
    font: fonts.indexOf(font),
  };
}

/** A page's lines from pdf.js's positioned text: the running header first and the footer last. */
export function buildPageText(runs: TextRun[], frame: PageFrame): PageText {
  if (isGarbage(runs)) return NO_TEXT;
  const pieces = joinSubscripts(withoutDoublePrint(withoutChangeBars(placeRuns(runs, frame))));
  const turn = commonest(pieces, (piece) => piece.turn) ?? 0;
  const [width, height] = turn % 2 ? [frame.height, frame.width] : [frame.width, frame.height];
  const drawn = facingPages(joinFragments(pieces), width, height).flatMap((side) =>
    readAcross(buildRows(tablesInLineOrder(side)))
  );
  const { header, body, footer } = splitMargins(drawn, turn, height);

  const rows = [...header, ...body, ...footer];
  const fonts = [
    ...new Set([commonest(pieces, ({ font }) => font), ...pieces.map(({ font }) => font)]),
  ];
  return {
    text: rows.map(rowText).join('\n'),
    hasText: true,
    layout: writeLayout(
      rows.map((row) => boxOf(row, fonts)),
      header.length,
      footer.length
    ),
  };
}
