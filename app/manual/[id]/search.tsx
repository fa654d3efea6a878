import type { ReactElement } from 'react';

import { useOpenManual } from '@/modules/reader';
import { SearchScreen } from '@/modules/search';

export { default as ErrorBoundary } from '@/components/boundaries/ScreenError';

export default function SearchRoute(): ReactElement {
  return <SearchScreen manual={useOpenManual()} />;
}
