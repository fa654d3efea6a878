import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import Button from '@/components/controls/Button';
import EmptyState from '@/components/feedback/EmptyState';
import Screen from '@/components/layout/Screen';

import { type LaunchFault, resetSettings } from '../data/launch';

type Props = { fault: LaunchFault; onRetry: () => void };

const WORDING: Record<LaunchFault, { title: string; message: string }> = {
  otherTab: {
    title: 'Already open in another tab',
    message: 'Your manuals can be open in one tab at a time. Close the other tab, then try again.',
  },
  settings: {
    title: 'Your settings could not be read',
    message: 'Try again, or reset them. A reset keeps your manuals and your purchase.',
  },
  newerData: {
    title: 'Update the app',
    message: 'A newer version saved these manuals. They are untouched, and open once you update.',
  },
  storage: {
    title: 'Your manuals could not be opened',
    message: 'Nothing was deleted. Free some space on this device, then try again.',
  },
};

export default function LaunchFaultScreen({ fault, onRetry }: Props): ReactElement {
  const reset = (): void => {
    resetSettings();
    onRetry();
  };
  return (
    <Screen title="Aircraft Manual Reader" isRoot scroll>
      <EmptyState icon={TriangleAlert} tone="warning" {...WORDING[fault]}>
        <Button label="Try again" onPress={onRetry} />
        {fault === 'settings' && <Button kind="secondary" label="Reset settings" onPress={reset} />}
      </EmptyState>
    </Screen>
  );
}
