import { PDFDocument } from '@cantoo/pdf-lib';

import { addOutline } from '@/scripts/sample/outline';

/** The body of each page that has one. Page 14 has no text at all. */
const BODIES: Record<number, string[]> = {
  1: ['Maximum flap extension speed 85 KIAS'],
  9: ['Close the canopy.'],
  10: ['Warm the engine. Check the oil.', 'Mixture...............RICH'],
  11: ['Do not start below -20 degrees.'],
  12: ['Brush the snow away.'],
  13: ['Tie the wings down.'],
  15: ['Fit the covers.'],
};

/** Sixteen pages between a running header and footer, with a section on pages 10 to 12. */
export async function spokenManual(): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  for (let pageNo = 1; pageNo <= 16; pageNo++) {
    const page = pdf.addPage([420, 595]);
    if (pageNo === 14) continue;
    page.drawText('Petrel Owner Handbook', { x: 36, y: 570, size: 8 });
    page.drawText(`Page ${pageNo}`, { x: 36, y: 24, size: 8 });
    const lines = BODIES[pageNo] ?? [`Spare sheet ${'ABCDEFGHIJKLMNOPQ'.charAt(pageNo)}.`];
    page.drawText(lines.join('\n'), { x: 36, y: 400, size: 11 });
  }
  addOutline(pdf, [
    { title: 'General', pageNo: 1 },
    { title: 'Cold weather', pageNo: 10 },
    { title: 'Parking', pageNo: 13 },
  ]);
  return pdf.save();
}
