import fc from 'fast-check';

import {finishWrite} from '@/features/storage/finishWrite';
import {createObjectSortKey, createSortKey} from '@/models/naturalOrder';

import {createHomeBuilder} from '../../../dev/sample/homeBuilder';
import {searchByScanning} from '../../../test/support/referenceSearch';
import {openTestStorage, seedHome} from '../../../test/support/testStorage';
import {deleteRow, updateRow} from '../rowQueries';
import {searchRecords} from './searchRecords';

/** Few and overlapping, so that random queries often match at every rank. */
const FRAGMENTS = [
  'a',
  'B',
  'É',
  'e',
  'ß',
  'ё',
  '水',
  '🚰',
  '1',
  '2',
  '012',
  ' ',
  ' ',
  '-',
  '/',
  '’',
  '%',
];

function createTextArbitrary(maxLength) {
  return fc
    .string({unit: fc.constantFrom(...FRAGMENTS), minLength: 1, maxLength})
    .filter(text => text.trim() !== '');
}

const optionalText = fc.option(createTextArbitrary(6), {freq: 2});
const objectFields = {
  name: createTextArbitrary(6),
  physicalLabel: fc.option(createTextArbitrary(4)),
  model: optionalText,
  purpose: optionalText,
  locationNote: optionalText,
};

const CHANGES = {
  editObject: (db, {object, fields}) =>
    updateRow(db, 'objects', object.id, {kind: 'valve', ...fields}),
  moveObject: (db, {object, zone}) =>
    updateRow(db, 'objects', object.id, {zoneId: zone.id}),
  deleteObject: (db, {object}) => deleteRow(db, 'objects', object.id),
  renameZone: (db, {zone, zoneName}) =>
    updateRow(db, 'zones', zone.id, {name: zoneName}),
  deleteZone: (db, {zone}) => deleteRow(db, 'zones', zone.id),
};

const homeArbitrary = fc
  .array(
    fc.record({
      name: createTextArbitrary(4),
      objects: fc.array(fc.record(objectFields), {minLength: 3}),
    }),
    {minLength: 2, maxLength: 4},
  )
  .map(zones => {
    const builder = createHomeBuilder('Flat');
    for (const {name, objects} of zones) {
      const zone = builder.addZone(name);
      objects.forEach(fields => builder.addObject(zone, fields.name, fields));
    }
    return builder.record;
  });

const stepArbitrary = fc.record({
  changeName: fc.constantFrom(...Object.keys(CHANGES)),
  objectIndex: fc.nat(),
  zoneIndex: fc.nat(),
  fields: fc.record(objectFields, {requiredKeys: []}),
  zoneName: createTextArbitrary(4),
  isWriteFinished: fc.boolean(),
  requests: fc.array(
    fc.record({
      query: createTextArbitrary(3),
      limit: fc.constantFrom(1, 2, 50),
    }),
    {maxLength: 8},
  ),
});

async function readRows(db) {
  return {
    objects: await db.selectFrom('objects').selectAll().execute(),
    zones: await db.selectFrom('zones').selectAll().execute(),
  };
}

async function applyChange(storage, step) {
  const {objects, zones} = await readRows(storage.db);
  if (objects.length > 0) {
    const object = objects[step.objectIndex % objects.length];
    const zone = zones[step.zoneIndex % zones.length];
    await CHANGES[step.changeName](storage.db, {...step, object, zone});
  }
  if (step.isWriteFinished) {
    await finishWrite(storage);
  }
}

/** Rows with equal sort keys may come in either order, so results are compared by key. */
function getSortKey(row) {
  return 'kind' in row
    ? createObjectSortKey(row)
    : `zone ${createSortKey(row.name)}`;
}

test('search agrees with a plain scan across edits, moves and deletes', async () => {
  const storage = await openTestStorage();
  const steps = fc.array(stepArbitrary, {minLength: 1, maxLength: 8});
  await fc.assert(
    fc.asyncProperty(homeArbitrary, steps, async (record, changeSteps) => {
      await storage.db.deleteFrom('homes').execute();
      await seedHome(storage, record);
      for (const step of changeSteps) {
        await applyChange(storage, step);
        const rows = await readRows(storage.db);
        for (const request of step.requests) {
          const {results} = await searchRecords(storage.db, request);
          const expected = searchByScanning(rows, request.query).slice(
            0,
            request.limit,
          );
          expect(
            results.map(result => getSortKey(result.object ?? result.zone)),
          ).toEqual(expected.map(getSortKey));
        }
      }
    }),
    {seed: 1, numRuns: 60},
  );
});
