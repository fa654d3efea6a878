import { parseArgs } from 'node:util';

import { issueOrderCode, startServer } from './serve';
import { readSettings } from './settings';

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { demo: { type: 'boolean', default: false }, 'order-code': { type: 'boolean' } },
  });
  const { PORT, HOST, DATA_DIR, MODEL_URL } = readSettings();
  if (values['order-code']) {
    process.stdout.write(`${issueOrderCode(DATA_DIR)}\n`);
    return;
  }

  const { demo } = values;
  const { url, close } = await startServer({ port: PORT, host: HOST, dataDir: DATA_DIR, demo });
  process.stderr.write(`Listening on ${url}${demo ? ' in demo mode' : ''}\n`);
  if (!MODEL_URL) process.stderr.write('No language model is set: see docs/backend.md\n');
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void close());
}

main().catch((error: unknown) => {
  process.stderr.write(`${error instanceof Error ? error.message : String(error)}\n`);
  process.exitCode = 1;
});
