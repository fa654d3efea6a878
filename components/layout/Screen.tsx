import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { column, space, usePalette } from '@/lib/theme';

import Header, { type HeaderProps } from './Header';

type Props = HeaderProps & {
  /** Puts the children in a padded, scrolling column. Leave it off for a list. */
  scroll?: boolean;
  /** Stays at the foot of the screen, above the keyboard. */
  footer?: ReactNode;
  /** The colour behind the content and the home bar. */
  ground?: string;
  /** Keeps its size when a sheet above it opens the keyboard. */
  hasNoFields?: boolean;
  children: ReactNode;
};

export default function Screen({
  scroll,
  footer,
  ground,
  hasNoFields,
  children,
  ...header
}: Props): ReactElement {
  const palette = usePalette();
  return (
    // Android draws edge to edge, so it no longer resizes the window for the keyboard either.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!hasNoFields}
      style={[styles.fill, { backgroundColor: ground ?? palette.ground }]}
    >
      <Header {...header} />
      <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.fill}>
        {scroll ? (
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...column, padding: space.lg, gap: space.lg },
});
