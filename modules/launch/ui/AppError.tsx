import type { ErrorBoundaryProps } from 'expo-router';
import { hide } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import ScreenError from '@/components/boundaries/ScreenError';

import Themed from './Themed';

/** The outermost boundary, which stands in for the providers too. */
export default function AppError(props: ErrorBoundaryProps): ReactElement {
  useEffect(hide, []);
  return (
    <Themed>
      <ScreenError {...props} isRoot />
    </Themed>
  );
}
