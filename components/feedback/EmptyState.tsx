import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import IconTile from '@/components/layout/IconTile';
import Text from '@/components/layout/Text';
import { space, type Tone, usePalette } from '@/lib/theme';

type Props = {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** The button for what to do next. */
  children?: ReactNode;
};

export default function EmptyState({ icon, tone, title, message, children }: Props): ReactElement {
  const { secondaryText } = usePalette();
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={80} round />
      <Text role="heading" aria-level={2} variant="header" style={styles.words}>
        {title}
      </Text>
      <Text color={secondaryText} style={styles.words}>
        {message}
      </Text>
      {children ? <View style={styles.action}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xxl,
    paddingVertical: space.xxxl * 1.5,
  },
  words: { textAlign: 'center', maxWidth: 400 },
  action: { marginTop: space.md, minWidth: 180, maxWidth: '100%', gap: space.sm },
});
