import exifr from 'exifr';

import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {
  addGeotag,
  createManifest,
  createPackageEntries,
  createZip,
  readZip,
} from '../support/handoff/packageBuilder';
import {expect, test} from './support/fixtures';
import {
  captureSharedFile,
  openExportSummary,
  pauseFileWrites,
  pickZip,
  readStoredData,
} from './support/handoffSteps';

const builder = createHomeBuilder('Flat');
const photo = builder.addPhoto(builder.addZone('Basement'));

async function openFlatSummary(app) {
  await app.grantPro();
  await app.seedHome(builder.record);
  await openExportSummary(app, 'Flat');
}

async function exportManifest(app, buttonName = 'Export') {
  const {bytes} = await captureSharedFile(app, buttonName);
  return JSON.parse((await readZip(bytes))['manifest.json']);
}

/** Goes through the paywall, as a free user does. */
async function importAndExport(app, entries) {
  await pickZip(app, await createZip(entries));
  await app.pressButton('Import');
  await app.pressButton('Export handoff');
  await app.pressButton('Subscribe');
  return captureSharedFile(app, 'Export');
}

test('acceptance 8: an exported home imports as an editable second home with equal counts', async ({
  app,
  page,
}) => {
  const file = await importAndExport(app, createPackageEntries());
  expect(file.name).toBe('Flat.homesys');
  await app.pressButton('Go back');
  const dataBefore = await readStoredData(app);

  await pickZip(app, file.bytes);
  await app.pressButton('Import');
  await expect(app.getHeading('Flat (2)')).toBeVisible();
  for (const [table, rows] of Object.entries(await readStoredData(app))) {
    expect(rows, table).toHaveLength(2 * dataBefore[table].length);
  }

  await page.getByRole('button', {name: /^Basement/}).click();
  await page.getByRole('button', {name: /^Boiler/}).click();
  await app.pressButton('Edit object');
  await app.getField('Name').fill('New boiler');
  await app.pressButton('Save');
  await expect(app.getHeading('New boiler')).toBeVisible();
  expect(
    await app.executeSql(
      "SELECT name FROM objects WHERE serial = '000123' ORDER BY name",
    ),
  ).toEqual([{name: 'Boiler'}, {name: 'New boiler'}]);
});

test('the summary shows the counts, size and contents', async ({app, page}) => {
  await openFlatSummary(app);
  await expect(page.getByTestId('record-count')).toHaveText([
    'Zones1',
    'Photos1',
    'Objects0',
  ]);
  await expect(app.getText(/One file of about [\d.]+ KB/)).toBeVisible();
  await expect(app.getText(/includes costs and serial numbers/)).toBeVisible();
  await app.expectAccessible();
});

test('"Prepared by" is written to the package', async ({app}) => {
  await openFlatSummary(app);
  await app.getField('Prepared by').fill(' Volt & Sons ');
  expect((await exportManifest(app)).home.preparedBy).toBe('Volt & Sons');
});

test('the next export suggests the last "Prepared by"', async ({app}) => {
  await openFlatSummary(app);
  await app.getField('Prepared by').fill('Volt & Sons');
  await captureSharedFile(app, 'Export');
  await app.pressButton('Export handoff');
  await expect(app.getField('Prepared by')).toHaveValue('Volt & Sons');
});

test('a missing photo is named, and the home exports without it', async ({
  app,
  page,
}) => {
  await openFlatSummary(app);
  await page.evaluate(
    path => window.hearthpinDev.files.removePath(`/data/${path}`),
    photo.filePath,
  );
  await app.pressButton('Export');
  await expect(page.getByRole('dialog')).toContainText('Photo 1 of “Basement”');
  await app.expectAccessible();
  expect((await exportManifest(app, 'Export without it')).photos).toEqual([]);
});

test('Cancel stops an export and leaves no file', async ({app, page}) => {
  await openFlatSummary(app);
  const resumeFileWrites = await pauseFileWrites(app);
  await app.pressButton('Export');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.pressButton('Cancel');
  await resumeFileWrites();

  await expect(app.getButton('Export')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(await app.listFilePaths()).toEqual([`/data/${photo.filePath}`]);
});

test('an export offers Cancel while it still reads the home', async ({
  app,
  page,
}) => {
  await openFlatSummary(app);
  await app.getButton('Export').waitFor();
  await page.evaluate(() => {
    window.hearthpinDev.files.getFileSize = () => new Promise(() => undefined);
  });
  await app.pressButton('Export');
  await expect(app.getButton('Cancel')).toBeVisible();
});

test('a full disk refuses the export with both sizes', async ({app, page}) => {
  await openFlatSummary(app);
  await app.setSwitch('disk', 'full');
  await app.pressButton('Export');
  await expect(page.getByRole('alert')).toContainText(
    /needs [\d.]+ KB .* has 0 bytes free/,
  );
});

test('a home over 2 GB gets a warning and can still be exported', async ({
  app,
  page,
}) => {
  await app.grantPro();
  await app.seedHome(builder.record);
  await page.evaluate(() => {
    window.hearthpinDev.files.getFileSize = async () => 2.1e9;
  });
  await openExportSummary(app, 'Flat');
  await expect(app.getText('This file is larger than 2 GB')).toBeVisible();
  await expect(app.getButton('Export')).toBeEnabled();
});

test('pictures from another tool’s package are exported without their GPS position', async ({
  app,
  page,
}) => {
  const picture = addGeotag(await page.screenshot({type: 'jpeg'}));
  expect(await exifr.parse(picture)).toHaveProperty('GPSLatitude');
  const manifest = createManifest();
  Object.assign(manifest.documents[0], {
    filePath: 'media/plate.jpg',
    mime: 'image/jpeg',
  });
  const entries = createPackageEntries(manifest).map(([name, content]) => [
    name,
    name.endsWith('.jpg') ? picture : content,
  ]);

  const contents = await readZip((await importAndExport(app, entries)).bytes);
  const latitudes = Object.keys(contents)
    .filter(name => name.endsWith('.jpg'))
    .map(async name => (await exifr.parse(contents[name]))?.GPSLatitude);
  expect(await Promise.all(latitudes)).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});
