import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { OpenManual } from '@/modules/reader';

export const unstable_settings = { anchor: 'index' };

export default function ManualLayout(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OpenManual key={id} id={id}>
      <Stack screenOptions={{ headerShown: false }} />
    </OpenManual>
  );
}
