import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Volume from 'lucide-react-native/icons/volume-2';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, usePalette } from '@/lib/theme';
import { useIsPro } from '@/modules/licence';
import { openReadAloud } from '@/modules/read-aloud';

import Tool from './Tool';

type Props = { onOpen: (screen: 'search' | 'sections' | 'ask') => void; onTranslate: () => void };

export default function Toolbar({ onOpen, onTranslate }: Props): ReactElement {
  const { action, paid } = usePalette();
  const isPro = useIsPro();
  const paidTool = (start: () => void): Omit<ComponentProps<typeof Tool>, 'icon' | 'label'> => ({
    color: paid,
    isLocked: !isPro,
    onPress: isPro ? start : () => router.navigate('/upgrade'),
  });
  return (
    <View style={styles.toolbar}>
      <Tool icon={Search} label="Search" color={action} onPress={() => onOpen('search')} />
      <Tool icon={List} label="Sections" color={action} onPress={() => onOpen('sections')} />
      <Tool icon={Sparkles} label="Ask" {...paidTool(() => onOpen('ask'))} />
      <Tool icon={Languages} label="Translate" {...paidTool(onTranslate)} />
      <Tool icon={Volume} label="Read Aloud" {...paidTool(() => openReadAloud())} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: space.xs },
});
