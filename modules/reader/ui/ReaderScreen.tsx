import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import IconButton from '@/components/controls/IconButton';
import Banner from '@/components/feedback/Banner';
import Screen from '@/components/layout/Screen';
import { SCANNED_MESSAGE } from '@/constants/limits';
import { column, space, usePalette } from '@/lib/theme';
import { looksScanned } from '@/modules/library/logic/manual';
import { ReadAloudPlayer } from '@/modules/read-aloud';
import { PinnedPassage } from '@/modules/search';
import { TranslateSheet } from '@/modules/translate';
import type { Manual } from '@/schemas/manual.schema';
import { useReader } from '@/state/readerStore';

import PageArea from './PageArea';
import PageControls from './PageControls';
import PageTextSheet from './PageTextSheet';
import Toolbar from './Toolbar';

type Props = { manual: Manual };

/** From this width the page controls and the tools share a row, which leaves more to the page. */
const ONE_ROW_WIDTH = 640;

export default function ReaderScreen({ manual }: Props): ReactElement {
  const { header, divider } = usePalette();
  const { width } = useWindowDimensions();
  const page = useReader((state) => state.page);
  const [sheet, setSheet] = useState<'text' | 'translate' | null>(null);
  const [isWarned, setIsWarned] = useState(false);
  const close = (): void => setSheet(null);
  const open = (screen: string): void => router.navigate(`/manual/${manual.id}/${screen}`);

  return (
    <Screen
      title={manual.title}
      actions={<IconButton icon={FileText} label="Page text" onPress={() => setSheet('text')} />}
      ground={header}
      hasNoFields
    >
      {looksScanned(manual) && !isWarned && (
        <Banner
          message={SCANNED_MESSAGE}
          action={
            <IconButton icon={X} label="Hide this warning" onPress={() => setIsWarned(true)} />
          }
          style={styles.warning}
        />
      )}
      <PinnedPassage onOpenResults={() => open('search')} />
      <PageArea manual={manual} />
      <ReadAloudPlayer manual={manual} />
      <View style={[styles.bar, { borderColor: divider }]}>
        <View style={[column, width >= ONE_ROW_WIDTH && styles.oneRow]}>
          <PageControls manual={manual} />
          <Toolbar onOpen={open} onTranslate={() => setSheet('translate')} />
        </View>
      </View>
      {sheet === 'text' && <PageTextSheet manualId={manual.id} pageNo={page} onClose={close} />}
      <TranslateSheet
        manual={manual}
        pageNo={page}
        visible={sheet === 'translate'}
        onClose={close}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  warning: { margin: space.sm },
  bar: { borderTopWidth: 1 },
  oneRow: { flexDirection: 'row', alignItems: 'center' },
});
