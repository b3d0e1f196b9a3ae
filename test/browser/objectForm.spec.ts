import {createBoilerHome} from '../support/boilerHome';
import {expect, test} from './support/fixtures';
import {fillFields, openBoiler, saveForm} from './support/objectSteps';

async function openNewObjectForm(app) {
  const {record, zone} = createBoilerHome();
  await app.seedHome(record, {zone});
  await app.pressButton('Add object');
}

test('a new object needs only a name and takes its kind from the zone', async ({
  app,
}) => {
  await openNewObjectForm(app);
  await saveForm(app, {Name: ' Garden tap '});
  await app.pressButton(/^Garden tap/);
  await expect(app.getHeading('Garden tap')).toBeVisible();
  await expect(app.getText('Valve')).toBeVisible();
});

test('a missing name gets its message and keeps the other fields', async ({
  app,
}) => {
  await openNewObjectForm(app);
  await fillFields(app, {Purpose: 'Outside tap'});
  await app.pressButton('Save');
  await expect(app.getText('Enter a name.')).toBeVisible();
  await expect(app.getField('Purpose')).toHaveValue('Outside tap');
  await app.expectAccessible();
});

test('a duplicate label gets a hint and is still saved', async ({app}) => {
  await openNewObjectForm(app);
  await fillFields(app, {Name: 'Garden tap', 'Physical label': 'V1'});
  await expect(
    app.getText(/“Main valve” already uses this label/),
  ).toBeVisible();
  await saveForm(app);
  await expect(app.getButton(/^Garden tap.*V1/)).toBeVisible();
});

test('edited fields show on the detail screen', async ({app, page}) => {
  const values = {
    Name: 'Combi boiler',
    'Physical label': 'K-1',
    Purpose: 'Heating and hot water',
    'Location note': 'Behind the door',
    Manufacturer: 'Example Heating',
    Model: 'ecoMAX 28',
    'Serial number': '0042-7781',
  };
  await openBoiler(app, createBoilerHome());
  await app.pressButton('Edit object');
  await page.getByRole('switch', {name: 'Emergency shutoff'}).click();
  await saveForm(app, values);
  for (const text of [...Object.values(values), 'Emergency shutoff']) {
    await expect(app.getText(text)).toBeVisible();
  }
});

for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({timezoneId});

    test('the installed date is the same day after two saves', async ({
      app,
      page,
    }) => {
      await openBoiler(app, createBoilerHome());
      await app.pressButton('Edit object');
      await app.pressButton('Pick a date: Installed on');
      await page.getByLabel('Installed on', {exact: true}).fill('2024-01-01');
      await saveForm(app);
      await app.pressButton('Edit object');
      await saveForm(app);
      await expect(app.getText('1 Jan 2024')).toBeVisible();
    });
  });
}
