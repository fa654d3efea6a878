import { MAX_TRANSLATE_CHARS } from '@/constants/backend';
import type { LanguageCode } from '@/constants/languages';
import { appDatabase } from '@/lib/db/appDatabase';
import { type Failure, FAILURE_MESSAGES } from '@/lib/net/failures';
import { readPages } from '@/modules/library/data/pages';
import { postPaid } from '@/modules/licence/data/postPaid';
import { translateReplySchema } from '@/schemas/translate.schema';

import { isFaithful } from '../logic/faithfulness';

export type Translation = { text: string; isCached: boolean } | { problem: string };

const MESSAGES: Record<Failure, string> = {
  ...FAILURE_MESSAGES,
  offline: 'Translation needs a connection',
  rate_limited: 'Too many translations; try again later',
};

type Key = [manualId: string, pageNo: number, lang: LanguageCode];

/** What can be shown without sending anything: the cached text, or why none can be had. */
export async function lookUpTranslation(...key: Key): Promise<Translation | { source: string }> {
  const [manualId, pageNo] = key;
  const database = await appDatabase();
  const [cached] = await database.all<{ text: string }>(
    'SELECT text FROM translations WHERE manualId = ? AND pageNo = ? AND lang = ?',
    key
  );
  if (cached) return { text: cached.text, isCached: true };

  const [page] = await readPages(database, manualId, [pageNo]);
  if (!page) return { problem: 'This page is still being imported' };
  if (!page.hasText) return { problem: 'No text on this page to translate' };
  if (page.text.length > MAX_TRANSLATE_CHARS)
    return { problem: 'This page is too long to translate' };
  return { source: page.text };
}

export async function translatePage(source: string, ...key: Key): Promise<Translation> {
  const [, , lang] = key;
  const outcome = await postPaid('/translate', { lang, text: source }, translateReplySchema);
  if (!outcome.ok) return { problem: MESSAGES[outcome.failure] };
  const { text } = outcome.value;
  if (!isFaithful(source, text)) return { problem: MESSAGES.unfaithful };

  const database = await appDatabase();
  await database.run(
    'INSERT OR REPLACE INTO translations (manualId, pageNo, lang, text, createdAt) VALUES (?, ?, ?, ?, ?)',
    [...key, text, new Date().toISOString()]
  );
  return { text, isCached: false };
}
