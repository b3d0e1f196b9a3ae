/** Files that another app (AirDrop, Mail, Files) opened in this one. */
export interface IncomingFiles {
  /** Resolves with the path of the file that launched the app, or null. */
  getLaunchFilePath(): Promise<string | null>;
  /** Lists the received files that the app has not removed, including those of earlier launches. */
  listInboxPaths(): Promise<string[]>;
  /** Reports files opened while the app is running. Returns an unsubscribe function. */
  addFileListener(listener: (path: string) => void): () => void;
}
