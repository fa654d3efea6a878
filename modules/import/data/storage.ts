import { listManuals, updateManual } from '@/modules/library/data/manuals';

import type { ImportErrorCode } from '../logic/errors';

import type { Edges } from './edges';

type Stores = Pick<Edges, 'database' | 'files'>;

const DELETING: ImportErrorCode = 'deleting';
const INTERRUPTED: ImportErrorCode = 'interrupted';
const GIVE_SPACE_BACK = 'PRAGMA incremental_vacuum';

/** The picked file's own name never reaches the file system. */
export function fileNameOf(id: string): string {
  return `${id}.pdf`;
}

/**
 * The file goes before the rows, because on a full disk SQLite needs its space for a journal. The
 * mark that comes first lets the next launch finish the job after a kill.
 */
export async function removeManual({ database, files }: Stores, id: string): Promise<void> {
  await updateManual(database, id, { status: 'failed', errorCode: DELETING });
  await files.remove(fileNameOf(id));
  await database.run('DELETE FROM manuals WHERE id = ?', [id]);
  await database.exec(GIVE_SPACE_BACK);
}

/** Tidies what a kill left. A step that fails waits for the next launch, and never blocks this one. */
export async function recoverStorage(stores: Stores): Promise<void> {
  const { database, files } = stores;
  const manuals = await listManuals(database);
  const sweepOrphans = async (): Promise<void> => {
    const listed = new Set(manuals.map(({ fileName }) => fileName));
    for (const name of await files.list()) if (!listed.has(name)) await files.remove(name);
  };
  const steps = [
    () => files.prepare(),
    sweepOrphans,
    ...manuals
      .filter(({ errorCode }) => errorCode === DELETING)
      .map(
        ({ id }) =>
          () =>
            removeManual(stores, id)
      ),
    ...manuals
      .filter(({ status }) => status === 'importing')
      .map(
        ({ id }) =>
          () =>
            updateManual(database, id, { status: 'failed', errorCode: INTERRUPTED })
      ),
    () => database.exec(GIVE_SPACE_BACK),
  ];
  for (const step of steps) await step().catch((error: unknown) => console.error(error));
}

/** The manuals' files and the database. */
export async function measureStorage({ database }: Stores): Promise<number> {
  const [used] = await database.all<{ bytes: number }>(
    `SELECT page_count * page_size + (SELECT total(fileBytes) FROM manuals) AS bytes
     FROM pragma_page_count, pragma_page_size`
  );
  return used?.bytes ?? 0;
}
