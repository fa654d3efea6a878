import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { router } from 'expo-router';

import { pickedFile } from '@/lib/files/manualFiles';
import { changeManual, refreshLibrary } from '@/modules/library/data/libraryStore';
import { showToast } from '@/state/toastStore';

import { errorCodeOf, importMessage } from '../logic/errors';

import { completeManual, importManual } from './importManual';
import { setSheet, type SheetState, useImports } from './importStore';
import { isRunning, runJob, stopJob, type Work } from './jobs';
import { deleteManual, findManual } from './upkeep';

export function openManual(id: string): void {
  setSheet(null);
  router.navigate(`/manual/${id}`);
}

/** A pilot who has left the sheet is told the outcome, and stays where they are. */
async function runWithSheet(sheet: Omit<SheetState, 'failure'>, work: Work): Promise<void> {
  setSheet({ ...sheet, failure: null });
  const outcome = await runJob(sheet.id, work);
  const isWatched = useImports.getState().sheet?.id === sheet.id;
  if (outcome === 'stopped') return;
  if (outcome && isWatched) return setSheet({ ...sheet, failure: outcome });
  showToast(outcome ? importMessage(outcome) : 'Manual imported');
  if (isWatched) openManual(sheet.id);
}

export async function pickAndImport(): Promise<void> {
  const picked = await getDocumentAsync({
    type: 'application/pdf',
    copyToCacheDirectory: false,
    base64: false,
  }).catch(() => showToast(importMessage('unreadable')));
  const asset = picked?.assets?.[0];
  if (!asset) return;
  const id = randomUUID();
  await runWithSheet({ id, name: asset.name, isRetry: false }, (edges, watch) =>
    importManual(edges, id, pickedFile(asset), watch)
  );
}

export async function retryImport(id: string): Promise<void> {
  const manual = findManual(id);
  if (!manual || isRunning(id)) return;
  await runWithSheet({ id, name: manual.title, isRetry: true }, (edges, watch) =>
    changeManual(id, { status: 'importing', errorCode: null }).then(
      () => completeManual(edges, manual, watch),
      (error) => errorCodeOf(error, 'notSaved')
    )
  );
}

export async function cancelImport({ id, isRetry }: SheetState): Promise<void> {
  setSheet(null);
  await (isRetry ? stopJob(id).then(refreshLibrary) : deleteManual(id)).catch(() =>
    showToast(importMessage('deleting'))
  );
}
