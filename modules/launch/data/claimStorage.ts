/** A phone runs one copy of the app, so its storage is always free. */
export function claimStorage(): Promise<boolean> {
  return Promise.resolve(true);
}
