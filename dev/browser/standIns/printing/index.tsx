import type {Printer} from '@/ports/printing';

export const printer: Printer = {
  printPdf: () => Promise.reject(new Error('NOT_IMPLEMENTED')),
};

export function PdfView() {
  return null;
}
