import { NewerDatabaseError } from '@/lib/db/migrate';
import { recoverAtLaunch } from '@/modules/import';
import { loadLicence } from '@/modules/licence';
import { loadSettings, useSettings } from '@/state/settingsStore';
import { showToast } from '@/state/toastStore';

import { claimStorage } from './claimStorage';

export type LaunchFault = 'otherTab' | 'settings' | 'newerData' | 'storage';

export type Launch = { fault: LaunchFault } | { fault?: undefined; reopenId: string | null };

/** Loads all that the first screen needs. No fault changes anything that is stored. */
export async function launch(): Promise<Launch> {
  if (!(await claimStorage())) return { fault: 'otherTab' };
  try {
    await loadSettings();
  } catch {
    return { fault: 'settings' };
  }
  try {
    await recoverAtLaunch();
  } catch (error) {
    return { fault: error instanceof NewerDatabaseError ? 'newerData' : 'storage' };
  }
  // The manuals matter more than the paid features, so this does not hold the app shut.
  await loadLicence().catch(() =>
    showToast('Your purchase could not be read. Restore it with your order code.')
  );
  // Forgotten until the page has drawn again, so that a file that crashes the viewer cannot loop.
  const reopenId = useSettings.getState().openManualId;
  useSettings.setState({ openManualId: null });
  return { reopenId };
}

/** Overwrites unreadable settings with those of a first launch. */
export function resetSettings(): void {
  useSettings.setState(useSettings.getInitialState());
}
