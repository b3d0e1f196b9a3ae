import {writeFileSync} from 'node:fs';

import fc from 'fast-check';

import {readHomeRecords} from '@/database/readHomeRecords';
import {resolveMediaPath} from '@/features/storage/mediaFiles';
import {listMediaReferences} from '@/models/handoff/recordMedia';

import {homeArbitrary} from '../support/handoff/homeArbitrary';
import {
  exportAllHomes,
  exportHome,
  importZip,
  openPhone,
  readComparableHomes,
} from '../support/handoff/phone';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

async function openSender(homes) {
  const phone = await openPhone(...homes.map(({record}) => record));
  for (const {record, fileContents} of homes) {
    listMediaReferences(record).forEach(({path}, index) =>
      writeFileSync(resolveMediaPath(phone.files, path), fileContents[index]),
    );
  }
  return phone;
}

async function transferHome(home) {
  const sender = await openSender([home]);
  const recipient = await openPhone();
  await importZip(
    recipient,
    (await exportHome(sender, home.record.home)).bytes,
  );
  return {sender, recipient};
}

const clearReminders = record => ({
  ...record,
  tasks: record.tasks.map(task => ({...task, notifyId: null})),
});

test('a handoff keeps every field, link and file byte of a random home', async () => {
  const property = fc.asyncProperty(homeArbitrary, async home => {
    const {sender, recipient} = await transferHome(home);
    const [original] = await readComparableHomes(sender);
    expect(await readComparableHomes(recipient)).toEqual([
      {
        ...clearReminders(original),
        home: {...original.home, origin: 'imported'},
      },
    ]);
  });
  await fc.assert(property, {seed: 1, numRuns: 25});
});

test('a handoff keeps no id or file name of a random home', async () => {
  const property = fc.asyncProperty(homeArbitrary, async home => {
    const {recipient} = await transferHome(home);
    const importedJson = JSON.stringify(await readHomeRecords(recipient.db));
    const oldIds = JSON.stringify(home.record).match(UUID_PATTERN);
    expect(oldIds.filter(id => importedJson.includes(id))).toEqual([]);
  });
  await fc.assert(property, {seed: 2, numRuns: 5});
});

test('a backup keeps every field, link, file byte and origin of random homes', async () => {
  const homesArbitrary = fc.uniqueArray(homeArbitrary, {
    maxLength: 3,
    selector: ({record}) => record.home.name,
  });
  const property = fc.asyncProperty(homesArbitrary, async homes => {
    const oldPhone = await openSender(homes);
    const newPhone = await openPhone();
    await importZip(newPhone, (await exportAllHomes(oldPhone)).bytes);
    expect(await readComparableHomes(newPhone)).toEqual(
      (await readComparableHomes(oldPhone)).map(clearReminders),
    );
  });
  await fc.assert(property, {seed: 3, numRuns: 5});
});
