export interface DocumentScanner {
  /** Shows the system scanner and writes all pages to one PDF at `targetPath`. */
  scanToPdf(targetPath: string): Promise<'scanned' | 'cancelled'>;
}
