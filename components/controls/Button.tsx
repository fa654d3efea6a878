import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import Text from '@/components/layout/Text';
import { brand, iconSize, radius, space, TOUCH_TARGET, usePalette } from '@/lib/theme';

type Props = {
  label: string;
  onPress: () => void;
  kind?: 'primary' | 'secondary' | 'quiet' | 'paid' | 'paidHint' | 'danger' | 'onGradient';
  icon?: LucideIcon;
  accessibilityLabel?: string;
  /** With little padding, for a crowded bar. */
  isCompact?: boolean;
  disabled?: boolean;
  /** Shows a spinner, and takes no press. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Unlike Paper's own button, its label wraps, so that large text is never cut off. */
export default function Button({
  label,
  onPress,
  kind = 'primary',
  icon: Icon,
  accessibilityLabel,
  isCompact,
  disabled,
  busy,
  style,
}: Props): ReactElement {
  const palette = usePalette();
  const { fill, text } = {
    primary: { fill: palette.action, text: palette.onAction },
    secondary: palette.tints.info,
    quiet: { fill: 'transparent', text: palette.action },
    paid: { fill: palette.paid, text: palette.onAction },
    paidHint: palette.tints.paid,
    danger: palette.tints.danger,
    onGradient: { fill: brand.onGradient, text: brand.gradient[0] },
  }[kind];
  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      borderless
      disabled={Boolean(disabled) || busy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: fill }, disabled && styles.disabled, style]}
    >
      <View style={[styles.content, isCompact && styles.compact]}>
        {busy && <ActivityIndicator aria-hidden color={text} />}
        {!busy && Icon && <Icon size={iconSize.row} color={text} />}
        <Text variant="label" color={text} style={styles.label}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: radius.row },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  compact: { gap: space.xs, paddingHorizontal: space.sm },
  label: { flexShrink: 1, fontWeight: '600', textAlign: 'center' },
  disabled: { opacity: 0.45 },
});
