import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {
  createBackupEntries,
  createManifest,
  createPackageEntries,
  createZip,
} from '../support/handoff/packageBuilder';
import {expect, test} from './support/fixtures';
import {
  captureSharedFile,
  listHomeNames,
  pickZip,
} from './support/handoffSteps';

const CARD_TITLE = 'Include your homes in iCloud Backup?';

const flat = createHomeBuilder('Flat').record;
const cottage = createHomeBuilder('Cottage', {origin: 'imported'}).record;
const createBackup = settings =>
  createZip(createBackupEntries([flat, cottage].map(createManifest), settings));

const readStoredText = (page, key) =>
  page.evaluate(name => localStorage.getItem(name), key);

test('a free user backs up every home and restores them on a new phone', async ({
  app,
  page,
}) => {
  await app.seedHome(flat);
  await app.seedHome(cottage);
  await app.openTab('Settings');
  await app.pressButton('Export backup');
  await expect(app.getText(/^(Cottage|Flat)$/)).toHaveText(['Cottage', 'Flat']);
  await app.expectAccessible();
  const {bytes} = await captureSharedFile(app, 'Export');
  await app.getText('Backup exported').waitFor();

  await page.evaluate(() => window.hearthpinDev.resetData());
  await app.launchApp();
  await app.openTab('Settings');
  await pickZip(app, bytes, 'Restore backup');
  await app.pressButton('Restore');
  await expect(page.getByTestId('home-card')).toContainText([
    'Cottage',
    'Flat',
  ]);
});

test('a backup picked from Homes lists its homes, with those on the phone unticked', async ({
  app,
  page,
}) => {
  await app.seedHome(flat);
  await pickZip(app, await createBackup());
  await expect(page.getByRole('checkbox', {name: 'Flat'})).not.toBeChecked();
  await expect(page.getByRole('checkbox', {name: 'Cottage'})).toBeChecked();
  await app.expectAccessible();
});

test('a restore adds exactly the ticked homes and replaces none', async ({
  app,
  page,
}) => {
  await app.seedHome(flat);
  await pickZip(app, await createBackup());
  await page.getByRole('checkbox', {name: 'Flat'}).click();
  await page.getByRole('checkbox', {name: 'Cottage'}).click();
  await app.pressButton('Restore');
  await expect.poll(() => listHomeNames(app)).toEqual(['Flat', 'Flat (2)']);
});

test('a restore fills in only the settings that the phone lacks', async ({
  app,
  page,
}) => {
  await app.setStoredValue('preparedBy', 'New name');
  await pickZip(
    app,
    await createBackup({unitSystem: 'metric', preparedBy: 'Old name'}),
  );
  await app.pressButton('Restore');
  await app.getText('Restored 2 homes').waitFor();
  expect(await readStoredText(page, 'unitSystem')).toBe('"metric"');
  expect(await readStoredText(page, 'preparedBy')).toBe('"New name"');
});

test('a package picked from Settings opens the import preview', async ({
  app,
}) => {
  await app.openTab('Settings');
  await pickZip(app, await createZip(createPackageEntries()), 'Restore backup');
  await expect(app.getHeading('Import handoff')).toBeVisible();
});

test('the iCloud card appears with the first home and stays until it is answered', async ({
  app,
}) => {
  await expect(app.getHeading(CARD_TITLE)).toBeHidden();
  await app.seedHome(flat);
  await expect(app.getHeading(CARD_TITLE)).toBeVisible();
  await app.pressButton('Keep out');
  await app.launchApp();
  await app.getText('Flat').waitFor();
  await expect(app.getHeading(CARD_TITLE)).toBeHidden();
});

test('the records stay out of the phone’s backup until the switch is turned on', async ({
  app,
  page,
}) => {
  const readFlag = () => readStoredText(page, 'standIn.deviceBackupEnabled');
  expect(await readFlag()).toBe('false');
  await app.openTab('Settings');
  await page.getByRole('switch', {name: 'Include in iCloud Backup'}).click();
  await expect.poll(readFlag).toBe('true');
});
