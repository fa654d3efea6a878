import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '@/components/layout/Text';
import { radius, space, type Tone, usePalette } from '@/lib/theme';

type Props = { label: string; tone: Tone };

export default function Badge({ label, tone }: Props): ReactElement {
  const { fill, text } = usePalette().tints[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <Text variant="caption" color={text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.round, paddingHorizontal: space.sm, paddingVertical: space.xs },
});
