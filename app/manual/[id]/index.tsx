import type { ReactElement } from 'react';

import { ReaderScreen, useOpenManual } from '@/modules/reader';

export { default as ErrorBoundary } from '@/components/boundaries/ScreenError';

export default function ReaderRoute(): ReactElement {
  return <ReaderScreen manual={useOpenManual()} />;
}
