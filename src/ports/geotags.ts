export interface Geotags {
  /**
   * Resolves with those of `paths` that are pictures with a GPS position in
   * their metadata. A file is judged by its content, not its extension.
   */
  findGeotaggedPaths(paths: string[]): Promise<string[]>;
}
