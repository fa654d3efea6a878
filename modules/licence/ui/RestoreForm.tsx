import { type ReactElement, useState } from 'react';

import Button from '@/components/controls/Button';
import TextField from '@/components/forms/TextField';
import Card from '@/components/layout/Card';
import Text from '@/components/layout/Text';
import { DEMO_ORDER_CODE } from '@/constants/backend';
import { orderCodeSchema } from '@/schemas/licence.schema';

import { billing } from '../data/billing';
import { submitOrder, useOrderCheck } from '../data/licenceStore';

export default function RestoreForm(): ReactElement {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const { isChecking, failed } = useOrderCheck();
  // The offer explains a refusal of the code that Buy made up.
  const isRefused =
    failed?.failure === 'unpaid' &&
    (failed.orderCode !== DEMO_ORDER_CODE || failed.orderCode === typed.trim());

  const restore = (): void => {
    if (isChecking) return;
    const code = orderCodeSchema.safeParse(typed);
    setError(code.error?.issues[0]?.message);
    if (!code.success) return;
    billing
      .restore(code.data)
      .then((orderCode) => (orderCode ? submitOrder(orderCode) : undefined))
      .catch(() => setError('The purchase could not be restored. Try again.'));
  };

  return (
    <Card>
      <Text role="heading" aria-level={2} variant="title">
        Already bought it?
      </Text>
      <TextField
        label="Order code"
        value={typed}
        onChangeText={setTyped}
        error={error ?? (isRefused ? 'That order code was not accepted. Check it.' : null)}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={restore}
      />
      <Button kind="secondary" label="Restore" disabled={isChecking} onPress={restore} />
    </Card>
  );
}
