/** Triggers also fire for cascaded deletes, so no deletion can miss a file. */
function createReleaseTriggers(table: string, column: string): string[] {
  const releaseFile = `BEGIN
    INSERT OR REPLACE INTO fileJournal (path, state) VALUES (OLD.${column}, 'released');
  END`;
  return [
    `CREATE TRIGGER ${table}_release_on_delete AFTER DELETE ON ${table}
      WHEN OLD.${column} IS NOT NULL ${releaseFile}`,
    `CREATE TRIGGER ${table}_release_on_update AFTER UPDATE OF ${column} ON ${table}
      WHEN OLD.${column} IS NOT NULL AND OLD.${column} IS NOT NEW.${column} ${releaseFile}`,
  ];
}

export const FILE_JOURNAL_STATEMENTS = [
  `CREATE TABLE fileJournal (
    path TEXT PRIMARY KEY,
    state TEXT NOT NULL CHECK (state IN ('staged', 'released'))
  ) STRICT, WITHOUT ROWID`,
  ...createReleaseTriggers('photos', 'filePath'),
  ...createReleaseTriggers('documents', 'filePath'),
  ...createReleaseTriggers('zones', 'arMapFile'),
];
