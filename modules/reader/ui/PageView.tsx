import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useReader } from '@/state/readerStore';

import NativePages from './NativePages';
import type { PageViewProps } from './pageViewProps';

/**
 * The phone's page view. A resize sends react-native-pdf back to an old page, and so does the close
 * of a screen that covered a jump. Both get a new native view instead, opened at the right page.
 */
export default function PageView(props: PageViewProps): ReactElement {
  const isFocused = useIsFocused();
  const moves = useReader((state) => state.moves);
  const [seen, setSeen] = useState({ moves, coveredMoves: 0 });
  if (moves !== seen.moves)
    setSeen({ moves, coveredMoves: seen.coveredMoves + (isFocused ? 0 : 1) });

  const { width, height } = props.frame;
  return (
    <NativePages
      key={`${width}x${height}:${seen.coveredMoves}`}
      {...props}
      isCovered={!isFocused}
    />
  );
}
