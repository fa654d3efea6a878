import { SCANNED_SHARE } from '@/constants/limits';
import type { Manual } from '@/schemas/manual.schema';

export function resumePage({
  lastPage,
  pageCount,
}: Pick<Manual, 'lastPage' | 'pageCount'>): number {
  return Math.max(1, Math.min(lastPage, pageCount));
}

export function looksScanned({
  blankPages,
  pageCount,
}: Pick<Manual, 'blankPages' | 'pageCount'>): boolean {
  return blankPages / pageCount > SCANNED_SHARE;
}
