import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import IconButton from '@/components/controls/IconButton';
import Text from '@/components/layout/Text';
import { space, TOUCH_TARGET, type, usePalette } from '@/lib/theme';

import { pageName } from './pageName';
import QuotedText from './QuotedText';
import { stepTo, unpin, useSearchSession } from './searchStore';

type Props = { onOpenResults: () => void };

/** Half a line shows that a longer passage scrolls. It is never cut, which could drop a qualifier. */
const VISIBLE_LINES = 3.5;

/** The matched passage, in a strip above its page. */
export default function PinnedPassage({ onOpenResults }: Props): ReactElement | null {
  const pinned = useSearchSession((state) => state.pinned);
  const { card, divider, action } = usePalette();
  const { width, height, fontScale } = useWindowDimensions();
  const quote = pinned?.quotes[pinned.index];
  if (!pinned || !quote) return null;

  const { quotes, index } = pinned;
  const isWide = width > height;
  const maxHeight = isWide ? TOUCH_TARGET : VISIBLE_LINES * type.secondary.lineHeight * fontScale;
  return (
    <View
      testID="reader-pinned"
      style={[styles.strip, isWide && styles.wide, { backgroundColor: card, borderColor: divider }]}
    >
      <View style={styles.controls}>
        <TouchableRipple role="button" onPress={onOpenResults} style={styles.results}>
          <Text variant="secondary" color={action} style={styles.position}>
            {`Result ${index + 1} of ${quotes.length} · ${pageName(quote)}`}
          </Text>
        </TouchableRipple>
        <IconButton
          icon={ChevronUp}
          label="Previous result"
          disabled={index === 0}
          onPress={() => stepTo(quotes, index - 1)}
        />
        <IconButton
          icon={ChevronDown}
          label="Next result"
          disabled={index === quotes.length - 1}
          onPress={() => stepTo(quotes, index + 1)}
        />
        <IconButton icon={X} label="Close result" onPress={unpin} />
      </View>
      <ScrollView
        key={index}
        tabIndex={0}
        style={{ maxHeight }}
        contentContainerStyle={styles.passage}
      >
        {'heading' in quote && quote.heading ? (
          <QuotedText quote={{ text: quote.heading, highlights: [] }} variant="caption" />
        ) : null}
        <QuotedText quote={quote} variant="secondary" />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderBottomWidth: 1 },
  wide: { flexDirection: 'row-reverse', alignItems: 'center' },
  controls: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  results: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: space.lg,
  },
  position: { fontWeight: '600' },
  passage: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
