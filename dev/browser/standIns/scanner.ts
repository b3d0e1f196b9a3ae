import type {DocumentScanner} from '@/ports/scanner';

export const scanner: DocumentScanner = {
  scanToPdf: () => Promise.reject(new Error('NOT_IMPLEMENTED')),
};
