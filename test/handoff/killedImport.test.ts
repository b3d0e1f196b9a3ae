import {fork} from 'node:child_process';
import {once} from 'node:events';
import {writeFileSync} from 'node:fs';

import {
  createFullRecord,
  createPackageEntries,
  createZip,
} from '../support/handoff/packageBuilder';
import {
  importZip,
  openPhone,
  readComparableHomes,
  readState,
} from '../support/handoff/phone';
import {
  createTestPorts,
  listStoredFiles,
  openTestStorage,
} from '../support/testStorage';

const record = createFullRecord('Own home');
const entries = createPackageEntries();

async function killImportAfter(phone, callPrefix) {
  await phone.db.destroy();
  const zipPath = `${createTestPorts().rootDirectory}/Flat.homesys`;
  writeFileSync(zipPath, await createZip(entries));
  const child = fork(
    require.resolve('../support/handoff/importProcess.ts'),
    [phone.rootDirectory, zipPath, callPrefix],
    {execArgv: ['--import', 'tsx']},
  );
  child.on('message', () => child.kill('SIGKILL'));
  const [, signalName] = await once(child, 'exit');
  expect(signalName).toBe('SIGKILL');
}

test.each([
  ['unpacking', 'extractEntries'],
  ['storing the first file', 'moveFile'],
  ['writing some of the rows', 'insert into "objects"'],
  ['the last statement before the commit', 'DELETE FROM fileJournal'],
])(
  'the next launch undoes an import that was killed after %s',
  async (_, callPrefix) => {
    const phone = await openPhone(record);
    const stateBefore = await readState(phone);
    await killImportAfter(phone, callPrefix);
    expect(listStoredFiles(phone).length).toBeGreaterThan(
      stateBefore.files.length,
    );

    expect(await readState(await openTestStorage(phone))).toEqual(stateBefore);
  },
);

test('the next launch keeps an import that was killed after its commit', async () => {
  const uninterruptedPhone = await openPhone(record);
  await importZip(uninterruptedPhone, await createZip(entries));
  const phone = await openPhone(record);
  await killImportAfter(phone, 'COMMIT');

  expect(await readComparableHomes(await openTestStorage(phone))).toEqual(
    await readComparableHomes(uninterruptedPhone),
  );
});
