/** The DOM component, which Jest cannot render, as the same extraction under Node. */
import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';

import { type Bridge, extractOverBridge } from '@/modules/import/extractor/bridge';
import { openUnderNode } from '@/scripts/nodeEdges';

type Props = Bridge & { dom?: DOMProps };

/** `beforePages` holds a run between accepting the file and saving its pages, or kills its WebView. */
export const webView = { beforePages: jest.fn((_dom?: DOMProps): unknown => undefined) };

export default function ExtractorPageStandIn(props: Props): null {
  const extract = useEffectEvent((signal: AbortSignal) => {
    const onPages: Bridge['onPages'] = async (pages) => {
      await webView.beforePages(props.dom);
      return props.onPages(pages);
    };
    return extractOverBridge({ ...props, onPages }, openUnderNode, signal);
  });
  useEffect(() => {
    const run = new AbortController();
    void extract(run.signal);
    return () => run.abort();
  }, []);
  return null;
}
