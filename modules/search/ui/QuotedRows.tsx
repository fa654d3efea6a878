import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, usePalette } from '@/lib/theme';

import { type Marked, splitMarked } from './marked';
import QuotedText from './QuotedText';

type Props = { quote: Marked };

/** A passage with its table rows ruled apart, so that a value is never read with the wrong row. */
export default function QuotedRows({ quote }: Props): ReactElement {
  const { divider } = usePalette();
  return (
    <View style={styles.rows}>
      {splitMarked(quote, '\n').map((line, row) => {
        const cells = splitMarked(line, '\t');
        const isRuled = row > 0 && cells.length > 1;
        return (
          <View key={row} style={[styles.row, isRuled && [styles.ruled, { borderColor: divider }]]}>
            {cells.map((cell, place) => (
              <QuotedText key={place} quote={cell} style={styles.cell} />
            ))}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  ruled: { borderTopWidth: 1, paddingTop: space.xs },
  cell: { maxWidth: '100%' },
});
