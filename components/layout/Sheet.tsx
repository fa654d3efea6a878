import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import IconButton from '@/components/controls/IconButton';
import { radius, shadow, space, TOUCH_TARGET, usePalette } from '@/lib/theme';
import { holdSheetOpen } from '@/state/sheetStore';

import Text from './Text';
import { useSheetKeys } from './useSheetKeys';

type Props = {
  visible?: boolean;
  title: string;
  /** Without it, only the sheet's own buttons close it. */
  onClose?: () => void;
  /** For a form: a stray tap on the scrim must not lose what was typed. */
  isForm?: boolean;
  /** Buttons that stay in view while the children scroll. */
  footer?: ReactNode;
  children?: ReactNode;
};

const SHEET_WIDTH = 560;

/**
 * A bottom sheet. It is drawn through a portal, which renders a step late, so keep a text field's
 * state in a component inside the sheet: otherwise the cursor jumps.
 */
export default function Sheet({
  visible = true,
  title,
  onClose,
  isForm,
  footer,
  children,
}: Props): ReactElement | null {
  const { card } = usePalette();
  const { height } = useWindowDimensions();
  const ref = useSheetKeys(visible ? onClose : undefined);
  useEffect(() => (visible ? holdSheetOpen() : undefined), [visible]);
  if (!visible) return null;

  return (
    <Portal>
      <Modal
        visible
        dismissable={false}
        dismissableBackButton={Boolean(onClose)}
        onDismiss={onClose}
        style={styles.frame}
        contentContainerStyle={styles.surface}
      >
        <KeyboardAvoidingView behavior="padding" style={[styles.keyboard, { height }]}>
          {/* Paper's own scrim lies beneath this full-height frame. */}
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={isForm ? undefined : onClose}
            style={StyleSheet.absoluteFill}
          />
          <SafeAreaView edges={['top']} style={styles.clearance} />
          <View
            ref={ref}
            role="dialog"
            aria-label={title}
            style={[styles.sheet, { backgroundColor: card }]}
          >
            <View style={styles.head}>
              <Text role="heading" variant="header" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              {onClose && <IconButton icon={X} label="Close" onPress={onClose} />}
            </View>
            <ScrollView
              tabIndex={0}
              contentContainerStyle={styles.body}
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </ScrollView>
            {footer ? <View style={styles.body}>{footer}</View> : null}
            <SafeAreaView edges={['bottom']} />
          </View>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  frame: { marginTop: 0, marginBottom: 0, justifyContent: 'flex-end' },
  surface: { shadowOpacity: 0 },
  keyboard: { justifyContent: 'flex-end' },
  clearance: { paddingTop: space.lg, pointerEvents: 'none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SHEET_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: shadow.sheet,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET + space.lg,
    padding: space.sm,
    paddingLeft: space.xl,
  },
  title: { flex: 1 },
  body: { paddingHorizontal: space.xl, paddingBottom: space.xl, gap: space.md },
});
