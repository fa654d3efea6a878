import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { importManual } from '@/modules/import/data/importManual';
import { readPages } from '@/modules/library/data/pages';
import { listSections } from '@/modules/sections/data/sections';
import { nodeEdges } from '@/scripts/nodeEdges';
import { buildSampleManual } from '@/scripts/sample';

import { encryptedPdf, japanesePdf } from '../factories/pdf';
import { exportExtractorPage, phoneExtractor } from '../utils/phoneExtractor';

import { expect, test } from './fixtures';

test("the phone's bundle extracts from file://, over the bridge alone", async ({
  context,
  scratch,
}) => {
  test.setTimeout(600_000);
  const url = exportExtractorPage();
  const folder = join(scratch, 'manuals');
  const edges = { ...(await nodeEdges(folder)), extract: phoneExtractor({ context, url, folder }) };
  await edges.files.prepare();
  const requests: string[] = [];
  context.on('request', (request) => requests.push(request.url()));
  const importAs = async (id: string, bytes: Uint8Array): Promise<string | null> => {
    writeFileSync(join(scratch, id), bytes);
    const watch = { signal: new AbortController().signal, onProgress: () => undefined };
    return importManual(edges, id, await edges.pick(join(scratch, id)), watch);
  };

  expect(await importAs('sample', await buildSampleManual())).toBeNull();
  const [limits, last] = await readPages(edges.database, 'sample', [8, 120]);
  expect(limits?.text).toContain('Never exceed speed');
  expect(last?.hasText).toBe(true);
  expect(await listSections(edges.database, 'sample')).not.toEqual([]);

  expect(await importAs('japanese', await japanesePdf())).toBeNull();
  expect(await readPages(edges.database, 'japanese', [1])).toMatchObject([{ text: '燃料' }]);
  expect(await importAs('locked', await encryptedPdf())).toBe('password');

  expect(requests.filter((address) => !/^blob:|\/www\.bundle\//.test(address))).toEqual([]);
  // Without the page's policy, this fetch would succeed.
  const fetched = context.pages().at(-1)?.evaluate("fetch('data:,').then(() => true, () => false)");
  expect(await fetched).toBe(false);
});
