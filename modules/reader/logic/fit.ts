export type Size = { width: number; height: number };

export const MAX_ZOOM = 6;

/** Wider than this, a page that fills the width is too large to read. */
const WIDEST_PAGE = 1100;

/** Upright, the whole page shows. On its side, the page fills the width and scrolls. */
export function fillsWidth(frame: Size): boolean {
  return frame.width > frame.height;
}

export function wholePageScale(page: Size, frame: Size): number {
  return Math.min(frame.width / page.width, frame.height / page.height);
}

export function restingScale(page: Size, frame: Size): number {
  const whole = wholePageScale(page, frame);
  return fillsWidth(frame)
    ? Math.max(whole, Math.min(frame.width, WIDEST_PAGE) / page.width)
    : whole;
}
