import type {Rect} from '@/models/geometry';
import {
  createRegionMark,
  type Mark,
  type MarkEdit,
} from '@/models/photoEditor/marks';
import type {Zone} from '@/models/rows';

import {deleteRow, insertRows, updateRow} from '../rowQueries';
import type {Database} from '../schema';
import {createZone} from '../zones';

export const MARK_TABLES = {pin: 'pins', region: 'regions'} as const;
export const TARGET_TABLES = {pin: 'objects', region: 'zones'} as const;

export function insertMark(
  db: Database,
  {id, type, photoId, target, bounds}: Mark,
): Promise<void> {
  const {x, y, w, h} = bounds;
  return type === 'pin'
    ? insertRows(db, 'pins', [{id, photoId, objectId: target.id, x, y}])
    : insertRows(db, 'regions', [
        {id, photoId, childZoneId: target.id, x, y, w, h},
      ]);
}

export function moveMark(
  db: Database,
  {id, type}: Mark,
  {x, y, w, h}: Rect,
): Promise<void> {
  return type === 'pin'
    ? updateRow(db, 'pins', id, {x, y})
    : updateRow(db, 'regions', id, {x, y, w, h});
}

/** Requires a transaction: an edit may add a target together with its mark. */
export async function saveMarkEdit(
  transaction: Database,
  edit: MarkEdit,
): Promise<void> {
  const {mark} = edit;
  switch (edit.action) {
    case 'add':
      if (edit.isTargetNew) {
        await insertRows(transaction, TARGET_TABLES[mark.type], [mark.target]);
      }
      return insertMark(transaction, mark);
    case 'move':
      return moveMark(transaction, mark, edit.newBounds);
    case 'remove':
      return deleteRow(transaction, MARK_TABLES[mark.type], mark.id);
  }
}

/** Creates a zone, under the nesting rules, with its region. Returns the edit, for undo. */
export function createMarkedZone(
  db: Database,
  fields: Pick<Zone, 'homeId' | 'parentZoneId' | 'name' | 'type'>,
  photoId: string,
  bounds: Rect,
): Promise<MarkEdit> {
  return db.transaction().execute(async transaction => {
    const zone = await createZone(transaction, fields);
    const mark = createRegionMark(photoId, zone, bounds);
    await insertMark(transaction, mark);
    return {action: 'add', mark, isTargetNew: true};
  });
}
