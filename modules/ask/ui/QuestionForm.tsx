import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import Button from '@/components/controls/Button';
import TextField from '@/components/forms/TextField';
import { column, space } from '@/lib/theme';
import { questionSchema } from '@/schemas/ask.schema';

type Props = { initialQuestion: string; onAsk: (question: string) => Promise<void> };

export default function QuestionForm({ initialQuestion, onAsk }: Props): ReactElement {
  const [typed, setTyped] = useState(initialQuestion);
  const [error, setError] = useState<string>();

  const submit = (): void => {
    const question = questionSchema.safeParse(typed);
    setError(question.error?.issues[0]?.message);
    if (!question.success) return;
    setTyped('');
    Keyboard.dismiss();
    onAsk(question.data).catch(() => {
      setTyped((since) => since || question.data);
      setError('The question could not be saved. Free some space and try again.');
    });
  };

  return (
    <View style={styles.form}>
      <TextField
        label="Question"
        placeholder="What is the best glide speed?"
        value={typed}
        onChangeText={setTyped}
        error={error}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <Button kind="paid" label="Ask" onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { ...column, padding: space.lg, gap: space.sm } });
