import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import Text from '@/components/layout/Text';
import { iconSize, radius, space, type Tone, TOUCH_TARGET, usePalette } from '@/lib/theme';

type Props = {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** A button at the trailing edge. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export default function Banner({
  message,
  tone = 'warning',
  icon: Icon = TriangleAlert,
  action,
  style,
}: Props): ReactElement {
  const { fill, text } = usePalette().tints[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: fill }, style]}
    >
      <Icon size={iconSize.row} color={text} />
      <Text variant="secondary" color={text} style={styles.message}>
        {message}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingLeft: space.md,
    borderRadius: radius.row,
  },
  message: { flex: 1, margin: space.md, fontWeight: '500' },
});
