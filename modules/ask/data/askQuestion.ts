import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { appDatabase } from '@/lib/db/appDatabase';
import type { Sql } from '@/lib/db/database';
import type { Failure } from '@/lib/net/failures';
import { isOffline } from '@/lib/net/post';
import { readPages } from '@/modules/library/data/pages';
import { postPaid } from '@/modules/licence/data/postPaid';
import { openSearch } from '@/modules/search/data/manualSearch';
import { askReplySchema, type SentPage } from '@/schemas/ask.schema';

import { fitPages } from '../logic/fitPages';
import { groundAnswer, NOT_FOUND } from '../logic/grounding';

import { type AskEntry, failAbandoned, listEntries, saveEntry } from './entries';

/** Grows at each write, so that a screen opened later still sees an answer arrive. */
export const useAskRevision = create<number>(() => 0);

const liveIds = new Set<string>();

export async function loadHistory(manualId: string): Promise<AskEntry[]> {
  const database = await appDatabase();
  await failAbandoned(database, [...liveIds]);
  return listEntries(database, manualId);
}

async function pagesFor(sql: Sql, { manualId, question }: AskEntry): Promise<SentPage[]> {
  const ranked = await openSearch(sql, manualId).askPages(question);
  const pages = await readPages(sql, manualId, ranked);
  pages.sort((a, b) => ranked.indexOf(a.pageNo) - ranked.indexOf(b.pageNo));
  return fitPages(question, pages);
}

function unanswered(failure: Failure): Partial<AskEntry> {
  return { status: failure === 'offline' ? 'offline' : 'failed', failure };
}

async function answer(sql: Sql, entry: AskEntry): Promise<Partial<AskEntry>> {
  if (await isOffline()) return unanswered('offline');
  const pages = await pagesFor(sql, entry);
  if (!pages.length) return { status: 'answered', ...NOT_FOUND };

  const sentPages = pages.map(({ pageNo }) => pageNo);
  const outcome = await postPaid('/ask', { question: entry.question, pages }, askReplySchema);
  if (!outcome.ok) return { sentPages, ...unanswered(outcome.failure) };
  return { sentPages, status: 'answered', ...groundAnswer(outcome.value, pages) };
}

/** Asking again under an entry's id replaces it. Rejects only if the entry cannot be saved. */
export async function askQuestion(
  manualId: string,
  question: string,
  id = randomUUID()
): Promise<void> {
  if (liveIds.has(id)) return;
  const entry: AskEntry = {
    id,
    manualId,
    question,
    answer: '',
    citedPages: [],
    sentPages: [],
    status: 'pending',
    failure: null,
    createdAt: new Date().toISOString(),
  };
  liveIds.add(id);
  try {
    const database = await appDatabase();
    await saveEntry(database, entry);
    useAskRevision.setState((revision) => revision + 1);
    const result = await answer(database, entry).catch(() => unanswered('device'));
    await saveEntry(database, { ...entry, ...result });
  } finally {
    liveIds.delete(id);
    useAskRevision.setState((revision) => revision + 1);
  }
}
