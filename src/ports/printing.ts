export interface Printer {
  printPdf(path: string): Promise<void>;
}

export interface PdfViewProps {
  path: string;
}
