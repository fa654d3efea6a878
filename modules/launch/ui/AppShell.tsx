import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import Toast from '@/components/feedback/Toast';
import { useLoaded } from '@/hooks/useLoaded';
import { ExtractorHost, ImportSheet } from '@/modules/import';
import { useOpenSheets } from '@/state/sheetStore';

import { launch } from '../data/launch';

import LaunchFaultScreen from './LaunchFaultScreen';
import Reopen from './Reopen';
import Themed from './Themed';

type Props = { children: ReactNode };

/** Out of reach of a screen reader and, through `inert` in a browser, of the keyboard. */
const COVERED = { 'aria-hidden': true, inert: true };

void preventAutoHideAsync();

/** Holds the routes back until storage has loaded, so that no screen flashes before the notice. */
export default function AppShell({ children }: Props): ReactElement {
  const { value, failed, reload } = useLoaded(launch);
  const started = failed ? ({ fault: 'storage' } as const) : value;
  const isCovered = useOpenSheets(({ count }) => count > 0);
  const isSettled = started !== undefined;
  useEffect(() => {
    if (isSettled) hide();
  }, [isSettled]);

  return (
    <Themed>
      {started?.fault && <LaunchFaultScreen fault={started.fault} onRetry={reload} />}
      {started && !started.fault && (
        <>
          <View collapsable={false} style={styles.screens} {...(isCovered && COVERED)}>
            {children}
          </View>
          {started.reopenId && <Reopen manualId={started.reopenId} />}
          <ExtractorHost />
          <ImportSheet />
        </>
      )}
      <Toast />
    </Themed>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
