import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radius, shadow, space, usePalette } from '@/lib/theme';

type Props = {
  /** Makes the whole card a button. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
};

export default function Card({ onPress, style, testID, children }: Props): ReactElement {
  const { card } = usePalette();
  const body = <View style={styles.body}>{children}</View>;
  return (
    <View style={[styles.card, { backgroundColor: card }, style]} testID={testID}>
      {onPress ? (
        <TouchableRipple role="button" borderless onPress={onPress} style={styles.press}>
          {body}
        </TouchableRipple>
      ) : (
        body
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, boxShadow: shadow.card },
  press: { borderRadius: radius.card },
  body: { padding: space.lg, gap: space.sm },
});
