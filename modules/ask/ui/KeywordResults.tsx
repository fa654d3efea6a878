import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import Banner from '@/components/feedback/Banner';
import ReadFailure from '@/components/feedback/ReadFailure';
import GroupHeading from '@/components/layout/GroupHeading';
import Text from '@/components/layout/Text';
import { MAX_QUERY_CHARS } from '@/constants/limits';
import { useLoaded } from '@/hooks/useLoaded';
import { appDatabase } from '@/lib/db/appDatabase';
import { space } from '@/lib/theme';
import { ResultList } from '@/modules/search';
import { openSearch } from '@/modules/search/data/manualSearch';

import type { AskEntry } from '../data/entries';

type Props = { entry: AskEntry; isIndexWhole: boolean; onOpenPage: (pageNo: number) => void };

const MAX_RESULTS = 8;

/** What search finds for a question that got no answer. */
export default function KeywordResults({ entry, isIndexWhole, onOpenPage }: Props): ReactElement {
  const { manualId, question, status } = entry;
  const search = useCallback(async () => {
    const manual = openSearch(await appDatabase(), manualId);
    const { best, results } = await manual.search(question.slice(0, MAX_QUERY_CHARS));
    const first = isIndexWhole ? best : [];
    const rest = results.filter((result) => !first.some(({ page }) => page === result.page));
    return [...first, ...rest].slice(0, MAX_RESULTS);
  }, [manualId, question, isIndexWhole]);
  const { value: results, failed, reload } = useLoaded(search);

  return (
    <View style={styles.results}>
      {status === 'offline' ? (
        <Banner icon={WifiOff} message="Offline: showing keyword results" />
      ) : (
        <GroupHeading title="Keyword results" />
      )}
      {failed && <ReadFailure what="The index" onRetry={reload} />}
      {results?.length === 0 && <Text>No page has these words. Try other words.</Text>}
      {results && <ResultList results={results} onOpen={({ page }) => onOpenPage(page)} />}
    </View>
  );
}

const styles = StyleSheet.create({ results: { gap: space.md, marginBottom: space.lg } });
