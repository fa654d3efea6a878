import { writeFile } from 'node:fs/promises';

import { buildSampleManual } from './sample';

const path = process.argv[2] ?? 'Tern T2 Flight Manual.pdf';

void buildSampleManual()
  .then((bytes) => writeFile(path, bytes))
  .then(() => console.log(`Wrote ${path}`));
