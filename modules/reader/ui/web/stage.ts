import { MAX_ZOOM } from '../../logic/fit';

import type { Picture } from './painter';

export type Stage = {
  zoom: () => number;
  /** Keeps the point of the page that is under `origin` where it is. */
  zoomTo: (zoom: number, origin: [x: number, y: number]) => void;
  clear: () => void;
};

/** How long the view must rest before its visible part is drawn again at the new zoom. */
const SETTLE_MS = 80;

const percent = (part: number, whole: number): string => `${(100 * part) / whole}%`;

/** Puts a page into a scrolling element, and keeps what is visible of it sharp. */
export function stagePicture(scroller: HTMLElement, picture: Picture, label: string): Stage {
  const sheet = document.createElement('div');
  sheet.role = 'img';
  sheet.ariaLabel = label;
  sheet.style.cssText = 'position:relative;flex:none;margin:auto;overflow:hidden';
  picture.canvas.style.cssText = 'display:block;width:100%;height:100%';
  sheet.append(picture.canvas);
  let zoom = 1;
  let timer: number | undefined;

  const sharpen = async (startedAt: number | undefined): Promise<void> => {
    const page = sheet.getBoundingClientRect();
    const view = scroller.getBoundingClientRect();
    const region = {
      left: Math.max(0, view.left - page.left),
      top: Math.max(0, view.top - page.top),
      width: Math.min(view.width, page.width),
      height: Math.min(view.height, page.height),
    };
    const detail = await picture.detail(zoom, region);
    if (startedAt !== timer) return;
    // In shares of the page, so that it stays in place through the next pinch.
    Object.assign(detail.style, {
      position: 'absolute',
      left: percent(region.left, page.width),
      top: percent(region.top, page.height),
      width: percent(region.width, page.width),
      height: percent(region.height, page.height),
    });
    sheet.replaceChildren(picture.canvas, detail);
  };
  const settle = (): void => {
    clearTimeout(timer);
    timer = undefined;
    if (zoom <= 1) return sheet.replaceChildren(picture.canvas);
    // If the sharper drawing fails, the enlarged one stays.
    timer = window.setTimeout(() => void sharpen(timer).catch(() => undefined), SETTLE_MS);
  };
  const resize = (): void => {
    // At rest a sideways drag turns the page, so the browser must not take it as Back.
    scroller.style.touchAction = zoom > 1 ? 'pan-x pan-y' : 'pan-y';
    sheet.style.width = `${picture.width * zoom}px`;
    sheet.style.height = `${picture.height * zoom}px`;
  };

  resize();
  scroller.replaceChildren(sheet);
  scroller.scrollTo(0, 0);
  scroller.addEventListener('scroll', settle);

  return {
    zoom: () => zoom,
    zoomTo(next, [x, y]) {
      const before = sheet.getBoundingClientRect();
      zoom = Math.min(MAX_ZOOM, Math.max(picture.minZoom, next));
      resize();
      const after = sheet.getBoundingClientRect();
      const growth = after.width / before.width;
      scroller.scrollBy(
        after.left + (x - before.left) * growth - x,
        after.top + (y - before.top) * growth - y
      );
      settle();
    },
    clear() {
      clearTimeout(timer);
      scroller.removeEventListener('scroll', settle);
      sheet.remove();
    },
  };
}
