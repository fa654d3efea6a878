import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import Banner from '@/components/feedback/Banner';
import EmptyState from '@/components/feedback/EmptyState';
import ReadFailure from '@/components/feedback/ReadFailure';
import Screen from '@/components/layout/Screen';
import { useLoaded } from '@/hooks/useLoaded';
import { FAILURE_MESSAGES } from '@/lib/net/failures';
import { column, space } from '@/lib/theme';
import { isIndexWhole } from '@/modules/import';
import type { Manual } from '@/schemas/manual.schema';
import { useReader } from '@/state/readerStore';
import { showToast } from '@/state/toastStore';

import { askQuestion, loadHistory, useAskRevision } from '../data/askQuestion';
import type { AskEntry } from '../data/entries';

import EntryCard from './EntryCard';
import KeywordResults from './KeywordResults';
import QuestionForm from './QuestionForm';

type Props = { manual: Manual; initialQuestion?: string };

function openPage(pageNo: number): void {
  useReader.getState().jumpTo(pageNo);
  router.back();
}

function askAgain({ manualId, question, id }: AskEntry): void {
  askQuestion(manualId, question, id).catch(() => showToast(FAILURE_MESSAGES.device));
}

export default function AskScreen({ manual, initialQuestion = '' }: Props): ReactElement {
  const { id } = manual;
  const { value: entries, failed, reload } = useLoaded(useCallback(() => loadHistory(id), [id]));
  useEffect(() => useAskRevision.subscribe(reload), [reload]);
  const isWhole = isIndexWhole(manual);
  const newest = entries?.[0];

  return (
    <Screen title="Ask">
      <QuestionForm initialQuestion={initialQuestion} onAsk={(text) => askQuestion(id, text)} />
      {!isWhole && (
        <View style={styles.inset}>
          <Banner message="This manual is not fully indexed, so answers may miss pages." />
        </View>
      )}
      {failed && <ReadFailure what="Your past questions" onRetry={reload} />}
      {entries && (
        <FlashList
          // A new question starts the list afresh, at the top, where its answer will be.
          key={newest?.createdAt}
          data={entries}
          keyExtractor={(entry) => entry.id}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item }) => (
            <View style={styles.inset}>
              <EntryCard entry={item} onOpenPage={openPage} onAskAgain={askAgain} />
              {item === newest && (item.status === 'offline' || item.status === 'failed') && (
                <KeywordResults entry={item} isIndexWhole={isWhole} onOpenPage={openPage} />
              )}
            </View>
          )}
          ListEmptyComponent={
            <EmptyState
              icon={Sparkles}
              tone="paid"
              title="Ask your manual"
              message="Answers cite their pages. Only your question and the text of up to four pages are sent, and the server keeps neither."
            />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ inset: { ...column, paddingHorizontal: space.lg } });
