import {sql} from 'kysely';

import type {Breadcrumb} from '@/models/breadcrumb';
import {sortNaturally} from '@/models/naturalOrder';
import type {
  HomeObject,
  ObjectDocument,
  Photo,
  Pin,
  Reading,
  ServiceEntry,
  Task,
} from '@/models/rows';

import {listPins} from '../objectPath';
import {findRow} from '../rowQueries';
import type {Database} from '../schema';
import {findBreadcrumb} from '../zoneContents';
import {type ConnectedObject, listConnections} from './connections';

export interface PinnedPhoto {
  photo: Photo;
  pin: Pin;
}

export interface ObjectDetail {
  object: HomeObject;
  breadcrumb: Breadcrumb;
  pinnedPhoto: PinnedPhoto | null;
  readings: Reading[];
  connections: ConnectedObject[];
  documents: ObjectDocument[];
  openTasks: Task[];
  serviceEntries: ServiceEntry[];
}

async function findFirstPinnedPhoto(db: Database, object: HomeObject) {
  const [pin] = await listPins(db, object);
  const photo = pin && (await findRow(db, 'photos', pin.photoId));
  return photo ? {photo, pin} : null;
}

export async function listReadings(db: Database, objectId: string) {
  const readings = await db
    .selectFrom('readings')
    .selectAll()
    .where('objectId', '=', objectId)
    .execute();
  return sortNaturally(readings, reading => reading.name);
}

function listDocuments(db: Database, objectId: string) {
  return db
    .selectFrom('documents')
    .selectAll()
    .where('objectId', '=', objectId)
    .orderBy('addedAt', 'desc')
    .execute();
}

function listOpenTasks(db: Database, objectId: string) {
  return db
    .selectFrom('tasks')
    .selectAll()
    .where('objectId', '=', objectId)
    .where('status', '!=', 'done')
    .orderBy('dueDate')
    .execute();
}

/** Newest first; entries of one day are in reverse order of insertion. */
function listServiceEntries(db: Database, objectId: string) {
  return db
    .selectFrom('serviceEntries')
    .selectAll()
    .where('objectId', '=', objectId)
    .orderBy('date', 'desc')
    .orderBy(sql`rowid`, 'desc')
    .execute();
}

/** Reads an object with all of its records, in a fixed number of statements. */
export async function findObjectDetail(
  db: Database,
  objectId: string,
): Promise<ObjectDetail | null> {
  const object = await findRow(db, 'objects', objectId);
  const breadcrumb = object && (await findBreadcrumb(db, object.zoneId));
  if (!object || !breadcrumb) {
    return null;
  }
  return {
    object,
    breadcrumb,
    pinnedPhoto: await findFirstPinnedPhoto(db, object),
    readings: await listReadings(db, objectId),
    connections: await listConnections(db, objectId),
    documents: await listDocuments(db, objectId),
    openTasks: await listOpenTasks(db, objectId),
    serviceEntries: await listServiceEntries(db, objectId),
  };
}
