export interface Archive {
  zipDirectory(sourceDirectory: string, zipPath: string): Promise<void>;
}
