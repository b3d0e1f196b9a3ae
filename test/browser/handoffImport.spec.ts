import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {
  createBackupEntries,
  createCorruptZip,
  createFullRecord,
  createManifest,
  createPackageEntries,
  createZip,
} from '../support/handoff/packageBuilder';
import {expect, test} from './support/fixtures';
import {
  captureSharedFile,
  listHomeNames,
  pauseFileWrites,
  pickZip,
  readStoredData,
  receiveZip,
} from './support/handoffSteps';

const DAMAGED_MESSAGE = 'This package is damaged or from a newer version.';

const manifest = createManifest(
  createFullRecord('Flat', {preparedBy: 'Volt & Sons'}),
);
const createPackage = (changes = {}) =>
  createZip(createPackageEntries({...manifest, ...changes}));

async function listInboxFiles(app) {
  return (await app.listFilePaths()).filter(path => path.startsWith('/Inbox/'));
}

async function seedCottage(app, {opensZone = false} = {}) {
  const builder = createHomeBuilder('Cottage');
  const zone = builder.addZone('Cellar');
  builder.addPhoto(zone);
  await app.seedHome(builder.record, {zone: opensZone ? zone : null});
}

test('acceptance 9: a package of version 99 is refused and changes no data', async ({
  app,
}) => {
  await seedCottage(app);
  const dataBefore = await readStoredData(app);
  await pickZip(app, await createPackage({formatVersion: 99}));
  await expect(app.getText(DAMAGED_MESSAGE)).toBeVisible();
  await expect(app.getText(/format version 99/)).toBeVisible();
  await app.expectAccessible();
  await app.pressButton('Done');
  await expect.poll(() => readStoredData(app)).toEqual(dataBefore);
});

test('the preview shows the name, preparer and counts before anything is added', async ({
  app,
  page,
}) => {
  await pickZip(app, await createPackage());
  await expect(app.getHeading('Flat')).toBeVisible();
  await expect(app.getText('Prepared by Volt & Sons')).toBeVisible();
  await expect(page.getByTestId('record-count')).toContainText([
    'Zones2',
    'Photos2',
    'Objects2',
    'Documents1',
  ]);
  await app.expectAccessible();
  expect(await listHomeNames(app)).toEqual([]);
});

test('a double tap on Import adds one home', async ({app}) => {
  await pickZip(app, await createPackage());
  await app.getButton('Import').dblclick();
  await expect(app.getButton('Export handoff')).toBeVisible();
  expect(await listHomeNames(app)).toEqual(['Flat']);
});

test('a wrong checksum found during the import refuses the package', async ({
  app,
}) => {
  await pickZip(app, await createCorruptZip(createPackageEntries()));
  await app.pressButton('Import');
  await expect(app.getText(DAMAGED_MESSAGE)).toBeVisible();
  expect(await listHomeNames(app)).toEqual([]);
});

test('Cancel stops an import and adds nothing', async ({app}) => {
  await pickZip(app, await createPackage());
  await app.getButton('Import').waitFor();
  const dataBefore = await readStoredData(app);
  const resumeFileWrites = await pauseFileWrites(app);
  await app.pressButton('Import');
  await app.pressButton('Cancel');
  await resumeFileWrites();
  await expect(app.getButton('Import')).toBeEnabled();
  expect(await readStoredData(app)).toEqual(dataBefore);
});

test('an import that met a full disk succeeds once there is space', async ({
  app,
  page,
}) => {
  await pickZip(app, await createPackage());
  await app.getButton('Import').waitFor();
  await app.setSwitch('disk', 'full');
  await app.pressButton('Import');
  await expect(page.getByRole('alert')).toContainText('has 0 bytes free');
  await app.setSwitch('disk', 'normal');
  await app.pressButton('Import');
  await expect.poll(() => listHomeNames(app)).toEqual(['Flat']);
});

for (const appState of ['running', 'closed']) {
  test(`a package sent to the ${appState} app is imported and leaves the inbox`, async ({
    app,
  }) => {
    await receiveZip(app, await createPackage(), appState);
    await app.pressButton('Import');
    await expect(app.getButton('Export handoff')).toBeVisible();
    expect(await listInboxFiles(app)).toEqual([]);
  });
}

test('a refused file from another app leaves the inbox once it is saved to Files', async ({
  app,
}) => {
  const zip = await createPackage({formatVersion: 2});
  await receiveZip(app, zip);
  await expect(app.getText(DAMAGED_MESSAGE)).toBeVisible();
  expect(await captureSharedFile(app, 'Save to Files')).toEqual({
    name: 'Flat.homesys',
    bytes: zip,
  });
  await app.pressButton('Done');
  await expect.poll(() => listInboxFiles(app)).toEqual([]);
});

test('a file that is kept for later opens at the next launch', async ({
  app,
}) => {
  await receiveZip(app, await createPackage());
  await app.pressButton('Close');
  await app.expectAccessible();
  await app.pressButton('Keep for later');
  await expect(app.getButton('Create home')).toBeVisible();
  await app.launchApp();
  await expect(app.getHeading('Flat')).toBeVisible();
});

test('a partly restored backup from another app is deleted only on request', async ({
  app,
  page,
}) => {
  const otherManifest = createManifest(createFullRecord('Loft'));
  await receiveZip(
    app,
    await createZip(createBackupEntries([manifest, otherManifest])),
  );
  await page.getByRole('checkbox', {name: 'Loft'}).click();
  await app.pressButton('Restore');
  await app.getHeading('Keep this file?').waitFor();
  expect(await listInboxFiles(app)).toHaveLength(1);
  await app.pressButton('Delete file');
  await app.pressButton('Delete');
  await expect.poll(() => listInboxFiles(app)).toEqual([]);
});

test('two files from another app are offered one after the other', async ({
  app,
}) => {
  await receiveZip(app, await createPackage());
  await app.getHeading('Flat').waitFor();
  await receiveZip(
    app,
    await createPackage({home: {...manifest.home, name: 'Loft'}}),
  );
  await app.pressButton('Import');
  await app.getHeading('Loft').waitFor();
  await app.pressButton('Import');
  await expect.poll(() => listHomeNames(app)).toEqual(['Flat', 'Loft']);
});

test('a changed form survives an import that opened on top of it', async ({
  app,
}) => {
  await seedCottage(app, {opensZone: true});
  await app.pressButton('Add object');
  await app.getField('Name').fill('Sump pump');
  await receiveZip(app, await createPackage());
  await app.pressButton('Import');
  await app.pressButton('Keep editing');
  await expect(app.getField('Name')).toHaveValue('Sump pump');
  expect(await listHomeNames(app)).toEqual(['Cottage', 'Flat']);
});

test('a file from another app waits for an open sheet', async ({app}) => {
  await app.pressButton('Create home');
  await app.page.getByRole('textbox').fill('Cottage');
  await receiveZip(app, await createPackage());
  await expect(app.getText(/A file has arrived/)).toBeVisible();
  await app.page.getByRole('textbox').press('Enter');
  await app.pressButton('Import');
  await expect.poll(() => listHomeNames(app)).toEqual(['Cottage', 'Flat']);
});
