import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AskScreen } from '@/modules/ask';
import { useIsPro } from '@/modules/licence';
import { useOpenManual } from '@/modules/reader';

export { default as ErrorBoundary } from '@/components/boundaries/ScreenError';

export default function AskRoute(): ReactElement {
  const { question } = useLocalSearchParams<{ question?: string }>();
  const manual = useOpenManual();
  if (!useIsPro()) return <Redirect href="/upgrade" />;
  return <AskScreen manual={manual} initialQuestion={question} />;
}
