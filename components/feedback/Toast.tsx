import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

import { radius, space } from '@/lib/theme';
import { useToast } from '@/state/toastStore';

const TOAST_MS = 4000;
/** Clears the Reader's page controls and toolbar. */
const ABOVE_TOOLBAR = 112;

/** Mounted once, at the root. Each toast takes a new portal, which puts it above any open sheet. */
export default function Toast(): ReactElement | null {
  const toast = useToast((state) => state.toast);
  if (!toast) return null;
  return (
    <Portal key={toast.id}>
      <Snackbar
        visible
        duration={TOAST_MS}
        onDismiss={() => useToast.setState({ toast: null })}
        wrapperStyle={styles.frame}
        style={styles.toast}
      >
        {toast.message}
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  frame: { bottom: ABOVE_TOOLBAR, alignItems: 'center', pointerEvents: 'none' },
  toast: { borderRadius: radius.row, maxWidth: 480, margin: space.lg, pointerEvents: 'none' },
});
