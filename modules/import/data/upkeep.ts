import { refreshLibrary, useLibrary } from '@/modules/library/data/libraryStore';
import type { Manual } from '@/schemas/manual.schema';

import { completeManual, isIndexWhole } from './importManual';
import { appEdges, runJob, stopJob } from './jobs';
import { measureStorage, recoverStorage, removeManual } from './storage';

export function findManual(id: string): Manual | undefined {
  return useLibrary.getState().manuals.find((manual) => manual.id === id);
}

/** One manual at a time, the last opened first. */
async function redoOutdated(): Promise<void> {
  for (const { id } of useLibrary.getState().manuals) {
    const manual = findManual(id);
    if (manual?.status !== 'ready' || isIndexWhole(manual)) continue;
    await runJob(id, (edges, watch) => completeManual(edges, manual, watch));
  }
}

export async function recoverAtLaunch(): Promise<void> {
  await recoverStorage(await appEdges());
  await refreshLibrary();
  void redoOutdated();
}

export async function deleteManual(id: string): Promise<void> {
  await stopJob(id);
  try {
    await removeManual(await appEdges(), id);
  } finally {
    await refreshLibrary();
  }
}

export async function deleteAllManuals(): Promise<void> {
  for (const { id } of useLibrary.getState().manuals) await deleteManual(id);
}

export async function storageUsed(): Promise<number> {
  return measureStorage(await appEdges());
}
