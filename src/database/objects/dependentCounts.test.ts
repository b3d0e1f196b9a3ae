import {finishWrite} from '@/features/storage/finishWrite';
import {describeObjectDeletion} from '@/models/objects';

import {
  createBoilerHome,
  createDocumentedBoilerHome,
} from '../../../test/support/boilerHome';
import {
  listStoredFiles,
  openTestStorage,
  seedHome,
} from '../../../test/support/testStorage';
import {deleteRow} from '../rowQueries';
import {countObjectDependents} from './dependentCounts';

async function describeBoilerDeletion({record, boiler}) {
  const storage = await openTestStorage();
  await seedHome(storage, record);
  return describeObjectDeletion(
    await countObjectDependents(storage.db, boiler.id),
  );
}

test('the confirmation lists every kind of dependent row', async () => {
  expect(await describeBoilerDeletion(createDocumentedBoilerHome())).toBe(
    'This also deletes its 1 pin, 1 AR label, 1 reading range, 1 connection, 1 document and 1 service entry. ' +
      'Its 1 task and 1 checklist item will be kept, but unlinked. You cannot undo this.',
  );
});

test('the confirmation lists nothing for an object with no records', async () => {
  expect(await describeBoilerDeletion(createBoilerHome())).toBe(
    'You cannot undo this.',
  );
});

describe('deleting an object', () => {
  const {record, boiler} = createDocumentedBoilerHome();
  const listRows = table => storage.db.selectFrom(table).selectAll().execute();
  let storage;

  beforeEach(async () => {
    storage = await openTestStorage();
    await seedHome(storage, record);
    await deleteRow(storage.db, 'objects', boiler.id);
    await finishWrite(storage);
  });

  test.each([
    'pins',
    'arAnchors',
    'readings',
    'connections',
    'documents',
    'serviceEntries',
  ])('removes its %s', async table => {
    expect(await listRows(table)).toEqual([]);
  });

  test.each(['tasks', 'checklistItems'])('unlinks its %s', async table => {
    expect(await listRows(table)).toMatchObject([{objectId: null}]);
  });

  test('removes its document files and keeps the zone photo', () => {
    expect(listStoredFiles(storage)).toEqual([record.photos[0].filePath]);
  });
});
