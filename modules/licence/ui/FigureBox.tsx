import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '@/components/layout/Text';
import { radius, space, usePalette } from '@/lib/theme';

type Props = { figure: string; variant: 'hero' | 'title'; caption: string };

/** The price, or the order code. */
export default function FigureBox({ figure, variant, caption }: Props): ReactElement {
  const { action } = usePalette();
  return (
    <View style={[styles.box, { borderColor: action }]}>
      <Text selectable variant={variant} style={styles.centred}>
        {figure}
      </Text>
      <Text variant="secondary" style={styles.centred}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 2, borderRadius: radius.row, padding: space.md },
  centred: { textAlign: 'center' },
});
