import type {Size} from '@/models/geometry';

export interface Printer {
  /**
   * Renders `html` on white pages of `pageSize` points with no margins, and
   * resolves with the path of a temporary PDF, which the caller moves or removes.
   * Calls must not overlap. A failed load never settles, and a failed write
   * resolves with a path that does not exist.
   */
  renderPdf(html: string, pageSize: Size): Promise<string>;
  /** Opens the system print dialog. Resolves when it closes, on cancel too. */
  printPdf(path: string, jobName: string): Promise<void>;
}

/** Shows the pages of a local PDF. It fills its parent. */
export interface PdfViewProps {
  path: string;
  onError(error: Error): void;
}
