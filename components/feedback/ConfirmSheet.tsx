import { type ReactElement, useState } from 'react';

import Button from '@/components/controls/Button';
import Sheet from '@/components/layout/Sheet';
import Text from '@/components/layout/Text';

import Banner from './Banner';

type Props = {
  title: string;
  message: string;
  onDelete: () => Promise<void>;
  onClose: () => void;
};

/** Asks before something is deleted, and stays open if the deletion fails. */
export default function ConfirmSheet({ title, message, onDelete, onClose }: Props): ReactElement {
  const [state, setState] = useState<'asking' | 'deleting' | 'failed'>('asking');
  const confirm = (): void => {
    setState('deleting');
    onDelete().then(onClose, () => setState('failed'));
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button kind="danger" label="Delete" busy={state === 'deleting'} onPress={confirm} />
          <Button kind="quiet" label="Cancel" onPress={onClose} />
        </>
      }
    >
      <Text>{message}</Text>
      {state === 'failed' && (
        <Banner tone="danger" message="That could not be deleted. Try again." />
      )}
    </Sheet>
  );
}
