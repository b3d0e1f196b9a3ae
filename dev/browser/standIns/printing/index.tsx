import type {Printer} from '@/ports/printing';

export const printer: Printer = {
  renderPdf: () => Promise.reject(new Error('NOT_IMPLEMENTED')),
  printPdf: () => Promise.reject(new Error('NOT_IMPLEMENTED')),
};

export function PdfView() {
  return null;
}
