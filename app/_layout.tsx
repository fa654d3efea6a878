import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { AppShell } from '@/modules/launch';
import { useSettings } from '@/state/settingsStore';

export { AppError as ErrorBoundary } from '@/modules/launch';

export const unstable_settings = { anchor: 'index' };

export default function RootLayout(): ReactElement {
  const isAccepted = useSettings(({ noticeAcceptedAt }) => noticeAcceptedAt !== null);
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isAccepted}>
          <Stack.Screen name="index" />
          <Stack.Screen name="manual/[id]" />
          <Stack.Screen name="settings" />
          <Stack.Screen name="upgrade" />
        </Stack.Protected>
        <Stack.Protected guard={!isAccepted}>
          <Stack.Screen name="notice" />
        </Stack.Protected>
      </Stack>
    </AppShell>
  );
}
