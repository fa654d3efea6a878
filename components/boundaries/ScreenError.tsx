import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import Button from '@/components/controls/Button';
import EmptyState from '@/components/feedback/EmptyState';
import Screen from '@/components/layout/Screen';

type Props = ErrorBoundaryProps & { isRoot?: boolean };

export default function ScreenError({ error, retry, isRoot }: Props): ReactElement {
  return (
    <Screen title="Aircraft Manual Reader" isRoot={isRoot} scroll>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title="Something went wrong"
        message={__DEV__ ? error.message : 'This screen could not be shown. Your manuals are safe.'}
      >
        <Button label="Try again" onPress={() => void retry()} />
      </EmptyState>
    </Screen>
  );
}
