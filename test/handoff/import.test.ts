import {listHomes} from '@/database/homes';
import {deleteRow} from '@/database/rowQueries';
import {CancelledError} from '@/features/handoff/progress';
import {finishWrite} from '@/features/storage/finishWrite';

import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {
  createFullRecord,
  createManifest,
  createPackageEntries,
  createZip,
} from '../support/handoff/packageBuilder';
import {
  createPhonePorts,
  exportHome,
  importZip,
  openPhone,
  readComparableHomes,
  readState,
} from '../support/handoff/phone';
import {interceptPorts} from '../support/handoff/interceptPorts';
import {openTestStorage} from '../support/testStorage';

async function importOwnHomeTwice() {
  const record = createFullRecord();
  const phone = await openPhone(record);
  const {bytes} = await exportHome(phone, record.home);
  const firstCopy = await importZip(phone, bytes);
  await importZip(phone, bytes);
  return {phone, firstCopy};
}

test('each import of one package gets a name of its own', async () => {
  const {phone} = await importOwnHomeTwice();
  expect((await listHomes(phone.db)).map(home => home.name)).toEqual([
    'Flat',
    'Flat (2)',
    'Flat (3)',
  ]);
});

test('deleting one import harms neither the other nor the original', async () => {
  const {phone, firstCopy} = await importOwnHomeTwice();
  const [original, , secondCopy] = await readComparableHomes(phone);
  await deleteRow(phone.db, 'homes', firstCopy.id);
  await finishWrite(phone);
  expect(await readComparableHomes(phone)).toEqual([original, secondCopy]);
});

test('a cancel while the rows are written adds nothing', async () => {
  const controller = new AbortController();
  const phone = await openTestStorage(
    interceptPorts(createPhonePorts(), (name, runCall) => {
      if (name.startsWith('insert into "tasks"')) {
        controller.abort();
      }
      return runCall();
    }),
  );
  const stateBefore = await readState(phone);
  const options = {signal: controller.signal, onProgress: () => undefined};
  await expect(
    importZip(phone, await createZip(createPackageEntries()), options),
  ).rejects.toThrow(CancelledError);
  expect(await readState(phone)).toEqual(stateBefore);
});

test('2,500 objects are written in three statements', async () => {
  const builder = createHomeBuilder('Flat');
  const zone = builder.addZone('Panel');
  for (let index = 0; index < 2500; index += 1) {
    builder.addObject(zone, `Breaker ${index}`);
  }
  let insertCount = 0;
  const phone = await openTestStorage(
    interceptPorts(createPhonePorts(), (name, runCall) => {
      insertCount += Number(name.startsWith('insert into "objects"'));
      return runCall();
    }),
  );
  await importZip(
    phone,
    await createZip(createPackageEntries(createManifest(builder.record))),
  );
  expect(insertCount).toBe(3);
});
