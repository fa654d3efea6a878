'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';

import { openPdf } from '@/lib/pdf/openPdf';
import type { PdfOpener } from '@/lib/pdf/types';
import { startWebWorker } from '@/lib/pdf/webWorker';

import { type Bridge, extractOverBridge } from '../extractor/bridge';

/** From here on, the page and its worker can load no file and reach no network. */
const POLICY = "default-src 'none'; worker-src blob:";

type Props = Bridge & { dom?: DOMProps };

const open: PdfOpener = (source, signal) =>
  openPdf(source, { startWorker: startWebWorker, signal });

/** Runs one job, in the system WebView and so off the app's thread. */
export default function ExtractorPage(props: Props): null {
  // Every render of the app sends new props, which must not start the job again.
  const extract = useEffectEvent((signal: AbortSignal) => extractOverBridge(props, open, signal));

  useEffect(() => {
    const meta = document.createElement('meta');
    document.head.append(
      Object.assign(meta, { httpEquiv: 'Content-Security-Policy', content: POLICY })
    );
    const run = new AbortController();
    void extract(run.signal);
    return () => run.abort();
  }, []);

  return null;
}
