import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import GroupHeading from '@/components/layout/GroupHeading';
import List from '@/components/layout/List';
import Text from '@/components/layout/Text';
import { space } from '@/lib/theme';
import { sectionAround } from '@/modules/sections/logic/sectionRange';
import type { Section } from '@/schemas/section.schema';

import type { Quote, SearchReply, SearchResult } from '../logic/types';

import QuoteCard from './QuoteCard';
import ResultList from './ResultList';
import { pinAndJump, useSearchSession } from './searchStore';

type Props = Pick<SearchReply, 'best' | 'results' | 'exact'> & {
  sections: Section[];
  /** Stands above the matches. */
  children: ReactNode;
};

export default function Results({ best, results, exact, sections, children }: Props): ReactElement {
  const list = useRef<FlashListRef<SearchResult>>(null);
  const restoreScroll = useCallback(() => {
    list.current?.scrollToOffset({
      offset: useSearchSession.getState().scrollOffset,
      animated: false,
    });
  }, []);
  useEffect(restoreScroll, [restoreScroll, results]);

  const open = useCallback(
    (quote: Quote) => {
      // A page that has a Best match is stepped through once.
      const isRepeat = (other: Quote): boolean =>
        other !== quote && best.some(({ page }) => page === other.page);
      useSearchSession.setState({ scrollOffset: list.current?.getAbsoluteLastScrollOffset() ?? 0 });
      pinAndJump([...best, ...results.filter((result) => !isRepeat(result))], quote);
      router.back();
    },
    [best, results]
  );

  return (
    <List
      ref={list}
      data={results}
      onLoad={restoreScroll}
      renderItem={({ item }) => (
        <QuoteCard quote={item} section={sectionAround(sections, item.page)?.title} onOpen={open} />
      )}
      ListHeaderComponent={
        <>
          {children}
          {best.length > 0 && (
            <View style={styles.best}>
              <GroupHeading title="Best match" />
              <View>
                <ResultList results={best} onOpen={open} />
                <Text variant="secondary" style={styles.caution}>
                  Quoted from your manual. Check the page before you rely on it.
                </Text>
              </View>
            </View>
          )}
          {results.length > 0 && (
            <View style={styles.heading}>
              <GroupHeading title={exact ? 'Results' : 'Partial results'} />
            </View>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  best: { gap: space.sm, marginBottom: space.xxl },
  caution: { marginHorizontal: space.xs },
  heading: { marginBottom: space.sm },
});
