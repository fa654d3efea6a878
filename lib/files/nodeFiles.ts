import { openAsBlob } from 'node:fs';
import { copyFile, mkdir, readdir, rm, stat, statfs } from 'node:fs/promises';
import { basename, join } from 'node:path';

import type { FileStore, PickedFile } from './types';

export type NodeFiles = {
  store: FileStore;
  blob: (fileName: string) => Promise<Blob>;
  pick: (path: string) => Promise<PickedFile>;
};

/** A folder as the manuals' store, for the command-line scripts and tests. */
export function nodeFiles(folder: string): NodeFiles {
  return {
    store: {
      prepare: async () => void (await mkdir(folder, { recursive: true })),
      freeBytes: () => statfs(folder).then(({ bavail, bsize }) => bavail * bsize),
      list: () => readdir(folder),
      size: (fileName) =>
        stat(join(folder, fileName)).then(
          ({ size }) => size,
          () => null
        ),
      remove: (fileName) => rm(join(folder, fileName), { force: true }),
    },
    blob: (fileName) => openAsBlob(join(folder, fileName)),
    pick: async (path) => ({
      name: basename(path),
      size: (await stat(path)).size,
      saveAs: (fileName) => copyFile(path, join(folder, fileName)),
      release: () => undefined,
    }),
  };
}
