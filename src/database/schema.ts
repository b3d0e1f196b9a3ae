import type {Kysely} from 'kysely';

import type {HomeRows} from '@/models/homeRecord';
import type {Home} from '@/models/rows';
import type {SearchEntry, TermField} from '@/models/search/searchEntry';

/**
 * A path that must not outlive its journal entry. `staged`: an unfinished
 * operation is writing it. `released`: the row that owned it was deleted.
 */
export interface FileJournalEntry {
  path: string;
  state: 'staged' | 'released';
}

/** An inverted index, derived from `objects` and `zones`. */
interface SearchTables {
  /** Ids of the objects and zones that changed since they were last indexed. */
  searchQueue: {id: string};
  searchZones: {zoneId: string; sortKey: string; name: string};
  searchEntries: SearchEntry & {id: number};
  searchTerms: {id: number; field: TermField; text: string};
  /** The entries that contain each term, stored in result order. */
  searchPostings: {termId: number; sortKey: string; entryId: number};
}

export interface Tables extends HomeRows, SearchTables {
  homes: Home;
  fileJournal: FileJournalEntry;
}

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;
