import {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';

test('shows the five tabs', async ({page}) => {
  await expect(page.getByRole('tab')).toHaveText([
    'Homes',
    'Search',
    'Tasks',
    'Checklists',
    'Settings',
  ]);
});

test('a database from a newer version gets an error screen', async ({app}) => {
  await app.executeSql('PRAGMA user_version = 99');
  await app.launchApp();
  await expect(
    app.getText(/saved by a newer version of Hearthpin/),
  ).toBeVisible();
  await app.expectAccessible();
});

test('a malformed saved location opens Homes', async ({app}) => {
  await app.setStoredValue('navState', {homeId: 7});
  await app.launchApp();
  await expect(app.getHeading('Homes')).toBeVisible();
});

test('a second browser tab opens once the first is closed', async ({
  page,
  context,
}) => {
  const secondApp = new AppDriver(await context.newPage());
  await secondApp.launchApp();
  await expect(secondApp.getText(/open in another tab/)).toBeVisible();
  await page.close();
  await secondApp.pressButton('Try again');
  await expect(secondApp.getHeading('Homes')).toBeVisible();
});

test('a screen whose read fails can be retried', async ({app}) => {
  app.allowedErrors.push(/no such table/);
  await app.executeSql('ALTER TABLE checklists RENAME TO unavailable');
  await app.openTab('Checklists');
  await expect(app.getHeading('Something went wrong')).toBeVisible();
  await app.executeSql('ALTER TABLE unavailable RENAME TO checklists');
  await app.pressButton('Try again');
  await expect(app.getHeading('Checklists')).toBeVisible();
});
