import type { ReactElement } from 'react';

import { LibraryScreen } from '@/modules/library';

export { default as ErrorBoundary } from '@/components/boundaries/ScreenError';

export default function LibraryRoute(): ReactElement {
  return <LibraryScreen />;
}
