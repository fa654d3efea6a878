import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/controls/Button';
import Badge from '@/components/feedback/Badge';
import Banner from '@/components/feedback/Banner';
import Card from '@/components/layout/Card';
import Text from '@/components/layout/Text';
import { type Failure, FAILURE_MESSAGES } from '@/lib/net/failures';
import { space } from '@/lib/theme';

import type { AskEntry } from '../data/entries';

import Answer from './Answer';

type Props = {
  entry: AskEntry;
  onOpenPage: (pageNo: number) => void;
  onAskAgain: (entry: AskEntry) => void;
};

const MESSAGES: Record<Failure, string> = {
  ...FAILURE_MESSAGES,
  rate_limited: 'Too many questions; try again later',
};

function EntryCard({ entry, onOpenPage, onAskAgain }: Props): ReactElement {
  const { question, status, failure } = entry;
  return (
    <Card testID="ask-entry" style={styles.card}>
      <Text variant="title">{question}</Text>
      <View aria-live="polite" style={styles.outcome}>
        {status === 'pending' && <Text variant="secondary">Looking for the answer…</Text>}
        {status === 'answered' && <Answer entry={entry} onOpenPage={onOpenPage} />}
        {status === 'offline' && (
          <View style={styles.badge}>
            <Badge tone="warning" label="Asked offline" />
          </View>
        )}
        {status === 'failed' && (
          <Banner message={failure ? MESSAGES[failure] : 'The app closed before the answer came'} />
        )}
      </View>
      {(status === 'offline' || status === 'failed') && (
        <Button kind="secondary" label="Ask again" onPress={() => onAskAgain(entry)} />
      )}
    </Card>
  );
}

export default memo(EntryCard);

const styles = StyleSheet.create({
  card: { marginBottom: space.md },
  outcome: { gap: space.sm },
  badge: { flexDirection: 'row' },
});
