import {cpSync} from 'node:fs';
import {rm} from 'node:fs/promises';

import {deleteRow} from '@/database/rowQueries';
import {addPhotos} from '@/features/photos/addPhotos';
import {finishWrite} from '@/features/storage/finishWrite';

import {interceptPorts} from '../support/handoff/interceptPorts';
import {
  createBackupEntries,
  createFullRecord,
  createManifest,
  createPackageEntries,
  createZip,
} from '../support/handoff/packageBuilder';
import {
  createPhonePorts,
  exportAllHomes,
  exportHome,
  importZip,
  openPhone,
  readComparableHomes,
  readState,
} from '../support/handoff/phone';
import {listStoredFiles, openTestStorage} from '../support/testStorage';

// Each test repeats its operation up to a hundred times.
jest.setTimeout(300_000);

const record = createFullRecord('Own home');
const manifests = ['Flat', 'Cottage'].map(name =>
  createManifest(createFullRecord(name)),
);

const packageZip = createZip(createPackageEntries(manifests[0]));
const backupZip = createZip(createBackupEntries(manifests));

async function addPhoto(phone) {
  const source = {
    path: `${phone.files.temporaryDirectory}/picked`,
    name: 'Photo 1',
  };
  const {addedPhotoIds} = await addPhotos(phone, record.zones[0].id, [source]);
  if (addedPhotoIds.length === 0) {
    throw new Error('addPhotos reported a failure');
  }
}

const OPERATIONS = {
  import: async (phone, options) => importZip(phone, await packageZip, options),
  restore: async (phone, options) => importZip(phone, await backupZip, options),
  'handoff export': (phone, options) => exportHome(phone, record.home, options),
  'backup export': (phone, options) => exportAllHomes(phone, options),
  'add photo': addPhoto,
  'delete home': phone => deleteRow(phone.db, 'homes', record.home.id),
};

const isFileCall = name => /^[a-z]\w+$/.test(name);

/** Each receives the call at the fault's index (`offset` 0) and every later call. */
const FAULTS = {
  'a failure': ({offset, runCall}) =>
    offset === 0 ? Promise.reject(new Error('EIO')) : runCall(),
  // The failing file call has already written its output, and no clean-up works until the relaunch.
  'a lasting failure': async ({offset, name, runCall}) => {
    if (offset === 0 && isFileCall(name)) {
      await runCall();
    }
    throw new Error('ENOSPC');
  },
};

function cancelOperation({controller, runCall}) {
  controller.abort();
  return runCall();
}

/** Copies the data of `template` to new ports. Their commits skip fsync, which only a power loss needs. */
function cloneInstallation(template) {
  const ports = createPhonePorts();
  cpSync(template.rootDirectory, ports.rootDirectory, {recursive: true});
  async function openConnection() {
    const connection = await ports.sql.openConnection();
    await connection.executeStatement('PRAGMA synchronous = OFF', []);
    return connection;
  }
  return {...ports, sql: {openConnection}};
}

/** Runs `operation` on a copy of `template` with `fault` from call `faultIndex` on, then relaunches. */
async function runWithFault(template, operation, fault, faultIndex) {
  const ports = cloneInstallation(template);
  const controller = new AbortController();
  let isStarted = false;
  let callCount = 0;
  const phone = await openTestStorage(
    interceptPorts(ports, (name, runCall) => {
      const offset = isStarted ? callCount++ - faultIndex : -1;
      return offset < 0
        ? runCall()
        : fault({offset, name, runCall, controller});
    }),
  );

  isStarted = true;
  const options = {signal: controller.signal, onProgress: () => undefined};
  const [{status}] = await Promise.allSettled([operation(phone, options)]);
  await finishWrite(phone);
  await phone.db.destroy();

  const relaunchedPhone = await openTestStorage(ports);
  const state = await readState(relaunchedPhone);
  const content = {
    homes: await readComparableHomes(relaunchedPhone),
    fileCount: listStoredFiles(relaunchedPhone).length,
  };
  await relaunchedPhone.db.destroy();
  await rm(ports.rootDirectory, {recursive: true});
  return {status, callCount, state, content};
}

/** A run that reports success must equal an undisturbed one, and a run that fails must change nothing. */
async function expectAllOrNothing(operation, fault) {
  const template = await openPhone(record);
  await finishWrite(template);
  const stateBefore = await readState(template);
  const cleanRun = await runWithFault(template, operation, fault, Infinity);
  expect(cleanRun.status).toBe('fulfilled');

  // Each run has its own directory, so the runs can wait for the disk concurrently.
  const runs = await Promise.all(
    Array.from({length: cleanRun.callCount}, (_, faultIndex) =>
      runWithFault(template, operation, fault, faultIndex),
    ),
  );
  for (const [faultIndex, {status, state, content}] of runs.entries()) {
    if (status === 'fulfilled') {
      expect({faultIndex, content}).toEqual({
        faultIndex,
        content: cleanRun.content,
      });
    } else {
      expect({faultIndex, state}).toEqual({faultIndex, state: stateBefore});
    }
  }
  expect(runs.map(run => run.status)).toContain('rejected');
}

describe.each(Object.keys(FAULTS))(
  'with %s at each file and SQL call',
  faultName => {
    test.each(Object.keys(OPERATIONS))('%s is all or nothing', operationName =>
      expectAllOrNothing(OPERATIONS[operationName], FAULTS[faultName]),
    );
  },
);

test.each(['import', 'handoff export'])(
  '%s is all or nothing with a cancel at each call',
  operationName =>
    expectAllOrNothing(OPERATIONS[operationName], cancelOperation),
);
