import type { Database } from '@/lib/db/database';
import type { FileStore } from '@/lib/files/types';

import type { Extractor } from '../logic/extraction';

/** All that importing needs of a platform. */
export type Edges = {
  database: Database;
  files: FileStore;
  extract: Extractor;
  /** False while the app is in the background or the phone is locked, when silence is no stall. */
  isAwake: () => boolean;
};

/** How a running import is stopped and followed. */
export type Watch = {
  signal: AbortSignal;
  /** First called when pdf.js has accepted the file and the manual is listed. */
  onProgress: (done: number, total: number) => void;
};
