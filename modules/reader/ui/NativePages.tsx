import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';

import { manualUri } from '@/lib/files/manualFiles';
import { usePalette } from '@/lib/theme';

import { fillsWidth, MAX_ZOOM } from '../logic/fit';

import type { PageViewProps } from './pageViewProps';

type Props = PageViewProps & { isCovered: boolean };

const FIT_WIDTH = 0;
const FIT_BOTH = 2;

/** One native view, whose props never change: any change reloads the document and resets the zoom. */
export default function NativePages({
  fileName,
  page,
  frame,
  isCovered,
  onPage,
  onDrawn,
  onError,
}: Props): ReactElement {
  const { action } = usePalette();
  const pdf = useRef<PdfRef>(null);
  const [fixed] = useState({
    page,
    source: { uri: manualUri(fileName) },
    fitPolicy: fillsWidth(frame) ? FIT_WIDTH : FIT_BOTH,
    style: { ...frame, backgroundColor: 'transparent' },
  } as const);
  const [isLoaded, setIsLoaded] = useState(false);
  /** Where the native view is, or is on its way to. Until it gets there it reports other pages. */
  const target = useRef({ page, isReached: false });

  useEffect(() => {
    if (!isLoaded || page === target.current.page) return;
    target.current = { page, isReached: false };
    pdf.current?.setPage(page);
  }, [isLoaded, page]);

  const loaded = (): void => {
    setIsLoaded(true);
    onDrawn();
  };
  const pageChanged = (reported: number): void => {
    if (reported === target.current.page) target.current.isReached = true;
    else if (target.current.isReached && !isCovered) {
      target.current.page = reported;
      onPage(reported);
    }
  };
  // A view that is already on the page reports nothing, so a touch also ends the wait.
  const touched = (): void => {
    if (isLoaded) target.current.isReached = true;
  };

  return (
    <View style={StyleSheet.absoluteFill} onTouchStart={touched}>
      <Pdf
        ref={pdf}
        {...fixed}
        horizontal
        enablePaging
        maxScale={MAX_ZOOM}
        trustAllCerts={false}
        renderActivityIndicator={() => <ActivityIndicator color={action} />}
        onLoadComplete={loaded}
        onPageChanged={pageChanged}
        onError={onError}
      />
    </View>
  );
}
