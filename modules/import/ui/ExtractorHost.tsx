import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { readManualBase64 } from '@/lib/files/manualFiles';

import { useWebViewRuns } from '../data/appExtractor';

import ExtractorPage from './ExtractorPage';

/** Holds the hidden WebViews. It is mounted at the root, so that navigation cannot end an import. */
export default function ExtractorHost(): ReactElement {
  const runs = useWebViewRuns((state) => state.runs);
  return (
    <View style={styles.hidden} aria-hidden>
      {runs.map(({ key, job, listener, end }) => (
        <ExtractorPage
          key={key}
          job={job}
          readBase64={(from, to) =>
            readManualBase64(job.fileName, from, to).finally(listener.onRead)
          }
          onOpen={listener.onOpen}
          onPages={listener.onPages}
          onEnd={(outcome) => Promise.resolve(end(outcome))}
          dom={{
            onContentProcessDidTerminate: () => end('crashed'),
            onRenderProcessGone: () => end('crashed'),
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Transparent and not `display: none`: the system throttles a WebView that is out of the window.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
