import {FILE_JOURNAL_STATEMENTS} from './v1FileJournal';
import {HOME_TABLE_STATEMENTS} from './v1HomeTables';
import {SEARCH_INDEX_STATEMENTS} from './v1SearchIndex';

/** SQL statements that commit together with their schema version. */
export type Migration = readonly string[];

/** The schema version is the index plus one. A released migration is never edited. */
export const MIGRATIONS: readonly Migration[] = [
  [
    ...HOME_TABLE_STATEMENTS,
    ...FILE_JOURNAL_STATEMENTS,
    ...SEARCH_INDEX_STATEMENTS,
  ],
];
