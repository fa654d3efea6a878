import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import Text from '@/components/layout/Text';
import { radius, space, usePalette } from '@/lib/theme';

import { useImportProgress } from '../data/importStore';

type Props = { id: string };

export default function ImportProgress({ id }: Props): ReactElement {
  const { success, inset } = usePalette();
  const progress = useImportProgress(id);
  return (
    <>
      <Text role="status" aria-live="polite" style={styles.status}>
        {progress
          ? `Extracting text: page ${Math.max(progress.done, 1)} of ${progress.total}`
          : 'Opening the file…'}
      </Text>
      <View style={styles.track}>
        <ProgressBar
          aria-label="Import progress"
          indeterminate={!progress}
          animatedValue={progress && progress.done / progress.total}
          color={success}
          style={[styles.track, { backgroundColor: inset }]}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: { fontVariant: ['tabular-nums'] },
  // In a browser Paper's bar fills its parent's height, so the parent has the same one.
  track: { height: space.sm, borderRadius: radius.round },
});
