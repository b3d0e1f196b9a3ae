/** The fixtures were written by release 1.0 and are never regenerated: users still hold such files. */

import {cpSync, readFileSync} from 'node:fs';

import {sql} from 'kysely';

import {readHomeRecords} from '@/database/readHomeRecords';

import {
  createPhonePorts,
  importZip,
  openPhone,
  readComparableHomes,
} from '../support/handoff/phone';
import {openTestStorage} from '../support/testStorage';

const FIXTURE_DIRECTORY = `${__dirname}/../fixtures/v1`;

const readFixture = name => readFileSync(`${FIXTURE_DIRECTORY}/${name}`);

function openFixtureDatabase() {
  const ports = createPhonePorts();
  cpSync(`${FIXTURE_DIRECTORY}/data`, ports.files.dataDirectory, {
    recursive: true,
  });
  return openTestStorage(ports);
}

async function readSchema({db}) {
  const {rows} =
    await sql`SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name`.execute(
      db,
    );
  return rows.map(row => row.sql.replace(/\s+/g, ' '));
}

test('a version 1 database opens with all of its rows', async () => {
  const {db} = await openFixtureDatabase();
  expect(await readHomeRecords(db)).toMatchObject([
    JSON.parse(readFixture('record.json')),
  ]);
});

test('a version 1 database migrates to the schema of a new installation', async () => {
  expect(await readSchema(await openFixtureDatabase())).toEqual(
    await readSchema(await openPhone()),
  );
});

test.each([
  ['package.homesys', 'imported'],
  ['backup.zip', 'local'],
])(
  'the version 1 %s gives the same rows and files as the database',
  async (name, origin) => {
    const [expected] = await readComparableHomes(await openFixtureDatabase());
    const phone = await openPhone();
    await importZip(phone, readFixture(name));
    expect(await readComparableHomes(phone)).toEqual([
      {...expected, home: {...expected.home, origin}},
    ]);
  },
);
