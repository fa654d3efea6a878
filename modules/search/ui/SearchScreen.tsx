import { type ReactElement, useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Banner from '@/components/feedback/Banner';
import ReadFailure from '@/components/feedback/ReadFailure';
import Screen from '@/components/layout/Screen';
import { MAX_QUERY_CHARS, MIN_QUERY_CHARS, SCANNED_MESSAGE } from '@/constants/limits';
import { useLoaded } from '@/hooks/useLoaded';
import { appDatabase } from '@/lib/db/appDatabase';
import { column, space } from '@/lib/theme';
import { isIndexWhole } from '@/modules/import';
import { looksScanned } from '@/modules/library/logic/manual';
import { useSections } from '@/modules/sections/data/useSections';
import type { Manual } from '@/schemas/manual.schema';

import { openSearch } from '../data/manualSearch';

import KeyLimits from './KeyLimits';
import Results from './Results';
import SearchField from './SearchField';
import { setQuery, useSearchSession } from './searchStore';
import Suggestions from './Suggestions';

type Props = { manual: Manual };

function warningFor(manual: Manual, query: string): string | null {
  if (query.length > MAX_QUERY_CHARS) return `Search for ${MAX_QUERY_CHARS} characters or fewer.`;
  if (manual.status === 'failed') {
    return 'The import did not finish, so results are incomplete. Retry it from the Library.';
  }
  if (!isIndexWhole(manual))
    return 'This manual is still being indexed, so results are incomplete.';
  return looksScanned(manual) ? SCANNED_MESSAGE : null;
}

export default function SearchScreen({ manual }: Props): ReactElement {
  const typed = useSearchSession((state) => state.query);
  const query = useDeferredValue(typed);
  const [submitted, setSubmitted] = useState('');
  const { id } = manual;
  const isWhole = isIndexWhole(manual);
  const isQuery = query.trim().length >= MIN_QUERY_CHARS;

  const search = useCallback(async () => {
    if (!isQuery || query.length > MAX_QUERY_CHARS) return null;
    const reply = await openSearch(await appDatabase(), id).search(query);
    // The line that overrides this one may be on a page that is not indexed yet.
    return { ...reply, best: isWhole ? reply.best : [], isWhole, query };
  }, [id, isWhole, isQuery, query]);
  const { value: reply, failed, reload } = useLoaded(search);
  const { value: sections = [] } = useSections(id);
  const warning = warningFor(manual, query);

  return (
    <Screen
      title="Search"
      field={<SearchField query={typed} onChange={setQuery} onSubmit={() => setSubmitted(typed)} />}
    >
      {warning && (
        <View style={styles.warning}>
          <Banner message={warning} />
        </View>
      )}
      {failed && <ReadFailure what="The index" onRetry={reload} />}
      {!isQuery && <KeyLimits manualId={id} isWhole={isWhole} />}
      {isQuery && reply && (
        <Results best={reply.best} results={reply.results} exact={reply.exact} sections={sections}>
          {!reply.exact && (
            <Suggestions
              manualId={id}
              query={reply.query}
              completions={reply.completions}
              isEmpty={reply.best.length + reply.results.length === 0}
              offersAsk={reply.isWhole && (!reply.completions.length || submitted === reply.query)}
            />
          )}
        </Results>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  warning: { ...column, padding: space.lg, paddingBottom: 0 },
});
