import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import Text from '@/components/layout/Text';
import { usePalette } from '@/lib/theme';

import type { Marked } from './marked';

type Props = ComponentProps<typeof Text> & { quote: Marked };

/** Wider than a word space, so that two cells never read as one number. */
const CELL_GAP = '\u2003';
/** Where a line must not wrap: after a number or its sign, before the rest of it or its unit. */
const INSIDE_A_VALUE = /(?<=\d,?) (?=\d{3}|[^\d\s])|(?<=[-+–−]) (?=\d)/g;

export default function QuotedText({ quote, ...rest }: Props): ReactElement {
  const { highlight, text: ink } = usePalette();
  // One character for one, so that the highlights keep their places.
  const text = quote.text.replace(INSIDE_A_VALUE, '\u00A0').replaceAll('\t', CELL_GAP);
  const marked = [styles.match, { backgroundColor: highlight.fill, color: highlight.text }];
  const parts: ReactNode[] = [];
  let shown = 0;
  for (const [start, end] of quote.highlights) {
    parts.push(
      text.slice(shown, start),
      <NativeText key={start} style={marked} testID="search-highlight">
        {text.slice(start, end)}
      </NativeText>
    );
    shown = end;
  }
  return (
    <Text color={ink} {...rest}>
      {parts}
      {text.slice(shown)}
    </Text>
  );
}

const styles = StyleSheet.create({
  match: { fontWeight: '600' },
});
