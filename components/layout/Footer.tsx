import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { column, space } from '@/lib/theme';

type Props = { children: ReactNode };

/** A screen's main button, beneath its list. */
export default function Footer({ children }: Props): ReactElement {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { ...column, paddingHorizontal: space.lg, paddingVertical: space.md },
});
