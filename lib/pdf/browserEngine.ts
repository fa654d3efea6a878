import { drawingFiles } from '@/generated/pdfjs/drawingFiles';

import { openPdf } from './openPdf';
import type { PdfOpener } from './types';
import { startWebWorker } from './webWorker';

export const openForText: PdfOpener = (source, signal) =>
  openPdf(source, { startWorker: startWebWorker, signal });

export const openForDrawing: PdfOpener = (source, signal) =>
  openPdf(source, { startWorker: startWebWorker, signal, drawingFiles });
