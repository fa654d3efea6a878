import { type ReactElement, useState } from 'react';
import type { TextInputProps } from 'react-native';
import type { z } from 'zod';

import Button from '@/components/controls/Button';
import Banner from '@/components/feedback/Banner';

import TextField from './TextField';

type Field = Pick<TextInputProps, 'placeholder' | 'keyboardType'> & {
  label: string;
  initial: string;
};

export type FormProps<Value> = {
  field: Field;
  schema: z.ZodType<Value, string>;
  submitLabel: string;
  onSubmit: (value: Value) => Promise<void> | void;
  onClose: () => void;
};

/** One field and its button. What was typed stays when it is refused or cannot be saved. */
export default function FieldForm<Value>({
  field: { initial, ...input },
  schema,
  submitLabel,
  onSubmit,
  onClose,
}: FormProps<Value>): ReactElement {
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string>();
  const [state, setState] = useState<'editing' | 'saving' | 'failed'>('editing');

  const submit = (): void => {
    const parsed = schema.safeParse(text);
    setError(parsed.error?.issues[0]?.message);
    if (!parsed.success || state === 'saving') return;
    setState('saving');
    Promise.resolve(onSubmit(parsed.data)).then(onClose, () => setState('failed'));
  };

  return (
    <>
      <TextField
        {...input}
        value={text}
        error={error}
        autoFocus
        autoCorrect={false}
        selectTextOnFocus
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      {state === 'failed' && (
        <Banner tone="danger" message="That could not be saved. Free some space and try again." />
      )}
      <Button label={submitLabel} busy={state === 'saving'} onPress={submit} />
    </>
  );
}
