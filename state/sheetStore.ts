import { create } from 'zustand';

/** How many sheets are open. While any is, the screens beneath are out of reach. */
export const useOpenSheets = create<{ count: number }>(() => ({ count: 0 }));

/** Counts a sheet as open until the returned function is called. */
export function holdSheetOpen(): () => void {
  useOpenSheets.setState(({ count }) => ({ count: count + 1 }));
  return () => useOpenSheets.setState(({ count }) => ({ count: count - 1 }));
}
