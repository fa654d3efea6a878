import { useCallback } from 'react';

import { useLoaded } from '@/hooks/useLoaded';
import { appDatabase } from '@/lib/db/appDatabase';
import { isIndexWhole } from '@/modules/import/data/importManual';
import type { Manual } from '@/schemas/manual.schema';

import { readPrintedNumbers } from './pages';

const NONE = new Map<number, string>();

/** By PDF page. They are worked out when the import ends, so until then there are none. */
export function usePrintedNumbers(manual: Manual): Map<number, string> {
  const { id } = manual;
  const isWhole = isIndexWhole(manual);
  const read = useCallback(
    async () => (isWhole ? readPrintedNumbers(await appDatabase(), id) : NONE),
    [id, isWhole]
  );
  return useLoaded(read).value ?? NONE;
}
