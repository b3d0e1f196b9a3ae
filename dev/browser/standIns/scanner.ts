import type {DocumentScanner} from '@/ports/scanner';

import {writeFile} from './opfs';

const PAGE_COUNT = 2;

async function createScannedPdf(): Promise<Blob> {
  const {PDFDocument, grayscale} = await import('pdf-lib');
  const pdf = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= PAGE_COUNT; pageNumber++) {
    const page = pdf.addPage();
    page.drawText(`Simulated scan, page ${pageNumber} of ${PAGE_COUNT}`, {
      x: 60,
      y: 760,
    });
    for (let y = 700; y > 100; y -= 28) {
      page.drawRectangle({
        x: 60,
        y,
        width: 475,
        height: 8,
        color: grayscale(0.85),
      });
    }
  }
  return new Blob([new Uint8Array(await pdf.save())]);
}

export const scanner: DocumentScanner = {
  async scanToPdf(targetPath) {
    await writeFile(targetPath, await createScannedPdf());
    return 'scanned';
  },
};
