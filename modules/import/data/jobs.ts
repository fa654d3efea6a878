import { AppState } from 'react-native';

import { appDatabase } from '@/lib/db/appDatabase';
import { manualStore } from '@/lib/files/manualFiles';
import { refreshLibrary } from '@/modules/library/data/libraryStore';

import type { Outcome } from '../logic/extraction';

import { appExtractor } from './appExtractor';
import type { Edges, Watch } from './edges';
import { setProgress } from './importStore';

export type Work = (edges: Edges, watch: Watch) => Promise<Outcome>;

const running = new Map<string, { stop: AbortController; ended: Promise<unknown> }>();

export async function appEdges(): Promise<Edges> {
  return {
    database: await appDatabase(),
    files: manualStore,
    extract: appExtractor,
    isAwake: () => AppState.currentState === 'active',
  };
}

export function isRunning(id: string): boolean {
  return running.has(id);
}

/** Runs the one job that a manual may have, and keeps the Library in step. */
export async function runJob(id: string, work: Work): Promise<Outcome | 'stopped'> {
  const stop = new AbortController();
  let listing: Promise<void> | undefined;
  const onProgress: Watch['onProgress'] = (done, total) => {
    listing ??= refreshLibrary().catch(console.error);
    setProgress(id, { done, total });
  };
  const ended = appEdges().then((edges) => work(edges, { signal: stop.signal, onProgress }));
  running.set(id, { stop, ended });
  try {
    const outcome = await ended;
    // Whoever stopped the job refreshes the Library, once the manual is as they want it.
    if (!stop.signal.aborted) await refreshLibrary().catch(console.error);
    return stop.signal.aborted ? 'stopped' : outcome;
  } finally {
    running.delete(id);
    setProgress(id, undefined);
  }
}

/** Returns when the manual's job, if it has one, can write no more. */
export async function stopJob(id: string): Promise<void> {
  const job = running.get(id);
  job?.stop.abort();
  await job?.ended;
}
