import {sql} from 'kysely';

import type {TextField} from '@/models/search/searchEntry';
import {markWordStarts, WORD_START} from '@/models/search/searchText';

import {type Condition, joinConditions} from './indexQueries';

export interface WordRule {
  fields: TextField[];
  match: 'prefix' | 'substring';
}

const MAX_CODE_POINT = '\u{10ffff}';

/** Holds for an entry in which every one of `words` meets `rule`. */
export function createEntryCondition(
  words: readonly string[],
  {fields, match}: WordRule,
): Condition {
  return joinConditions(
    words.map(word => {
      const substring =
        (match === 'prefix' ? WORD_START : '') + markWordStarts(word);
      const fieldConditions = fields.map(
        field => sql`instr(${sql.raw(field)}, ${substring}) > 0`,
      );
      return sql`(${sql.join(fieldConditions, sql` OR `)})`;
    }),
  );
}

/** Holds for an indexed term that `queryTerm` matches under `rule`. */
export function createTermCondition(
  queryTerm: string,
  {fields, match}: WordRule,
): Condition {
  return joinConditions([
    sql`term.field IN (${sql.join(fields)})`,
    match === 'prefix'
      ? sql`term.text BETWEEN ${queryTerm} AND ${queryTerm + MAX_CODE_POINT}`
      : sql`instr(term.text, ${queryTerm})`,
  ]);
}
