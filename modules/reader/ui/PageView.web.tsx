import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { manualBlob } from '@/lib/files/manualFiles.web';
import { openForDrawing } from '@/lib/pdf/browserPdf';
import { blobSource } from '@/lib/pdf/byteSource';
import type { OpenPdf } from '@/lib/pdf/types';
import { usePalette } from '@/lib/theme';

import type { PageViewProps } from './pageViewProps';
import { listenForGestures } from './web/gestures';
import { createPainter } from './web/painter';
import { type Stage, stagePicture } from './web/stage';

/** The browser's page view: pdf.js on a canvas. */
export default function PageView({
  fileName,
  page,
  frame,
  onPage,
  onDrawn,
  onError,
}: PageViewProps): ReactElement {
  const { action } = usePalette();
  const scroller = useRef<HTMLDivElement>(null);
  const stage = useRef<Stage>(undefined);
  const [pdf, setPdf] = useState<OpenPdf>();
  const [drawnPage, setDrawnPage] = useState<number>();
  const paint = useMemo(() => pdf && createPainter(pdf, frame), [pdf, frame]);
  const fail = useEffectEvent(onError);
  const drawn = useEffectEvent(onDrawn);
  const turn = useEffectEvent((step: number) => {
    if (pdf && page + step >= 1 && page + step <= pdf.document.numPages) onPage(page + step);
  });

  useEffect(() => {
    const open = new AbortController();
    manualBlob(fileName)
      .then((blob) => openForDrawing(blobSource(blob), open.signal))
      .then(setPdf, () => open.signal.aborted || fail());
    return () => open.abort();
  }, [fileName]);

  useEffect(() => {
    let isWanted = true;
    paint?.(page).then(
      (picture) => {
        if (!isWanted || !scroller.current) return;
        stage.current?.clear();
        stage.current = stagePicture(scroller.current, picture, `Page ${page}`);
        setDrawnPage(page);
        drawn();
      },
      () => isWanted && fail()
    );
    return () => {
      isWanted = false;
    };
  }, [paint, page]);

  // An old page must never stand under a new page's number.
  useEffect(
    () => () => {
      stage.current?.clear();
      stage.current = undefined;
    },
    [page]
  );

  useEffect(() => {
    if (!scroller.current) return;
    return listenForGestures(scroller.current, {
      stage: () => stage.current,
      turn: (step) => turn(step),
    });
  }, []);

  return (
    <>
      {drawnPage !== page && (
        <ActivityIndicator
          aria-label="Drawing the page"
          color={action}
          style={StyleSheet.absoluteFill}
        />
      )}
      <div ref={scroller} role="group" aria-label="Manual" tabIndex={0} style={SCROLLER} />
    </>
  );
}

const SCROLLER = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  overflow: 'auto',
  overscrollBehavior: 'contain',
  scrollbarWidth: 'none',
  userSelect: 'none',
} as const;
