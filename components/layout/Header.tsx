import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import IconButton from '@/components/controls/IconButton';
import { space, TOUCH_TARGET, usePalette } from '@/lib/theme';

import Text from './Text';

export type HeaderProps = {
  title: string;
  /** The first screen has no Back button, and a larger title. */
  isRoot?: boolean;
  /** Buttons at the trailing edge. */
  actions?: ReactNode;
  /** Takes the title's place, as a search field does. */
  field?: ReactNode;
};

function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export default function Header({ title, isRoot, actions, field }: HeaderProps): ReactElement {
  const { header, divider } = usePalette();
  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={[styles.bar, { backgroundColor: header, borderColor: divider }]}
    >
      <View style={styles.row}>
        {!isRoot && <IconButton icon={ArrowLeft} label="Back" onPress={goBack} />}
        {field ?? (
          <Text
            role="heading"
            variant={isRoot ? 'header' : 'title'}
            numberOfLines={1}
            style={[styles.title, isRoot && styles.rootTitle]}
          >
            {title}
          </Text>
        )}
        {actions}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET + space.sm,
    padding: space.xs,
  },
  title: { flex: 1, marginHorizontal: space.xs },
  rootTitle: { marginLeft: space.md },
});
