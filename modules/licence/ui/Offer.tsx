import { type ReactElement, useEffect, useState } from 'react';

import Button from '@/components/controls/Button';
import Banner from '@/components/feedback/Banner';
import { DEMO_ORDER_CODE } from '@/constants/backend';

import { billing } from '../data/billing';
import { submitOrder, useOrderCheck } from '../data/licenceStore';

import FigureBox from './FigureBox';

const UNAVAILABLE = 'Buying is unavailable here. If you have an order code, restore it below.';

export default function Offer(): ReactElement | null {
  const [price, setPrice] = useState<string | null>();
  const [payment, setPayment] = useState<'none' | 'open' | 'failed'>('none');
  const isLocalCodeRefused = useOrderCheck(
    ({ failed }) => failed?.failure === 'unpaid' && failed.orderCode === DEMO_ORDER_CODE
  );
  useEffect(() => {
    billing.price().then(setPrice, () => setPrice(null));
  }, []);

  const buy = async (): Promise<void> => {
    setPayment('open');
    const orderCode = await billing.buy();
    setPayment('none');
    if (orderCode) await submitOrder(orderCode);
  };

  if (isLocalCodeRefused) return <Banner message={`Nothing was charged. ${UNAVAILABLE}`} />;
  if (price === null) return <Banner message={UNAVAILABLE} />;
  if (price === undefined) return null;
  return (
    <>
      <FigureBox figure={price} variant="hero" caption="One-time price" />
      {payment === 'failed' && (
        <Banner tone="danger" message="The purchase did not go through. Try again." />
      )}
      <Button
        label="Buy"
        busy={payment === 'open'}
        onPress={() => void buy().catch(() => setPayment('failed'))}
      />
    </>
  );
}
