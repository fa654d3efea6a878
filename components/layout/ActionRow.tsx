import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import IconButton from '@/components/controls/IconButton';
import { radius, space, TOUCH_TARGET } from '@/lib/theme';

type Props = {
  name: string;
  onPress: () => void;
  onActions: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A row that opens on a tap, and offers its actions on a long press or through a visible button. */
export default function ActionRow({
  name,
  onPress,
  onActions,
  style,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <TouchableRipple
        role="button"
        borderless
        onPress={onPress}
        onLongPress={onActions}
        style={styles.press}
      >
        <View style={[styles.content, style]}>{children}</View>
      </TouchableRipple>
      <IconButton icon={EllipsisVertical} label={`Actions for ${name}`} onPress={onActions} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  press: { flex: 1, borderRadius: radius.row },
  content: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: TOUCH_TARGET },
});
