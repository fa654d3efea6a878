import { useCallback } from 'react';

import { type Loaded, useLoaded } from '@/hooks/useLoaded';
import { appDatabase } from '@/lib/db/appDatabase';
import type { Section } from '@/schemas/section.schema';

import { listSections } from './sections';

export function useSections(manualId: string): Loaded<Section[]> {
  return useLoaded(
    useCallback(async () => listSections(await appDatabase(), manualId), [manualId])
  );
}
