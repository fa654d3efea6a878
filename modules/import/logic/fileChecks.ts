import { KILOBYTE, MAX_FILE_BYTES } from '@/constants/import';

import { ImportError } from './errors';

export const HEAD_BYTES = KILOBYTE;
export const TAIL_BYTES = 64 * KILOBYTE;

export function checkSize(bytes: number): void {
  if (bytes === 0) throw new ImportError('empty');
  if (bytes > MAX_FILE_BYTES) throw new ImportError('tooLarge');
}

export function checkHead(head: string): void {
  if (!head.includes('%PDF-')) throw new ImportError('notPdf');
}

/**
 * A whole PDF has an end marker after its last object. pdf.js would open many a cut-off file with pages
 * missing, or at the revision before the cut, and so with numbers that no longer hold.
 */
export function checkTail(tail: string): void {
  const end = Math.max(tail.lastIndexOf('startxref'), tail.lastIndexOf('%%EOF'));
  if (end < 0 || /\d\s+\d+\s+obj\b/.test(tail.slice(end))) {
    throw new ImportError('incomplete');
  }
}
