import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/lib/theme';

import Text from './Text';

type Props = { title: string };

export default function GroupHeading({ title }: Props): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="caption" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { textTransform: 'uppercase', letterSpacing: 0.6, marginHorizontal: space.xs },
});
