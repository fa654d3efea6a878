import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import Text from '@/components/layout/Text';
import { radius, space, TOUCH_TARGET, usePalette } from '@/lib/theme';

type Props = Omit<TextInputProps, 'label' | 'error'> & { label: string; error?: string | null };

export default function TextField({ label, error, style, ...input }: Props): ReactElement {
  const { card, danger, hint, text } = usePalette();
  return (
    <View style={styles.field}>
      <Text variant="secondary" color={text} style={styles.label}>
        {label}
      </Text>
      <TextInput
        mode="outlined"
        dense
        aria-label={label}
        error={Boolean(error)}
        placeholderTextColor={hint}
        outlineStyle={styles.outline}
        contentStyle={styles.content}
        style={[{ backgroundColor: card }, style]}
        {...input}
      />
      {error ? (
        <Text role="alert" variant="secondary" color={danger}>
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  label: { fontWeight: '500' },
  outline: { borderRadius: radius.row },
  content: { minHeight: TOUCH_TARGET },
});
