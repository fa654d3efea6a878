/** npm run -s lookup -- MANUAL.pdf QUERIES.json: prints what the Search screen shows for each query. */
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { z } from 'zod';

import { openSearch } from '@/modules/search/data/manualSearch';

import { importUnderNode } from './importManual';

async function lookUp(paths: string[]): Promise<object[]> {
  const [pdf, queryFile] = paths.map((path) => resolve(process.env.INIT_CWD ?? '', path));
  if (!pdf || !queryFile) throw new Error('Usage: npm run -s lookup -- MANUAL.pdf QUERIES.json');
  const queries = z
    .array(z.string(), 'The queries must be a JSON array of strings')
    .parse(JSON.parse(new TextDecoder().decode(await readFile(queryFile))));
  const { database, manual } = await importUnderNode(pdf);
  const manualSearch = openSearch(database, manual.id);
  return Promise.all(
    queries.map(async (q) => ({
      q,
      ...(await manualSearch.search(q)),
      askPages: await manualSearch.askPages(q),
    }))
  );
}

void lookUp(process.argv.slice(2))
  .catch(({ message }: Error) => {
    process.exitCode = 1;
    return { status: 'failed', message };
  })
  .then((report) => process.stdout.write(`${JSON.stringify(report)}\n`));
