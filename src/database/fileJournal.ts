import {sql} from 'kysely';

import {insertRows} from './rowQueries';
import type {Database, FileJournalEntry} from './schema';

export function stagePaths(
  db: Database,
  paths: readonly string[],
): Promise<void> {
  return insertRows(
    db,
    'fileJournal',
    paths.map(path => ({path, state: 'staged'})),
  );
}

export async function listJournalPaths(
  db: Database,
  state: FileJournalEntry['state'],
): Promise<string[]> {
  const entries = await db
    .selectFrom('fileJournal')
    .select('path')
    .where('state', '=', state)
    .execute();
  return entries.map(entry => entry.path);
}

export async function deleteJournalEntries(
  db: Database,
  paths: readonly string[],
): Promise<void> {
  await sql`DELETE FROM fileJournal WHERE path IN (SELECT value FROM json_each(${JSON.stringify(paths)}))`.execute(
    db,
  );
}
