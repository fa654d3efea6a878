import { create } from 'zustand';

import type { Outcome } from '../logic/extraction';

export type Progress = { done: number; total: number };

export type SheetState = {
  id: string;
  name: string;
  /** Cancelling a retry leaves the manual as it was, since the pilot may have been reading it. */
  isRetry: boolean;
  failure: Outcome;
};

type ImportState = {
  /** By manual, from when pdf.js accepts its file until the work ends. */
  progress: Record<string, Progress | undefined>;
  sheet: SheetState | null;
};

export const useImports = create<ImportState>(() => ({ progress: {}, sheet: null }));

export function useImportProgress(id: string | undefined): Progress | undefined {
  return useImports(({ progress }) => progress[id ?? '']);
}

export function setProgress(id: string, value: Progress | undefined): void {
  useImports.setState(({ progress }) => ({ progress: { ...progress, [id]: value } }));
}

export function setSheet(sheet: SheetState | null): void {
  useImports.setState({ sheet });
}
