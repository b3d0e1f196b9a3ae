import {sql} from 'kysely';

import type {PhotoMarkCounts} from '@/models/removalText';
import type {Photo} from '@/models/rows';

import type {Database} from './schema';

/** Inserts `photo` after the other photos of its zone. */
export async function appendPhoto(
  db: Database,
  photo: Omit<Photo, 'sortIndex'>,
): Promise<void> {
  const sortIndex = sql<number>`(SELECT coalesce(max(sortIndex) + 1, 0) FROM photos WHERE zoneId = ${photo.zoneId})`;
  await db
    .insertInto('photos')
    .values({...photo, sortIndex})
    .execute();
}

export function countPhotoMarks(
  db: Database,
  photoId: string,
): Promise<PhotoMarkCounts> {
  return db
    .selectNoFrom([
      sql<number>`(SELECT count(*) FROM pins WHERE photoId = ${photoId})`.as(
        'pinCount',
      ),
      sql<number>`(SELECT count(*) FROM regions WHERE photoId = ${photoId})`.as(
        'regionCount',
      ),
    ])
    .executeTakeFirstOrThrow();
}
