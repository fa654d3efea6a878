import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/controls/Button';
import Chip from '@/components/controls/Chip';
import ChipRow from '@/components/controls/ChipRow';
import GroupHeading from '@/components/layout/GroupHeading';
import Text from '@/components/layout/Text';
import { space } from '@/lib/theme';
import { useIsPro } from '@/modules/licence';

import { setQuery } from './searchStore';

type Props = {
  manualId: string;
  query: string;
  completions: string[];
  offersAsk: boolean;
  /** Nothing at all was found. */
  isEmpty: boolean;
};

/** The ways on from a query that no page holds whole. */
export default function Suggestions({
  manualId,
  query,
  completions,
  offersAsk,
  isEmpty,
}: Props): ReactElement {
  const isPro = useIsPro();
  const ask = (): void => {
    if (!isPro) return router.navigate('/upgrade');
    router.replace({ pathname: '/manual/[id]/ask', params: { id: manualId, question: query } });
  };
  return (
    <View aria-live="polite" style={styles.suggestions}>
      {completions.length > 0 && (
        <>
          <GroupHeading title="Words in this manual" />
          <ChipRow>
            {completions.map((completion) => (
              <Chip key={completion} label={completion} onPress={() => setQuery(completion)} />
            ))}
          </ChipRow>
        </>
      )}
      {offersAsk && (
        <Button kind="paidHint" icon={Sparkles} label="No exact match. Try Ask" onPress={ask} />
      )}
      {offersAsk && isEmpty && (
        <Text variant="secondary" style={styles.hint}>
          Check the spelling, or try another word for it.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
  suggestions: { gap: space.sm, marginBottom: space.lg },
});
