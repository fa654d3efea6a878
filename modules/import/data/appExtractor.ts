import { create } from 'zustand';

import type { ExtractionJob, Extractor, Outcome } from '../logic/extraction';

export type WebViewRun = {
  /** Each run has a WebView of its own: Android forbids reusing one whose process has died. */
  key: number;
  job: ExtractionJob;
  listener: Parameters<Extractor>[1];
  end: (outcome: Outcome) => void;
};

/** The runs that `ExtractorHost` keeps a WebView for. An idle app has none. */
export const useWebViewRuns = create<{ runs: WebViewRun[] }>(() => ({ runs: [] }));

let lastKey = 0;

export const appExtractor: Extractor = (job, listener, signal) =>
  new Promise((end) => {
    const run = { key: (lastKey += 1), job, listener, end };
    useWebViewRuns.setState(({ runs }) => ({ runs: [...runs, run] }));
    signal.addEventListener('abort', () =>
      useWebViewRuns.setState(({ runs }) => ({ runs: runs.filter((other) => other !== run) }))
    );
  });
