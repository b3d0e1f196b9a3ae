import {createId} from '@/models/ids';
import type {Printer} from '@/ports/printing';

import {files} from '../files';
import {writeFile} from '../opfs';
import {sharing} from '../sharing';

export const printer: Printer = {
  async renderPdf(html, pageSize) {
    const {convertHtmlToPdf} = await import('./rasterPdf');
    const pdf = await convertHtmlToPdf(html, pageSize);
    const path = `${files.temporaryDirectory}/${createId()}.pdf`;
    await files.makeDirectory(files.temporaryDirectory);
    // As on the phone, a failed write is not reported.
    await writeFile(path, pdf).catch(() => undefined);
    return path;
  },
  // The browser's PDF viewer stands in for the print dialog.
  printPdf: (path, title) =>
    sharing.viewFile({path, title, mime: 'application/pdf'}),
};
