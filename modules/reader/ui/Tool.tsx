import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import Text from '@/components/layout/Text';
import { iconSize, radius, space, TOUCH_TARGET, usePalette } from '@/lib/theme';

type Props = {
  icon: LucideIcon;
  label: string;
  color: string;
  isLocked?: boolean;
  onPress: () => void;
};

const PADLOCK = 11;
/** Five labels share one row, so they grow less than other text, as a tab bar's do. */
const MAX_LABEL_SCALE = 1.3;

export default function Tool({ icon: Icon, label, color, isLocked, onPress }: Props): ReactElement {
  const { tints } = usePalette();
  return (
    <TouchableRipple
      role="button"
      aria-label={isLocked ? `${label}, locked` : label}
      borderless
      onPress={onPress}
      style={styles.tool}
    >
      <View style={styles.content}>
        <View>
          <Icon size={iconSize.header} color={color} />
          {isLocked && (
            <View style={[styles.padlock, { backgroundColor: tints.paid.fill }]}>
              <Lock size={PADLOCK} strokeWidth={2.5} color={tints.paid.text} />
            </View>
          )}
        </View>
        <Text variant="caption" maxFontSizeMultiplier={MAX_LABEL_SCALE} style={styles.label}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  tool: { flexGrow: 1, flexShrink: 1, minWidth: TOUCH_TARGET, borderRadius: radius.row },
  content: { alignItems: 'center', gap: 2, minHeight: TOUCH_TARGET, paddingVertical: space.xs + 2 },
  padlock: { position: 'absolute', top: -4, right: -13, padding: 3, borderRadius: radius.round },
  label: { textAlign: 'center' },
});
