import { mkdtempSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { getDocumentAsync } from 'expo-document-picker';

import { SANDBOX } from './fileSystemStandIn';

/** Sets what the system picker returns next, and gives the path of that file. */
export function chooseFile(name: string, bytes: Uint8Array): string {
  const path = join(mkdtempSync(join(SANDBOX, 'picked-')), name);
  writeFileSync(path, bytes);
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({
    canceled: false,
    assets: [{ name, uri: pathToFileURL(path).href, size: bytes.length, lastModified: 0 }],
  });
  return path;
}
