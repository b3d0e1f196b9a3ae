import {readFileSync, writeFileSync} from 'node:fs';

import {sql} from 'kysely';

import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {openTestStorage, seedHome} from '../../test/support/testStorage';
import {MIGRATIONS} from './migrations';
import {openDatabase} from './openDatabase';
import {findRow, insertRows} from './rowQueries';

test('enforces foreign keys', async () => {
  const {db} = await openTestStorage();
  const zone = createHomeBuilder('Flat').addZone('Hall');
  await expect(insertRows(db, 'zones', [zone])).rejects.toMatchObject({
    code: 'SQLITE_CONSTRAINT_FOREIGNKEY',
  });
});

test('decodes boolean and JSON columns', async () => {
  const storage = await openTestStorage();
  const builder = createHomeBuilder('Flat');
  const zone = builder.addZone('Hall');
  const object = builder.addObject(zone, 'Valve', {emergency: true});
  const anchor = builder.addRow('arAnchors', {
    zoneId: zone.id,
    objectId: object.id,
    transform: Array(16).fill(0.5),
  });
  await seedHome(storage, builder.record);
  expect(await findRow(storage.db, 'objects', object.id)).toEqual(object);
  expect(await findRow(storage.db, 'arAnchors', anchor.id)).toEqual(anchor);
});

test('leaves a newer database unchanged', async () => {
  const storage = await openTestStorage();
  await sql`PRAGMA user_version = 99`.execute(storage.db);
  const expectedBytes = readFileSync(storage.databasePath);
  await expect(openDatabase(storage.sql)).rejects.toThrow('newer version');
  expect(readFileSync(storage.databasePath).equals(expectedBytes)).toBe(true);
});

test('leaves a corrupt database unchanged', async () => {
  const storage = await openTestStorage();
  const expectedContent = 'not a database'.repeat(100);
  writeFileSync(storage.databasePath, expectedContent);
  await expect(openDatabase(storage.sql)).rejects.toMatchObject({
    code: 'SQLITE_NOTADB',
  });
  expect(readFileSync(storage.databasePath, 'utf8')).toBe(expectedContent);
});

test('rolls back a failed migration together with its version', async () => {
  const storage = await openTestStorage();
  const failingMigration = ['CREATE TABLE added (id TEXT)', 'NOT SQL'];
  await expect(
    openDatabase(storage.sql, [...MIGRATIONS, failingMigration]),
  ).rejects.toMatchObject({code: 'SQLITE_ERROR'});
  const {rows} = await sql`
    SELECT user_version AS version, (SELECT count(*) FROM sqlite_schema WHERE name = 'added') AS tableCount
    FROM pragma_user_version`.execute(storage.db);
  expect(rows).toEqual([{version: MIGRATIONS.length, tableCount: 0}]);
});

test('reports the cause when SQLite has already rolled back', async () => {
  const {db} = await openTestStorage();
  const result = db.transaction().execute(async transaction => {
    await sql`ROLLBACK`.execute(transaction);
    throw new Error('disk is full');
  });
  await expect(result).rejects.toThrow('disk is full');
});
