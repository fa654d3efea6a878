import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useSettings } from '@/state/settingsStore';

export default function NotFoundRoute(): ReactElement {
  const isAccepted = useSettings(({ noticeAcceptedAt }) => noticeAcceptedAt !== null);
  return <Redirect href={isAccepted ? '/' : '/notice'} />;
}
