import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { column, space } from '@/lib/theme';

type Props<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

const NO_ANCHORING = { disabled: true };

/** A long list in the app's column, which scrolls from anywhere across a wide screen. */
export default function List<Item>(props: Props<Item>): ReactElement {
  const { width } = useWindowDimensions();
  const gutter = space.lg + Math.max(0, (width - column.maxWidth) / 2);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_ANCHORING}
      contentContainerStyle={{ ...styles.content, paddingHorizontal: gutter }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: space.lg },
});
