import {
  HOME_TABLE_NAMES,
  type HomeRecord,
  type HomeRows,
  type HomeTableName,
} from '../homeRecord';
import {createId} from '../ids';

type TargetName = HomeTableName | 'home';
export type AnyRow = {id: string} & Record<string, unknown>;

/** For each table, its foreign keys and the table that each one references. */
const REFERENCES: {
  [Name in HomeTableName]: {[Field in keyof HomeRows[Name]]?: TargetName};
} = {
  zones: {homeId: 'home', parentZoneId: 'zones'},
  photos: {zoneId: 'zones'},
  regions: {photoId: 'photos', childZoneId: 'zones'},
  objects: {zoneId: 'zones'},
  pins: {photoId: 'photos', objectId: 'objects'},
  arAnchors: {zoneId: 'zones', objectId: 'objects'},
  readings: {objectId: 'objects'},
  connections: {fromObjectId: 'objects', toObjectId: 'objects'},
  documents: {objectId: 'objects'},
  serviceEntries: {objectId: 'objects'},
  tasks: {homeId: 'home', objectId: 'objects'},
  checklists: {homeId: 'home'},
  checklistItems: {checklistId: 'checklists', objectId: 'objects'},
  checklistRuns: {checklistId: 'checklists'},
};

export function listReferences(table: HomeTableName): [string, TargetName][] {
  return Object.entries(REFERENCES[table]);
}

function mapTargets<Value>(
  record: HomeRecord,
  getValue: (rows: AnyRow[]) => Value,
): Record<TargetName, Value> {
  return Object.fromEntries([
    ['home', getValue([record.home])],
    ...HOME_TABLE_NAMES.map(table => [table, getValue(record[table])]),
  ]);
}

export function collectIds(
  record: HomeRecord,
): Record<TargetName, Set<unknown>> {
  return mapTargets(record, rows => new Set(rows.map(row => row.id)));
}

/** Returns a record whose tables come from `getRows`, which is called in dependency order. */
export function createRecord(
  home: HomeRecord['home'],
  getRows: (table: HomeTableName) => AnyRow[],
): HomeRecord {
  const tables = HOME_TABLE_NAMES.map(table => [table, getRows(table)]);
  return {home, ...Object.fromEntries(tables)};
}

/** Unlinks or removes every row that references a row outside `record`, as the database does on a delete. */
export function removeDanglingRows(record: HomeRecord): HomeRecord {
  const ids = collectIds(record);
  const unlinkObject = <Row extends {objectId: string | null}>(row: Row) =>
    ids.objects.has(row.objectId) ? row : {...row, objectId: null};
  const unlinkedRecord = {
    ...record,
    tasks: record.tasks.map(unlinkObject),
    checklistItems: record.checklistItems.map(unlinkObject),
  };
  return createRecord(record.home, table => {
    const references = listReferences(table);
    const rows: AnyRow[] = unlinkedRecord[table];
    const keptRows = rows.filter(row =>
      references.every(
        ([field, target]) => row[field] === null || ids[target].has(row[field]),
      ),
    );
    ids[table] = new Set(keptRows.map(row => row.id));
    return keptRows;
  });
}

/** Gives every row a new id. Old ids are mapped per table, because they are unique only there. */
export function replaceIds(record: HomeRecord): HomeRecord {
  const newIds = mapTargets(
    record,
    rows => new Map<unknown, string>(rows.map(row => [row.id, createId()])),
  );
  const home = {...record.home, id: createId()};
  newIds.home.set(record.home.id, home.id);
  const copy = createRecord(home, table => {
    const idFields = [['id', table] as const, ...listReferences(table)];
    return record[table].map(row => {
      const newRow: AnyRow = {...row};
      for (const [field, target] of idFields) {
        newRow[field] = newIds[target].get(newRow[field]) ?? null;
      }
      return newRow;
    });
  });
  return {
    ...copy,
    checklistRuns: copy.checklistRuns.map(run => ({
      ...run,
      checkedItemIds: run.checkedItemIds.flatMap(
        id => newIds.checklistItems.get(id) ?? [],
      ),
    })),
  };
}
