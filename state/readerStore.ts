import { create } from 'zustand';

type ReaderState = {
  manualId: string | null;
  /** The page on screen. */
  page: number;
  /** Grows whenever the app, and not a swipe, chooses the page, so that the page view follows. */
  moves: number;
  /** Where the last jump started, for the one tap that returns from it. */
  jumpedFrom: number | null;
};

type ReaderActions = {
  open: (manualId: string, page: number) => void;
  close: () => void;
  /** The page view reports a swipe or, where it is more than a page away, a link in the PDF. */
  arriveAt: (page: number) => void;
  /** Turns the page as reading on does: the page buttons and Read Aloud. */
  turnTo: (page: number) => void;
  /** Leaves the pilot's place for a result, section or citation. */
  jumpTo: (page: number) => void;
  returnFromJump: () => void;
};

const initial: ReaderState = { manualId: null, page: 1, moves: 0, jumpedFrom: null };

/** The place in the open manual. */
export const useReader = create<ReaderState & ReaderActions>((set, get) => ({
  ...initial,
  open: (manualId, page) => set({ ...initial, manualId, page }),
  close: () => set({ manualId: null }),
  arriveAt: (page) =>
    set(Math.abs(page - get().page) > 1 ? { page, jumpedFrom: get().page } : { page }),
  turnTo: (page) => {
    if (page !== get().page) set({ page, moves: get().moves + 1 });
  },
  jumpTo: (page) => {
    if (page !== get().page) set({ page, moves: get().moves + 1, jumpedFrom: get().page });
  },
  returnFromJump: () => {
    const { jumpedFrom, page, turnTo } = get();
    turnTo(jumpedFrom ?? page);
    set({ jumpedFrom: null });
  },
}));
