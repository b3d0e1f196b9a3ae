export interface Sharing {
  /** Opens the share sheet. The recipient sees the file's own name. */
  shareFile(path: string): Promise<'shared' | 'cancelled'>;
  /** Opens the Save to Files dialog. */
  saveToFiles(path: string): Promise<'shared' | 'cancelled'>;
  /** Opens the file in the system viewer. */
  viewFile(file: {path: string; title: string; mime: string}): Promise<void>;
}
