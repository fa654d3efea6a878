import { create } from 'zustand';

import { appDatabase } from '@/lib/db/appDatabase';
import type { Manual } from '@/schemas/manual.schema';

import { listManuals, updateManual } from './manuals';

/** The `manuals` table as screens see it. Whatever writes that table calls `refreshLibrary`. */
export const useLibrary = create<{ manuals: Manual[] }>(() => ({ manuals: [] }));

export function useManual(id: string | undefined): Manual | undefined {
  return useLibrary(({ manuals }) => manuals.find((manual) => manual.id === id));
}

export async function refreshLibrary(): Promise<void> {
  useLibrary.setState({ manuals: await listManuals(await appDatabase()) });
}

export async function changeManual(id: string, changes: Partial<Manual>): Promise<void> {
  await updateManual(await appDatabase(), id, changes);
  await refreshLibrary();
}
