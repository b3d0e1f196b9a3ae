import {createMediaPath} from '@/features/storage/mediaFiles';
import {
  HOME_TABLE_NAMES,
  type HomeRecord,
  type HomeRows,
  type HomeTableName,
  ROW_SCHEMAS,
} from '@/models/homeRecord';
import {createId} from '@/models/ids';
import {
  type Home,
  type HomeObject,
  homeSchema,
  type Photo,
  type Region,
  type Task,
  type Zone,
} from '@/models/rows';

const INSTANT = '2027-01-07T10:00:00.000Z';

/** Builds a valid HomeRecord for samples, tests and benchmarks. */
export function createHomeBuilder(
  homeName: string,
  homeFields: Partial<Home> = {},
) {
  const home = homeSchema.parse({
    id: createId(),
    name: homeName,
    createdAt: INSTANT,
    updatedAt: INSTANT,
    origin: 'local',
    ...homeFields,
  });
  const record = {
    home,
    ...Object.fromEntries(HOME_TABLE_NAMES.map(table => [table, []])),
  } as HomeRecord;

  /** Supplies `id`, `homeId` and `sortIndex` where the table has them. */
  function addRow<Name extends HomeTableName>(
    table: Name,
    fields: Partial<HomeRows[Name]>,
  ): HomeRows[Name] {
    const rows = record[table] as HomeRows[Name][];
    const row = ROW_SCHEMAS[table].parse({
      id: createId(),
      homeId: home.id,
      sortIndex: rows.length,
      ...fields,
    }) as HomeRows[Name];
    rows.push(row);
    return row;
  }

  return {
    record,
    addRow,
    addZone: (
      name: string,
      parent: Zone | null = null,
      fields: Partial<Zone> = {},
    ) =>
      addRow('zones', {
        name,
        parentZoneId: parent?.id,
        type: 'other',
        ...fields,
      }),
    addPhoto: (zone: Zone, fields: Partial<Photo> = {}) =>
      addRow('photos', {
        zoneId: zone.id,
        filePath: createMediaPath('.jpg'),
        width: 600,
        height: 800,
        takenAt: INSTANT,
        ...fields,
      }),
    addRegion: (photo: Photo, childZone: Zone, bounds: Partial<Region> = {}) =>
      addRow('regions', {
        photoId: photo.id,
        childZoneId: childZone.id,
        x: 0.25,
        y: 0.25,
        w: 0.5,
        h: 0.5,
        ...bounds,
      }),
    addObject: (zone: Zone, name: string, fields: Partial<HomeObject> = {}) =>
      addRow('objects', {zoneId: zone.id, name, kind: 'other', ...fields}),
    addPin: (photo: Photo, object: HomeObject, position = {x: 0.5, y: 0.5}) =>
      addRow('pins', {photoId: photo.id, objectId: object.id, ...position}),
    addTask: (title: string, dueDate: string, fields: Partial<Task> = {}) =>
      addRow('tasks', {
        title,
        dueDate,
        type: 'one_time',
        status: 'open',
        ...fields,
      }),
  };
}

export type HomeBuilder = ReturnType<typeof createHomeBuilder>;
