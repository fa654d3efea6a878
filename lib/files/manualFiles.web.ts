import type { DocumentPickerAsset } from 'expo-document-picker';

import type { FileStore, PickedFile } from './types';

async function folder(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('manuals', { create: true });
}

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

export async function manualBlob(fileName: string): Promise<Blob> {
  return (await (await folder()).getFileHandle(fileName)).getFile();
}

export async function hasManualFile(fileName: string): Promise<boolean> {
  return (await manualStore.size(fileName)) !== null;
}

export const manualStore: FileStore = {
  prepare: async () => void (await folder()),
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  async list() {
    const names: string[] = [];
    for await (const name of (await folder()).keys()) names.push(name);
    return names;
  },
  size: (fileName) => manualBlob(fileName).then(({ size }) => size, nullIfMissing),
  remove: async (fileName) =>
    void (await (await folder()).removeEntry(fileName).catch(nullIfMissing)),
};

export function pickedFile({ name, size, uri, file }: DocumentPickerAsset): PickedFile {
  return {
    name,
    size,
    async saveAs(fileName, signal) {
      // Otherwise the browser may evict the manuals when the disk runs low.
      void navigator.storage.persist();
      const handle = await (await folder()).getFileHandle(fileName, { create: true });
      await file?.stream().pipeTo(await handle.createWritable(), { signal });
    },
    release: () => URL.revokeObjectURL(uri),
  };
}
