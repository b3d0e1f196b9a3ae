import type {DocumentScanner} from '@/ports/scanner';

import NativeHearthpinScanner from '../specs/NativeHearthpinScanner';

export const scanner: DocumentScanner = {
  async scanToPdf(targetPath) {
    const isScanned = await NativeHearthpinScanner.scanToPdf(targetPath);
    return isScanned ? 'scanned' : 'cancelled';
  },
};
