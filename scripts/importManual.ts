import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Database } from '@/lib/db/database';
import { importManual } from '@/modules/import/data/importManual';
import { ImportError } from '@/modules/import/logic/errors';
import { listManuals } from '@/modules/library/data/manuals';
import type { Manual } from '@/schemas/manual.schema';

import { nodeEdges } from './nodeEdges';

export type Imported = { database: Database; manual: Manual };

/** The app's own import, into a database in memory. A failure's message is what the pilot would see. */
export async function importUnderNode(pdfPath: string): Promise<Imported> {
  const folder = await mkdtemp(join(tmpdir(), 'manual-'));
  try {
    const edges = await nodeEdges(folder);
    const watch = { signal: new AbortController().signal, onProgress: () => undefined };
    const failure = await importManual(edges, 'manual', await edges.pick(pdfPath), watch);
    const [manual] = await listManuals(edges.database);
    if (failure !== null || !manual) throw new ImportError(failure ?? 'notSaved');
    return { database: edges.database, manual };
  } finally {
    await rm(folder, { recursive: true });
  }
}
