import { type Transferable, Worker } from 'node:worker_threads';

import type { PdfWorker, StartWorker } from './types';

/** What pdf.js expects of a web worker's scope, where a stray rejection is not fatal. */
const WEB_SCOPE = `{
  const { parentPort } = require('node:worker_threads');
  Object.assign(globalThis, {
    self: globalThis,
    onmessage: null,
    postMessage: (message, transfer) => parentPort.postMessage(message, transfer ?? []),
    addEventListener: (type, listener) => parentPort.on(type, (data) => listener({ data })),
  });
  process.on('unhandledRejection', () => {});
}`;

export const startNodeWorker: StartWorker = (script, onDeath) => {
  const worker = new Worker(WEB_SCOPE + script, { eval: true, execArgv: [] });
  worker.on('error', onDeath);
  return {
    postMessage: (message: unknown, transfer?: Transferable[]) =>
      worker.postMessage(message, transfer ?? []),
    addEventListener: (_type: 'message', listener: (event: { data: unknown }) => void) =>
      void worker.on('message', (data: unknown) => listener({ data })),
    terminate: () => void worker.terminate(),
  } as PdfWorker;
};
