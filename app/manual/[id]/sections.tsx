import type { ReactElement } from 'react';

import { useOpenManual } from '@/modules/reader';
import { SectionsScreen } from '@/modules/sections';

export { default as ErrorBoundary } from '@/components/boundaries/ScreenError';

export default function SectionsRoute(): ReactElement {
  return <SectionsScreen manual={useOpenManual()} />;
}
