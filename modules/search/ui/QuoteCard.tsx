import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Badge from '@/components/feedback/Badge';
import Card from '@/components/layout/Card';
import Text from '@/components/layout/Text';
import { shadow, space, usePalette } from '@/lib/theme';

import type { BestMatch, Quote } from '../logic/types';

import { pageName } from './pageName';
import QuotedRows from './QuotedRows';
import QuotedText from './QuotedText';

type Props = {
  quote: Quote | BestMatch;
  /** The section that the page is in. */
  section?: string;
  onOpen: (quote: Quote) => void;
};

function QuoteCard({ quote, section, onOpen }: Props): ReactElement {
  const { action } = usePalette();
  const best = 'heading' in quote ? quote : null;
  return (
    <Card
      onPress={() => onOpen(quote)}
      testID={best ? 'search-best' : 'search-result'}
      style={[styles.card, best ? [styles.best, { borderColor: action }] : styles.result]}
    >
      <View style={styles.source}>
        <Text variant="secondary" color={action} style={styles.page}>
          {pageName(quote)}
        </Text>
        {best?.isSupplement && <Badge tone="warning" label="Supplement" />}
        {section ? (
          <Text variant="secondary" numberOfLines={1} style={styles.section}>
            {section}
          </Text>
        ) : null}
      </View>
      {best ? (
        <QuotedRows quote={best} heading={best.heading} />
      ) : (
        <QuotedText quote={quote} variant="secondary" />
      )}
    </Card>
  );
}

export default memo(QuoteCard);

const styles = StyleSheet.create({
  card: { marginBottom: space.sm },
  best: { borderLeftWidth: space.xs },
  result: { boxShadow: shadow.row },
  source: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  page: { fontWeight: '600' },
  section: { flexShrink: 1 },
});
