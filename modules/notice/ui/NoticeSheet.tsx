import type { ReactElement } from 'react';

import Button from '@/components/controls/Button';
import Sheet from '@/components/layout/Sheet';
import { usePalette } from '@/lib/theme';

import NoticePoints from './NoticePoints';

type Props = { onClose: () => void };

export default function NoticeSheet({ onClose }: Props): ReactElement {
  return (
    <Sheet
      title="Safety notice"
      onClose={onClose}
      footer={<Button label="I understand" onPress={onClose} />}
    >
      <NoticePoints color={usePalette().text} />
    </Sheet>
  );
}
