import {readFileSync} from 'node:fs';

import {PDFDocument} from 'pdf-lib';

import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {expect, test} from './support/fixtures';
import {readPdfPages} from './support/printingSteps';

async function openPanel(
  app,
  {objectNames = ['Hob', 'Oven'], isPro = true} = {},
) {
  const builder = createHomeBuilder('Flat');
  const zone = builder.addZone('Panel 1/2');
  objectNames.forEach(name => builder.addObject(zone, name));
  if (isPro) {
    await app.grantPro();
  }
  await app.seedHome(builder.record, {zone});
}

async function expectFirstPage(app) {
  await expect(app.page.getByAltText('Page 1')).toBeVisible();
}

async function sharePdf(app) {
  const pendingDownload = app.page.waitForEvent('download');
  await app.pressButton('Share PDF');
  const download = await pendingDownload;
  const bytes = readFileSync(await download.path());
  return {
    fileName: download.suggestedFilename(),
    pageSize: (await PDFDocument.load(bytes)).getPage(0).getSize(),
    text: (await readPdfPages(bytes)).join(),
  };
}

test('acceptance 7: a free user buys Pro and the register opens', async ({
  app,
  page,
}) => {
  await openPanel(app, {isPro: false});
  await app.pressButton('Print register');
  await expect(page.getByRole('dialog', {name: 'Hearthpin Pro'})).toBeVisible();
  await app.pressButton('Subscribe');
  await expect(app.getHeading('Print preview')).toBeVisible();
  await expectFirstPage(app);
  await app.expectAccessible();
});

for (const layout of ['register', 'labels']) {
  test(`Share PDF sends the zone's ${layout} under its name`, async ({app}) => {
    await openPanel(app);
    await app.pressButton(`Print ${layout}`);
    expect(await sharePdf(app)).toMatchObject({
      fileName: `Panel 1-2 ${layout}.pdf`,
      text: expect.stringMatching(/Hob.*Oven/s),
    });
  });
}

test('Print label prints only that object', async ({app, page}) => {
  await openPanel(app);
  await page.getByTestId('zone-object-row').filter({hasText: 'Oven'}).click();
  await app.pressButton('Print label');
  const {text} = await sharePdf(app);
  expect(text.match(/Hob|Oven/g)).toEqual(['Oven']);
});

test('metric units default to A4', async ({app}) => {
  await app.setSwitch('region', 'Germany');
  await openPanel(app);
  await app.pressButton('Print register');
  expect((await sharePdf(app)).pageSize).toEqual({width: 595, height: 841});
});

test('changing the paper renders the PDF again', async ({app}) => {
  await openPanel(app);
  await app.pressButton('Print register');
  expect((await sharePdf(app)).pageSize).toEqual({width: 612, height: 792});
  await app.selectChoice('A4');
  expect((await sharePdf(app)).pageSize).toEqual({width: 595, height: 841});
});

test('Print hands the PDF to the printer', async ({app, page}) => {
  await openPanel(app);
  await app.pressButton('Print register');
  const openedUrls = await page.evaluateHandle(() => {
    const urls = [];
    window.open = url => urls.push(url);
    return urls;
  });
  await app.pressButton('Print');
  await expect
    .poll(() => openedUrls.jsonValue())
    .toEqual([expect.stringMatching(/^blob:/)]);
});

test('leaving the preview removes its files', async ({app}) => {
  await openPanel(app);
  await app.pressButton('Print register');
  await app.selectChoice('A4');
  await expectFirstPage(app);
  await app.pressButton('Go back');
  await expect.poll(() => app.listFilePaths()).toEqual([]);
});

test('a zone with no objects has nothing to print', async ({app}) => {
  await openPanel(app, {objectNames: []});
  await app.pressButton('Zone options');
  await app.pressButton('Print register');
  await expect(app.getHeading('Nothing to print yet')).toBeVisible();
});

test('a full disk is explained, and Try again recovers', async ({app}) => {
  await openPanel(app);
  await app.setSwitch('disk', 'full');
  app.allowedErrors.push(/could not be prepared/);
  await app.pressButton('Print register');
  await expect(
    app.getText(/Check that your iPhone has free space/),
  ).toBeVisible();
  await app.setSwitch('disk', 'normal');
  await app.pressButton('Try again');
  await expectFirstPage(app);
});
