import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import Text from '@/components/layout/Text';
import { radius, space, TOUCH_TARGET, usePalette } from '@/lib/theme';

type Props = {
  label: string;
  onPress: () => void;
  /** Makes the chip one of a set of choices. */
  selected?: boolean;
  accessibilityLabel?: string;
};

/** A small pill inside a full-size touch target. */
export default function Chip({
  label,
  onPress,
  selected,
  accessibilityLabel,
}: Props): ReactElement {
  const { card, divider, paid, text, tints } = usePalette();
  const look = selected
    ? { backgroundColor: tints.paid.fill, borderColor: paid }
    : { backgroundColor: card, borderColor: divider };
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.pill, look]}>
        <Text variant="secondary" color={selected ? tints.paid.text : text} style={styles.label}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  pill: {
    borderWidth: 1,
    borderRadius: radius.sheet,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  label: { fontWeight: '500', textAlign: 'center' },
});
