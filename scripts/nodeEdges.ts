import { openNodeDatabase } from '@/lib/db/nodeDatabase';
import { type NodeFiles, nodeFiles } from '@/lib/files/nodeFiles';
import { startNodeWorker } from '@/lib/pdf/nodeWorker';
import { openPdf } from '@/lib/pdf/openPdf';
import type { PdfOpener } from '@/lib/pdf/types';
import type { Edges } from '@/modules/import/data/edges';
import { blobExtractor } from '@/modules/import/extractor/blobExtractor';

export type NodeEdges = Edges & Pick<NodeFiles, 'pick'>;

export const openUnderNode: PdfOpener = (source, signal) =>
  openPdf(source, { startWorker: startNodeWorker, signal });

/** Import's edges under Node: files in `folder`, and the database in memory unless given a path. */
export async function nodeEdges(folder: string, databasePath?: string): Promise<NodeEdges> {
  const { store, blob, pick } = nodeFiles(folder);
  return {
    database: await openNodeDatabase(databasePath),
    files: store,
    extract: blobExtractor(blob, openUnderNode),
    isAwake: () => true,
    pick,
  };
}
