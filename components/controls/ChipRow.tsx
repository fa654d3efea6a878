import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/lib/theme';

type Props = {
  /** Names the set, where its chips are choices. */
  choiceOf?: string;
  children: ReactNode;
};

export default function ChipRow({ choiceOf, children }: Props): ReactElement {
  return (
    <View role={choiceOf ? 'radiogroup' : undefined} aria-label={choiceOf} style={styles.row}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
