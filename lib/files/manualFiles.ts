import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { FileStore, PickedFile } from './types';

const MANUALS = 'manuals';
/** Where expo-sqlite keeps its databases on iOS. */
const DATABASES = 'SQLite';

function manualFile(fileName: string): File {
  return new File(Paths.document, MANUALS, fileName);
}

function removeIfThere(file: File): void {
  if (file.exists) file.delete();
}

export function manualUri(fileName: string): string {
  return manualFile(fileName).uri;
}

export function hasManualFile(fileName: string): Promise<boolean> {
  return Promise.resolve(manualFile(fileName).exists);
}

/** The legacy call is the one that reads a range and encodes it natively, off the JavaScript thread. */
export function readManualBase64(fileName: string, begin: number, end: number): Promise<string> {
  return readAsStringAsync(manualUri(fileName), {
    encoding: 'base64',
    position: begin,
    length: end - begin,
  });
}

/* eslint-disable @typescript-eslint/require-await -- `async` turns native throws into rejections. */
export const manualStore: FileStore = {
  async prepare() {
    new Directory(Paths.document, MANUALS).create({ idempotent: true });
    // Android's backup is turned off in its manifest.
    if (Platform.OS !== 'ios') return;
    for (const folder of [MANUALS, DATABASES]) {
      // blob-util puts the scheme back and parses a URL, so the path stays percent-encoded.
      const path = new Directory(Paths.document, folder).uri.replace('file://', '');
      await BlobUtil.ios.excludeFromBackupKey(path);
    }
  },
  freeBytes: async () => Paths.availableDiskSpace,
  list: async () => new Directory(Paths.document, MANUALS).list().map(({ name }) => name),
  size: async (fileName) => {
    const file = manualFile(fileName);
    return file.exists ? file.size : null;
  },
  remove: async (fileName) => removeIfThere(manualFile(fileName)),
};
/* eslint-enable @typescript-eslint/require-await */

export function pickedFile({ name, size, uri }: DocumentPickerAsset): PickedFile {
  // iOS hands over a temporary copy, which is ours to move or delete. Android lends the original.
  const isOurs = Platform.OS === 'ios';
  return {
    name,
    size,
    saveAs: (fileName) => new File(uri)[isOurs ? 'move' : 'copy'](manualFile(fileName)),
    release: () => {
      if (isOurs) removeIfThere(new File(uri));
    },
  };
}
