import { join } from 'node:path';

import { startServer } from '@/backend/serve';
import { readSettings } from '@/backend/settings';

const { PORT, HOST, DATA_DIR } = readSettings();
void startServer({
  port: PORT,
  host: HOST,
  dataDir: DATA_DIR,
  demo: process.argv.includes('--demo'),
  webRoot: join(__dirname, 'web'),
}).then(({ url }) => console.log(url));
