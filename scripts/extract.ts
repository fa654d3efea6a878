/** npm run -s extract -- MANUAL.pdf: imports a manual as the app does, and prints it as JSON. */
import { resolve } from 'node:path';

import { readPages } from '@/modules/library/data/pages';
import { listSections } from '@/modules/sections/data/sections';

import { importUnderNode } from './importManual';

async function extract(path: string | undefined): Promise<object> {
  if (!path) throw new Error('Usage: npm run -s extract -- MANUAL.pdf');
  const { database, manual } = await importUnderNode(resolve(process.env.INIT_CWD ?? '', path));
  const { id, status, pageCount } = manual;
  const pageNos = Array.from({ length: pageCount }, (_, index) => index + 1);
  const pages = await readPages(database, id, pageNos);
  const sections = await listSections(database, id);
  return {
    status,
    pageCount,
    pages: pages.map(({ pageNo, printed, hasText, text }) => ({ pageNo, printed, hasText, text })),
    sections: sections.map(({ title, pageNo, level }) => ({ title, pageNo, level })),
  };
}

void extract(process.argv[2])
  .catch(({ message }: Error) => {
    process.exitCode = 1;
    return { status: 'failed', message };
  })
  .then((report) => process.stdout.write(`${JSON.stringify(report)}\n`));
