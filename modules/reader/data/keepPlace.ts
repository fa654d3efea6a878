import { AppState } from 'react-native';

import { RESUME_DELAY_MS } from '@/constants/limits';
import { changeManual } from '@/modules/library/data/libraryStore';
import type { Manual } from '@/schemas/manual.schema';
import { useReader } from '@/state/readerStore';
import { showToast } from '@/state/toastStore';

/**
 * Saves the Reader's page shortly after it changes, and at once when the app leaves the foreground
 * or the returned function is called.
 */
export function keepPlace(manualId: string): () => void {
  let unsaved: { lastPage: number; timer: ReturnType<typeof setTimeout> } | null = null;

  const save = (changes: Partial<Manual>): void => {
    changeManual(manualId, changes).catch(() =>
      showToast('Your place could not be saved. Free some space on this device.')
    );
  };
  const flush = (): void => {
    if (!unsaved) return;
    clearTimeout(unsaved.timer);
    save({ lastPage: unsaved.lastPage });
    unsaved = null;
  };

  save({ lastOpenedAt: new Date().toISOString() });
  const stopWatching = useReader.subscribe(({ manualId: openId, page }, before) => {
    if (openId !== manualId || page === before.page) return;
    clearTimeout(unsaved?.timer);
    unsaved = { lastPage: page, timer: setTimeout(flush, RESUME_DELAY_MS) };
  });
  const appState = AppState.addEventListener('change', flush);

  return () => {
    stopWatching();
    appState.remove();
    flush();
  };
}
