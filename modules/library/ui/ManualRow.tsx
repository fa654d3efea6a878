import { router } from 'expo-router';
import Plane from 'lucide-react-native/icons/plane';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/controls/Button';
import Banner from '@/components/feedback/Banner';
import ActionRow from '@/components/layout/ActionRow';
import IconTile from '@/components/layout/IconTile';
import Text from '@/components/layout/Text';
import { radius, shadow, space, usePalette } from '@/lib/theme';
import { importMessage, retryImport } from '@/modules/import';
import type { Manual } from '@/schemas/manual.schema';

import { resumePage } from '../logic/manual';

import StatusBadge from './StatusBadge';

type Props = { manual: Manual; onActions: (manual: Manual) => void };

function ManualRow({ manual, onActions }: Props): ReactElement {
  const { card, text } = usePalette();
  const { id, title, aircraft, pageCount, lastOpenedAt, status, errorCode } = manual;
  const length = `${pageCount} ${pageCount === 1 ? 'page' : 'pages'}`;
  const place = lastOpenedAt ? `Last read p. ${resumePage(manual)}` : 'Not read yet';
  return (
    <View style={[styles.card, { backgroundColor: card }]} testID="library-row">
      <ActionRow
        name={title}
        onPress={() => router.navigate(`/manual/${id}`)}
        onActions={() => onActions(manual)}
        style={styles.row}
      >
        <IconTile icon={Plane} size={48} />
        <View style={styles.words}>
          <Text variant="title" numberOfLines={2}>
            {title}
          </Text>
          {aircraft ? (
            <Text variant="secondary" color={text}>
              {aircraft}
            </Text>
          ) : null}
          <Text variant="secondary">{`${length} · ${place}`}</Text>
          <StatusBadge manual={manual} />
        </View>
      </ActionRow>
      {status === 'failed' && (
        <View style={styles.failure}>
          <Banner tone="danger" message={importMessage(errorCode)} />
          <Button kind="secondary" label="Retry" onPress={() => void retryImport(id)} />
        </View>
      )}
    </View>
  );
}

export default memo(ManualRow);

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, boxShadow: shadow.card, marginBottom: space.md },
  row: { alignItems: 'flex-start', paddingLeft: space.lg, paddingVertical: space.lg },
  words: { flex: 1, alignItems: 'flex-start', gap: space.xs },
  failure: { padding: space.lg, paddingTop: 0, gap: space.sm },
});
