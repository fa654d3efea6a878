import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { iconSize, radius, TOUCH_TARGET, usePalette } from '@/lib/theme';

type Props = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
};

export default function IconButton({
  icon: Icon,
  label,
  onPress,
  color,
  disabled,
}: Props): ReactElement {
  const { secondaryText } = usePalette();
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon size={iconSize.header} color={color ?? secondaryText} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});
