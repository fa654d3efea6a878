import type { Quote } from '../logic/types';

export function pageName({ page, printed }: Quote): string {
  return printed && printed !== String(page) ? `p. ${page} (${printed})` : `p. ${page}`;
}
