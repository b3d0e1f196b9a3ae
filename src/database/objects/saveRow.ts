import type {HomeTableName} from '@/models/homeRecord';
import {createId} from '@/models/ids';

import {insertRows, updateRow} from '../rowQueries';
import type {Database, Tables} from '../schema';

/** Updates the row `id` with `fields`, or inserts a new row if `id` is undefined. */
export function saveRow<Name extends HomeTableName>(
  db: Database,
  table: Name,
  id: string | undefined,
  fields: Omit<Tables[Name], 'id'>,
): Promise<void> {
  return id === undefined
    ? insertRows(db, table, [{...fields, id: createId()} as Tables[Name]])
    : updateRow(db, table, id, fields as Partial<Tables[Name]>);
}
