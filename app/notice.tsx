import type { ReactElement } from 'react';

import { NoticeScreen } from '@/modules/notice';

export { default as ErrorBoundary } from '@/components/boundaries/ScreenError';

export default function NoticeRoute(): ReactElement {
  return <NoticeScreen />;
}
