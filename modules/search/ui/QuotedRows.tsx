import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { space, usePalette } from '@/lib/theme';

import { isGridRow, type Marked, splitMarked } from './marked';
import QuotedText from './QuotedText';

type Props = { quote: Marked; heading: string | null };

/** What a card's padding and the list's gutters take from the screen's width. */
const MARGINS = 4 * space.lg;
/** Of a digit in a grid's type, with its share of the gaps. */
const GRID_CHAR_WIDTH = 8;

const cellsOf = (lines: Marked): Marked[][] =>
  splitMarked(lines, '\n').map((line) => splitMarked(line, '\t'));

const MAX_ROOMY_COLUMNS = 3;

const gridType = (cells: Marked[]): 'secondary' | 'caption' =>
  cells.length > MAX_ROOMY_COLUMNS ? 'caption' : 'secondary';

/** A passage with its table rows ruled apart, so that a value is never read with the wrong row. */
export default function QuotedRows({ quote, heading }: Props): ReactElement {
  const { divider, secondaryText, text } = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const above = heading ? cellsOf({ text: heading, highlights: [] }) : [];
  const rows = [...above, ...cellsOf(quote)];
  const lineChars = (width - MARGINS) / (GRID_CHAR_WIDTH * fontScale);
  return (
    <View style={styles.rows}>
      {rows.map((cells, row) => {
        const isHeading = row < above.length;
        const isRuled = row > 0 && cells.length > 1 && !isHeading;
        const isGrid = isGridRow(cells, rows, lineChars);
        const variant = isHeading ? 'secondary' : 'body';
        return (
          <View
            key={row}
            style={[
              styles.row,
              !isGrid && styles.flowing,
              cells.length === 2 && styles.pair,
              isRuled && [styles.ruled, { borderColor: divider }],
            ]}
          >
            {cells.map((cell, place) => (
              <QuotedText
                key={place}
                quote={cell}
                variant={isGrid ? gridType(cells) : variant}
                color={isHeading ? secondaryText : text}
                style={isGrid ? styles.gridCell : styles.cell}
              />
            ))}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.xs },
  row: { flexDirection: 'row' },
  // Spread out, the cells of a longer row would seem to stand over figures that are not theirs.
  flowing: { flexWrap: 'wrap', columnGap: space.lg },
  pair: { justifyContent: 'space-between' },
  ruled: { borderTopWidth: 1, paddingTop: space.xs },
  cell: { maxWidth: '100%' },
  gridCell: { flex: 1, textAlign: 'center' },
});
