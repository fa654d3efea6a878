import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Chip from '@/components/controls/Chip';
import ChipRow from '@/components/controls/ChipRow';
import Text from '@/components/layout/Text';
import { iconSize, radius, space, usePalette } from '@/lib/theme';

import type { AskEntry } from '../data/entries';

type Props = { entry: AskEntry; onOpenPage: (pageNo: number) => void };

export default function Answer({ entry, onOpenPage }: Props): ReactElement {
  const { ground, hint, paid, secondaryText } = usePalette();
  const isFound = entry.citedPages.length > 0;
  const pages = isFound ? entry.citedPages : entry.sentPages;
  return (
    <>
      <View style={[styles.note, { backgroundColor: ground, borderColor: isFound ? paid : hint }]}>
        <Text selectable>{entry.answer}</Text>
      </View>
      {!isFound && (
        <Text variant="secondary">
          {pages.length ? 'Pages searched' : 'No page has these words. Try other words.'}
        </Text>
      )}
      <ChipRow>
        {pages.map((pageNo) => (
          <Chip key={pageNo} label={`p. ${pageNo}`} onPress={() => onOpenPage(pageNo)} />
        ))}
      </ChipRow>
      <View style={styles.verify}>
        <ShieldCheck size={iconSize.inline} color={secondaryText} />
        <Text variant="secondary" style={styles.words}>
          Verify in the official manual
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  note: { borderLeftWidth: 4, borderRadius: radius.small, padding: space.md },
  verify: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
