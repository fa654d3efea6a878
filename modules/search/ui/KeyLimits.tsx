import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useCallback } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import Chip from '@/components/controls/Chip';
import ChipRow from '@/components/controls/ChipRow';
import EmptyState from '@/components/feedback/EmptyState';
import GroupHeading from '@/components/layout/GroupHeading';
import Text from '@/components/layout/Text';
import { MIN_QUERY_CHARS } from '@/constants/limits';
import { useLoaded } from '@/hooks/useLoaded';
import { appDatabase } from '@/lib/db/appDatabase';
import { column, space } from '@/lib/theme';

import { openSearch } from '../data/manualSearch';

import { setQuery } from './searchStore';

type Props = { manualId: string; isWhole: boolean };

const HINT = `Type ${MIN_QUERY_CHARS} or more characters. Put a phrase in quotes to rank it higher.`;

function choose(query: string): void {
  Keyboard.dismiss();
  setQuery(query);
}

/** What Search offers before anything is typed. */
export default function KeyLimits({ manualId, isWhole }: Props): ReactElement {
  const read = useCallback(
    async () => (isWhole ? openSearch(await appDatabase(), manualId).keyLimits() : []),
    [manualId, isWhole]
  );
  const { value: limits } = useLoaded(read);
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {limits?.length === 0 && (
        <EmptyState icon={Search} title="Search this manual" message={HINT} />
      )}
      {limits?.length ? (
        <>
          <GroupHeading title="Key limits in this manual" />
          <ChipRow>
            {limits.map(({ label, query }) => (
              <Chip key={label} label={label} onPress={() => choose(query)} />
            ))}
          </ChipRow>
          <Text variant="secondary" style={styles.hint}>
            {HINT}
          </Text>
        </>
      ) : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...column, padding: space.lg, gap: space.sm },
  hint: { margin: space.xs },
});
