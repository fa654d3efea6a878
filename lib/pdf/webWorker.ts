import type { StartWorker } from './types';

/** From a blob, because a WebView on file:// can start no other kind. */
export const startWebWorker: StartWorker = (script, onDeath) => {
  const url = URL.createObjectURL(new Blob([script], { type: 'text/javascript' }));
  const worker = new Worker(url);
  worker.addEventListener('error', onDeath);
  worker.addEventListener('message', () => URL.revokeObjectURL(url), { once: true });
  return worker;
};
