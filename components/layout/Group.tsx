import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { radius, shadow, space, usePalette } from '@/lib/theme';

import GroupHeading from './GroupHeading';

type Props = { title: string; children: ReactNode };

/** Rows in one card, under a heading. */
export default function Group({ title, children }: Props): ReactElement {
  const { card } = usePalette();
  return (
    <View style={styles.group}>
      <GroupHeading title={title} />
      <View style={[styles.card, { backgroundColor: card }]}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  card: { borderRadius: radius.row, boxShadow: shadow.row, overflow: 'hidden' },
});
