import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import Button from '@/components/controls/Button';

import EmptyState from './EmptyState';

type Props = { what: string; onRetry: () => void };

export default function ReadFailure({ what, onRetry }: Props): ReactElement {
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={`${what} could not be read`}
      message="If this keeps happening, delete the manual and import it again."
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
