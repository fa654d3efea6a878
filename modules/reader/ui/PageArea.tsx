import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useCallback, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import EmptyState from '@/components/feedback/EmptyState';
import ReadFailure from '@/components/feedback/ReadFailure';
import { useLoaded } from '@/hooks/useLoaded';
import { hasManualFile } from '@/lib/files/manualFiles';
import { usePalette } from '@/lib/theme';
import type { Manual } from '@/schemas/manual.schema';
import { useReader } from '@/state/readerStore';
import { useSettings } from '@/state/settingsStore';

import type { Size } from '../logic/fit';

import PageView from './PageView';

type Props = { manual: Manual };

/** The page, or why it cannot be shown. */
export default function PageArea({ manual: { id, fileName } }: Props): ReactElement {
  const { desk } = usePalette();
  const { page, arriveAt } = useReader();
  const [frame, setFrame] = useState<Size>();
  const [failedPage, setFailedPage] = useState<number>();
  const { value: hasFile } = useLoaded(useCallback(() => hasManualFile(fileName), [fileName]));

  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const [width, height] = [Math.round(layout.width), Math.round(layout.height)];
    // A covered screen measures zero in a browser.
    if (width && height && (width !== frame?.width || height !== frame.height))
      setFrame({ width, height });
  };
  const markOpen = (): void => {
    if (useSettings.getState().openManualId !== id) useSettings.setState({ openManualId: id });
  };

  if (hasFile === false || failedPage === page) {
    return (
      <ScrollView>
        {hasFile === false ? (
          <EmptyState
            icon={FileX}
            tone="danger"
            title="This manual’s file is missing"
            message="Its text can still be searched. To see its pages, import the PDF again."
          />
        ) : (
          <ReadFailure what="This page" onRetry={() => setFailedPage(undefined)} />
        )}
      </ScrollView>
    );
  }
  return (
    <View testID="reader-page" onLayout={measure} style={[styles.area, { backgroundColor: desk }]}>
      {frame && (
        <PageView
          fileName={fileName}
          page={page}
          frame={frame}
          onPage={arriveAt}
          onDrawn={markOpen}
          onError={() => setFailedPage(page)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
});
