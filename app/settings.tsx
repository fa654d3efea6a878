import type { ReactElement } from 'react';

import { SettingsScreen } from '@/modules/settings';

export { default as ErrorBoundary } from '@/components/boundaries/ScreenError';

export default function SettingsRoute(): ReactElement {
  return <SettingsScreen />;
}
