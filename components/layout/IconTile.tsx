import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, usePalette } from '@/lib/theme';

type Props = { icon: LucideIcon; tone?: Tone; size?: number; round?: boolean };

/** A decorative icon on a tinted square or disc. */
export default function IconTile({
  icon: Icon,
  tone = 'info',
  size = 40,
  round,
}: Props): ReactElement {
  const { fill, text } = usePalette().tints[tone];
  const shape = { width: size, height: size, borderRadius: size / (round ? 2 : 4) };
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: fill }]}>
      <Icon size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
