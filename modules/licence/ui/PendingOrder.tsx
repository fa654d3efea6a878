import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import Button from '@/components/controls/Button';
import Banner from '@/components/feedback/Banner';
import { FAILURE_MESSAGES } from '@/lib/net/failures';

import { checkOrder, useOrderCheck } from '../data/licenceStore';

export default function PendingOrder(): ReactElement {
  const { isChecking, failed } = useOrderCheck();
  const message = failed
    ? `Pending: your order is saved. ${FAILURE_MESSAGES[failed.failure]}`
    : 'Pending: confirming your order…';
  return (
    <>
      <Banner tone={failed ? 'warning' : 'info'} icon={Clock} message={message} />
      <Button label="Check again" busy={isChecking} onPress={() => void checkOrder()} />
    </>
  );
}
