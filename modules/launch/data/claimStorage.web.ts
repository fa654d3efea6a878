/** Long enough for a page that is being reloaded to let go. */
const WAIT_MS = 1500;

let isHeld = false;

/** One tab at a time: a second would find the database locked, and sweep up the first's import. */
export function claimStorage(): Promise<boolean> {
  if (isHeld) return Promise.resolve(true);
  return new Promise((resolve) => {
    navigator.locks
      .request('storage', { signal: AbortSignal.timeout(WAIT_MS) }, () => {
        isHeld = true;
        resolve(true);
        return new Promise<never>(() => undefined);
      })
      .catch(() => resolve(false));
  });
}
