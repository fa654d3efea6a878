import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Sql } from '@/lib/db/database';
import { listManuals } from '@/modules/library/data/manuals';
import type { Manual } from '@/schemas/manual.schema';
import { type NodeEdges, nodeEdges } from '@/scripts/nodeEdges';

import type { Watch } from '../data/edges';
import { importManual } from '../data/importManual';
import type { Outcome } from '../logic/extraction';

export const ID = 'manual';
export const UNWATCHED: Watch = {
  signal: new AbortController().signal,
  onProgress: () => undefined,
};

const root = mkdtempSync(join(tmpdir(), 'import-test-'));
afterAll(() => rmSync(root, { recursive: true }));

export function freshEdges(): Promise<NodeEdges> {
  return nodeEdges(mkdtempSync(join(root, 'store-')));
}

function download(bytes: Uint8Array): string {
  const path = join(mkdtempSync(join(root, 'download-')), 'Trainer POH.pdf');
  writeFileSync(path, bytes);
  return path;
}

export async function importBytes(
  edges: NodeEdges,
  bytes: Uint8Array,
  watch = UNWATCHED
): Promise<Outcome> {
  return importManual(edges, ID, await edges.pick(download(bytes)), watch);
}

export async function onlyManual(sql: Sql): Promise<Manual> {
  const [manual] = await listManuals(sql);
  if (!manual) throw new Error('No manual is listed');
  return manual;
}

export async function pageTexts(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ text: string }>('SELECT text FROM pages ORDER BY pageNo');
  return rows.map(({ text }) => text);
}

/** Every table that holds rows, with those rows. */
export async function dump(sql: Sql): Promise<Record<string, object[]>> {
  const tables = await sql.all<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'"
  );
  const contents: Record<string, object[]> = {};
  for (const { name } of tables) {
    const rows = await sql.all<object>(`SELECT * FROM ${name}`);
    if (rows.length) contents[name] = rows.map((row) => ({ ...row, createdAt: undefined }));
  }
  return contents;
}

export async function expectNothingLeft({ database, files }: NodeEdges): Promise<void> {
  expect(await dump(database)).toEqual({});
  expect(await files.list()).toEqual([]);
}
