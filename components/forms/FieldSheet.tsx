import type { ReactElement } from 'react';

import Sheet from '@/components/layout/Sheet';

import FieldForm, { type FormProps } from './FieldForm';

type Props<Value> = FormProps<Value> & { title: string };

/** A sheet that asks for one value. */
export default function FieldSheet<Value>({ title, ...form }: Props<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={form.onClose} isForm>
      <FieldForm {...form} />
    </Sheet>
  );
}
