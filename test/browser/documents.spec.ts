import {readFileSync} from 'node:fs';

import {createBoilerHome} from '../support/boilerHome';
import {addGeotag} from '../support/handoff/packageBuilder';
import {expect, test} from './support/fixtures';
import {openBoiler, saveForm, selectRecordAction} from './support/objectSteps';

const SPREADSHEET = {
  name: 'Parts list.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from('part,count\nseal,2\n'),
};

async function attachSpreadsheet(app) {
  await app.pressButton('Add document');
  await app.chooseFiles('File', SPREADSHEET);
}

/** 3,000 px wide, which is over the limit for zone photos. */
async function createGeotaggedJpeg(page) {
  const dataUrl = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), {
      width: 3000,
      height: 200,
    }).toDataURL('image/jpeg'),
  );
  const buffer = addGeotag(Buffer.from(dataUrl.split(',')[1], 'base64'));
  return {name: 'Rating plate.jpg', mimeType: 'image/jpeg', buffer};
}

async function inspectStoredPicture(app) {
  const [{filePath}] = await app.executeSql('SELECT filePath FROM documents');
  return app.page.evaluate(async path => {
    const {files, readFile} = window.hearthpinDev;
    const file = await readFile(`${files.dataDirectory}/${path}`);
    return {
      width: (await createImageBitmap(file)).width,
      hasExif: (await file.text()).includes('Exif'),
    };
  }, filePath);
}

test.beforeEach(async ({app}) => {
  await app.grantPro();
  await openBoiler(app, createBoilerHome());
});

test('an attached file opens with its content unchanged', async ({
  app,
  page,
}) => {
  await attachSpreadsheet(app);
  const download = page.waitForEvent('download');
  await app.pressButton(/^Parts list/);
  expect(readFileSync(await (await download).path())).toEqual(
    SPREADSHEET.buffer,
  );
});

test('a document can be renamed', async ({app}) => {
  await attachSpreadsheet(app);
  await selectRecordAction(app, 'Parts list', 'Rename document');
  await app.expectAccessible();
  await saveForm(app, {Title: 'Spares'});
  await expect(app.getText('Spares')).toBeVisible();
});

test('deleting a document removes its file', async ({app}) => {
  await attachSpreadsheet(app);
  await selectRecordAction(app, 'Parts list', 'Delete document');
  await app.pressButton('Delete');
  await expect.poll(() => app.listFilePaths()).toEqual([]);
});

test('a picture picked as a file keeps its width and loses its position', async ({
  app,
  page,
}) => {
  await app.pressButton('Add document');
  await app.chooseFiles('File', await createGeotaggedJpeg(page));
  await expect(app.getText('Rating plate')).toBeVisible();
  expect(await inspectStoredPicture(app)).toEqual({
    width: 3000,
    hasExif: false,
  });
});

test('a picture from the library keeps its width and loses its position', async ({
  app,
  page,
}) => {
  await app.pressButton('Add document');
  await app.pressButton('Photo');
  await app.chooseFiles('Choose from library', await createGeotaggedJpeg(page));
  await saveForm(app);
  expect(await inspectStoredPicture(app)).toEqual({
    width: 3000,
    hasExif: false,
  });
});

test.describe('a capture whose save fails', () => {
  test.beforeEach(async ({app}) => {
    for (const name of ['Add document', 'Photo', 'Take photo', 'Shutter']) {
      await app.pressButton(name);
    }
    await app.getButton('Use photo').waitFor();
    await app.setSwitch('disk', 'full');
    await app.pressButton('Use photo');
    await app.getHeading('The document could not be saved').waitFor();
  });

  test('survives a dismissed sheet and is saved by Try again', async ({
    app,
  }) => {
    await app.pressButton('Close');
    await app.pressButton('Cancel');
    await app.setSwitch('disk', 'normal');
    await app.pressButton('Try again');
    await saveForm(app, {Title: 'Rating plate'});
    expect(await app.listFilePaths()).toEqual([
      expect.stringMatching(/^\/data\/media\//),
    ]);
  });

  test('leaves no file after Discard', async ({app}) => {
    await app.pressButton('Discard');
    await app.pressButton('Discard permanently');
    await expect.poll(() => app.listFilePaths()).toEqual([]);
  });
});

test('a scan is kept when its title form is dismissed', async ({app}) => {
  await app.pressButton('Add document');
  await app.pressButton('Scan');
  await expect(app.getField('Title')).toBeVisible();
  await app.pressButton('Close');
  await expect(app.getButton(/^Scan Added/)).toBeVisible();
});

test('scanning with the camera denied offers the system settings', async ({
  app,
}) => {
  await app.setSwitch('cameraPermission', 'denied');
  await app.pressButton('Add document');
  await app.pressButton('Scan');
  await expect(app.getButton('Open Settings')).toBeVisible();
});
