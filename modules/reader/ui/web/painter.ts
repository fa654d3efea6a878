import type { PDFPageProxy } from 'pdfjs-dist';

import type { OpenPdf } from '@/lib/pdf/types';

import { restingScale, type Size, wholePageScale } from '../../logic/fit';

/** A rectangle on a page, in CSS pixels. */
type Region = Size & { left: number; top: number };

/** A page at rest in its frame. */
export type Picture = Size & {
  canvas: HTMLCanvasElement;
  /** The zoom at which the whole page shows. */
  minZoom: number;
  /** Draws one region of the zoomed page, so that memory does not grow with the zoom. */
  detail: (zoom: number, region: Region) => Promise<HTMLCanvasElement>;
};

async function draw(page: PDFPageProxy, scale: number, region: Region): Promise<HTMLCanvasElement> {
  const density = window.devicePixelRatio;
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(region.width * density);
  canvas.height = Math.ceil(region.height * density);
  const viewport = page.getViewport({
    scale: scale * density,
    offsetX: -region.left * density,
    offsetY: -region.top * density,
  });
  await page.render({ canvas, viewport }).promise;
  return canvas;
}

async function paint(page: PDFPageProxy, frame: Size): Promise<Picture> {
  const natural = page.getViewport({ scale: 1 });
  const scale = restingScale(natural, frame);
  const size = {
    width: Math.floor(natural.width * scale),
    height: Math.floor(natural.height * scale),
  };
  return {
    ...size,
    canvas: await draw(page, scale, { ...size, left: 0, top: 0 }),
    minZoom: wholePageScale(natural, frame) / scale,
    detail: (zoom, region) => draw(page, scale * zoom, region),
  };
}

/** Gives a page's picture, and keeps its neighbours drawn so that a turn has nothing to wait for. */
export function createPainter(pdf: OpenPdf, frame: Size): (pageNo: number) => Promise<Picture> {
  const kept = new Map<number, { page: Promise<PDFPageProxy>; picture: Promise<Picture> }>();
  let wanted = 0;

  const pictureOf = (pageNo: number): Promise<Picture> => {
    const known = kept.get(pageNo);
    if (known) return known.picture;
    const page = pdf.document.getPage(pageNo);
    const picture = Promise.race([page.then((proxy) => paint(proxy, frame)), pdf.broken]);
    kept.set(pageNo, { page, picture });
    return picture;
  };

  return async (pageNo) => {
    wanted = pageNo;
    for (const [other, { page }] of kept) {
      if (Math.abs(other - pageNo) <= 2) continue;
      kept.delete(other);
      void Promise.allSettled([page.then((proxy) => proxy.cleanup())]);
    }
    const picture = await pictureOf(pageNo);
    setTimeout(() => {
      const near = [pageNo + 1, pageNo - 1].filter((no) => no >= 1 && no <= pdf.document.numPages);
      if (wanted === pageNo) void Promise.allSettled(near.map(pictureOf));
    });
    return picture;
  };
}
