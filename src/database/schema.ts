import type {Kysely} from 'kysely';

import type {HomeRows} from '@/models/homeRecord';
import type {Home} from '@/models/rows';

/**
 * A path that must not outlive its journal entry. `staged`: an unfinished
 * operation is writing it. `released`: the row that owned it was deleted.
 */
export interface FileJournalEntry {
  path: string;
  state: 'staged' | 'released';
}

export interface Tables extends HomeRows {
  homes: Home;
  fileJournal: FileJournalEntry;
}

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;
