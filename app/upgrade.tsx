import type { ReactElement } from 'react';

import { UpgradeScreen } from '@/modules/licence';

export { default as ErrorBoundary } from '@/components/boundaries/ScreenError';

export default function UpgradeRoute(): ReactElement {
  return <UpgradeScreen />;
}
