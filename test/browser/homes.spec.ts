import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {expect, test} from './support/fixtures';
import {createHome, getHomeCards, openHome} from './support/zoneSteps';

const CONFIRMATION_FIELD = 'Type the home’s name to confirm';

async function seedMappedHome(app, name, homeFields = {}) {
  const builder = createHomeBuilder(name, homeFields);
  builder.addPhoto(builder.addZone('Panel', builder.addZone('Hall')));
  builder.addTask('Test the alarm', '2027-02-01');
  await app.seedHome(builder.record);
}

test('acceptance 1: a fresh install is empty, and creating "Flat" shows one card with 0 zones', async ({
  app,
}) => {
  await expect(app.getHeading('Map your first home')).toBeVisible();
  await expect(app.getButton('Import handoff')).toBeVisible();
  await app.expectAccessible();
  await createHome(app, 'Flat');
  await expect(getHomeCards(app)).toHaveText([/^Flat0 zones/]);
});

test('a name that is too long gets an error and stays in the field', async ({
  app,
}) => {
  const name = 'x'.repeat(61);
  await app.pressButton('Create home');
  await app.getField('Name').fill(name);
  await app.pressButton('Save');
  await expect(app.getText('Use 60 characters or fewer.')).toBeVisible();
  await expect(app.getField('Name')).toHaveValue(name);
  await app.expectAccessible();
});

test('a new home is scrolled into view', async ({app}) => {
  for (const name of ['Attic', 'Barn', 'Cabin']) {
    await seedMappedHome(app, name);
  }
  await createHome(app, 'Yurt');
  await expect(app.getText('Yurt')).toBeInViewport();
});

test('the card of an imported home shows its counts and preparer', async ({
  app,
}) => {
  await seedMappedHome(app, 'Flat', {
    origin: 'imported',
    preparedBy: 'Volt Ltd',
  });
  await expect(getHomeCards(app)).toHaveText(
    'Flat 2 zones 1 open task Imported · Prepared by Volt Ltd',
    {useInnerText: true},
  );
  await app.expectAccessible();
});

test('a long press renames a home', async ({app, page}) => {
  await createHome(app, 'Flat');
  await getHomeCards(app).hover();
  await page.mouse.down();
  await expect(app.getButton('Export handoff')).toBeVisible();
  await page.mouse.up();
  await app.pressButton('Rename');
  await app.getField('Name').fill('Loft');
  await app.getField('Name').press('Enter');
  await expect(getHomeCards(app)).toHaveText([/^Loft/]);
});

test('a wrong name does not delete the home', async ({app}) => {
  await createHome(app, 'Flat');
  await app.pressButton('Home options: Flat');
  await app.pressButton('Delete');
  await app.getField(CONFIRMATION_FIELD).fill('Fla');
  await app.pressButton('Delete');
  await expect(app.getText(/not this home’s name/)).toBeVisible();
  expect(await app.executeSql('SELECT name FROM homes')).toEqual([
    {name: 'Flat'},
  ]);
  await app.expectAccessible();
});

test('typing the name deletes the open home and its files', async ({app}) => {
  await seedMappedHome(app, "Mum's House");
  await openHome(app, "Mum's House");
  await app.pressButton('Home options');
  await app.pressButton('Delete');
  await app.getField(CONFIRMATION_FIELD).fill('mum’s house ');
  await app.pressButton('Delete');
  await expect(app.getHeading('Map your first home')).toBeVisible();
  expect(await app.listFilePaths()).toEqual([]);
});
