import { parseArgs } from 'node:util';

import { issueOrderCode, startServer } from './serve';
import { readSettings } from './settings';

const USAGE = `Usage: aircraft-manual-reader [--demo | --order-code]

  --demo        Accept the fixed order code, which unlocks the paid features for anyone
  --order-code  Issue an order code, print it and exit

PORT, HOST and DATA_DIR say where to listen and keep orders. MODEL_URL names the language model.
`;

async function run(webRoot?: string): Promise<void> {
  const { values } = parseArgs({
    options: {
      demo: { type: 'boolean', default: false },
      'order-code': { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return void process.stdout.write(USAGE);
  const { PORT: port, HOST: host, DATA_DIR: dataDir, MODEL_URL } = readSettings();
  if (values['order-code']) return void process.stdout.write(`${issueOrderCode(dataDir)}\n`);

  const { demo } = values;
  const { url, close } = await startServer({ port, host, dataDir, demo, webRoot });
  process.stdout.write(`Listening on ${url}${demo ? ' in demo mode' : ''}\n`);
  if (!MODEL_URL) process.stderr.write('No language model is set: name one in MODEL_URL.\n');
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void close());
}

/** Runs the command line. With `webRoot` it serves the browser app too. */
export function runCommand(webRoot?: string): void {
  run(webRoot).catch((error: unknown) => {
    process.stderr.write(`${error instanceof Error ? error.message : String(error)}\n`);
    process.exitCode = 1;
  });
}
