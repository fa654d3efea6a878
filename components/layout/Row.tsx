import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { iconSize, space, type Tone, usePalette } from '@/lib/theme';

import IconTile from './IconTile';
import Text from './Text';

type Props = {
  icon: LucideIcon;
  tone?: Tone;
  label: string;
  description?: string;
  /** Makes the row a button, with a chevron. */
  onPress?: () => void;
  trailing?: ReactNode;
};

export default function Row({
  icon,
  tone,
  label,
  description,
  onPress,
  trailing,
}: Props): ReactElement {
  const { hint } = usePalette();
  const body = (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.content}>
        <View style={styles.words}>
          <Text variant="label">{label}</Text>
          {description ? <Text variant="secondary">{description}</Text> : null}
        </View>
        {trailing}
      </View>
      {onPress && <ChevronRight size={iconSize.row} color={hint} />}
    </View>
  );
  if (!onPress) return body;
  return (
    <TouchableRipple role="button" onPress={onPress}>
      {body}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  // The trailing part drops to a line of its own before the words are squeezed.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
