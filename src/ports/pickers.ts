/** A temporary copy of the user's file. The caller moves or removes it. */
export interface PickedFile {
  path: string;
  name: string;
  mime: string | null;
}

export interface Pickers {
  /** Resolves with an empty list on cancel. A listed file may be missing or unreadable. */
  pickPhotos(options: {allowMultiple: boolean}): Promise<PickedFile[]>;
  /** Picks one file of any type. Resolves with null on cancel. */
  pickFile(): Promise<PickedFile | null>;
}
