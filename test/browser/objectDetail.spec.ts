import {
  createBoilerHome,
  createDocumentedBoilerHome,
} from '../support/boilerHome';
import {tapPhoto} from './support/editorSteps';
import {expect, test} from './support/fixtures';
import {
  fillFields,
  openBoiler,
  saveForm,
  selectRecordAction,
} from './support/objectSteps';

test('shows every kind of record', async ({app}) => {
  await openBoiler(app, createDocumentedBoilerHome());
  for (const text of [
    'At least 1.125 bar',
    'Main valve',
    'Manual',
    'Bleed radiators',
  ]) {
    await expect(app.getText(text)).toBeVisible();
  }
  await app.getHeading('Service log').scrollIntoViewIfNeeded();
  await expect(app.getText('Annual service')).toBeVisible();
  await app.expectAccessible();
});

test('a reading range can be negative and end at 0', async ({app}) => {
  await openBoiler(app, createBoilerHome());
  await app.pressButton('Add reading range');
  await app.selectChoice('°F');
  await saveForm(app, {Name: 'Brine', Minimum: '-4,5', Maximum: '0'});
  await expect(app.getText('-4.5 to 0 °F')).toBeVisible();
});

test('a minimum above the maximum gets its message and loses nothing', async ({
  app,
}) => {
  await openBoiler(app, createBoilerHome());
  await app.pressButton('Add reading range');
  await fillFields(app, {Name: 'Pressure', Minimum: '10', Maximum: '9'});
  await app.pressButton('Save');
  await expect(
    app.getText('The minimum must not exceed the maximum.'),
  ).toBeVisible();
  await expect(app.getField('Minimum')).toHaveValue('10');
  await app.expectAccessible();
});

test('a saved reading reopens and saves unchanged in Germany', async ({
  app,
}) => {
  await app.setSwitch('region', 'Germany');
  await openBoiler(app, createDocumentedBoilerHome());
  await app.pressButton(/^Pressure/);
  await expect(app.getField('Minimum')).toHaveValue('1,125');
  await saveForm(app, {Maximum: '2'});
  expect(await app.executeSql('SELECT min, max FROM readings')).toEqual([
    {min: 1.125, max: 2},
  ]);
});

test('a service entry stores its cost exactly', async ({app}) => {
  await openBoiler(app, createBoilerHome());
  await app.pressButton('Add service entry');
  await saveForm(app, {Description: 'New burner', Cost: '1.234,50'});
  await expect(app.getText('New burner')).toBeInViewport();
  expect(await app.executeSql('SELECT cost FROM serviceEntries')).toEqual([
    {cost: '1234.50'},
  ]);
});

test('an ambiguous cost gets a message with both meanings', async ({app}) => {
  await openBoiler(app, createBoilerHome());
  await app.pressButton('Add service entry');
  await fillFields(app, {Description: 'New burner', Cost: '1,500'});
  await app.pressButton('Save');
  await expect(app.getText(/^This could mean 1500 or 1\.5\./)).toBeInViewport();
  await app.expectAccessible();
});

test('a service entry can be edited', async ({app}) => {
  await openBoiler(app, createDocumentedBoilerHome());
  await app.getHeading('Service log').scrollIntoViewIfNeeded();
  await app.pressButton(/^Annual service/);
  await saveForm(app, {'Performed by': 'Installer'});
  await expect(app.getText('1 May 2026 · Installer')).toBeVisible();
});

test('a log of 500 entries renders only those near the screen', async ({
  app,
  page,
}) => {
  const home = createBoilerHome();
  for (let index = 1; index <= 500; index += 1) {
    home.addRow('serviceEntries', {
      objectId: home.boiler.id,
      date: '2026-05-01',
      description: `Visit ${index}`,
    });
  }
  await openBoiler(app, home);
  await app.getHeading('Service log').scrollIntoViewIfNeeded();
  await expect(app.getText('Visit 500')).toBeVisible();
  expect(await page.getByTestId('service-entry').count()).toBeLessThan(50);
});

test('a connection and its note show on both objects', async ({app}) => {
  await openBoiler(app, createBoilerHome());
  await app.pressButton('Link connection');
  await app.pressButton(/^Main valve/);
  await app.expectAccessible();
  await saveForm(app, {Note: 'Cold feed'});
  await app.pressButton(/^Main valve.*Cold feed/);
  await expect(app.getButton(/^Gas boiler.*Cold feed/)).toBeVisible();
});

test('deleting a connection keeps both objects', async ({app}) => {
  await openBoiler(app, createDocumentedBoilerHome());
  await selectRecordAction(app, 'Main valve', 'Delete connection');
  await app.pressButton('Delete');
  await expect(app.getButton('Link connection')).toBeVisible();
  await expect(app.getText('Main valve')).toBeHidden();
  expect(await app.executeSql('SELECT id FROM objects')).toHaveLength(2);
});

test('deleting an object says what goes, then returns to its zone', async ({
  app,
}) => {
  await openBoiler(app, createDocumentedBoilerHome());
  await app.pressButton('Object options');
  await app.pressButton('Delete object');
  await expect(app.getText(/^This also deletes its 1 pin/)).toBeVisible();
  await app.pressButton('Delete');
  await expect(app.getHeading('Cellar')).toBeVisible();
  await expect(app.getText('Gas boiler')).toBeHidden();
});

test('Pin on photo adds a first photo, then shows the new pin', async ({
  app,
  page,
}) => {
  await openBoiler(app, createBoilerHome());
  await app.pressButton('Pin on photo');
  await app.pressButton('Take photo');
  await app.pressButton('Shutter');
  await app.pressButton('Use photo');
  await tapPhoto(page, {x: 0.5, y: 0.5});
  await expect(app.getButton('Gas boiler')).toBeVisible();
  await app.pressButton('Go back');
  await expect(app.getButton('Open pinned photo')).toBeVisible();
});

test('a task added here is linked to the object', async ({app}) => {
  await openBoiler(app, createBoilerHome());
  await app.pressButton('Add task');
  await saveForm(app, {Title: 'Book a service'});
  await expect(app.getButton('Complete: Book a service')).toBeVisible();
});
