import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {expect, test} from './support/fixtures';
import {getResults, pauseDatabase, searchFor} from './support/searchSteps';
import {openHome} from './support/zoneSteps';

function createFlat() {
  const builder = createHomeBuilder('Flat');
  const cellar = builder.addZone('Cellar');
  const panel = builder.addZone('Fuse box', cellar);
  builder.addObject(panel, 'B12 spare');
  builder.addObject(panel, 'Attic', {physicalLabel: 'B120'});
  builder.addObject(panel, 'Annexe', {physicalLabel: 'AB12'});
  builder.addObject(panel, 'Kitchen breaker', {
    physicalLabel: 'B12',
    purpose: 'Fridge and kettle',
  });
  builder.addObject(cellar, 'Robinet d’arrêt', {emergency: true});
  return builder.record;
}

test('acceptance 3: the exact physical label ranks first', async ({app}) => {
  await app.seedHome(createFlat());
  await searchFor(app, 'B12');
  await expect(getResults(app)).toContainText([
    'Kitchen breaker',
    'Attic',
    'B12 spare',
    'Annexe',
  ]);
  await app.expectAccessible();
});

test('a result shows its breadcrumb and label', async ({app}) => {
  await app.seedHome(createFlat());
  await searchFor(app, 'kitchen');
  await expect(getResults(app)).toHaveAccessibleName(
    'Kitchen breaker B12 Flat › Cellar › Fuse box',
  );
});

test('the match is highlighted as it was stored', async ({app, page}) => {
  await app.seedHome(createFlat());
  await searchFor(app, "D'ARRET");
  await expect(page.getByTestId('search-match')).toHaveText('d’arrêt');
});

test('a match in the purpose shows that text', async ({app}) => {
  await app.seedHome(createFlat());
  await searchFor(app, 'fridge');
  await expect(getResults(app)).toContainText(['Purpose: Fridge and kettle']);
});

test('choosing an object opens its path', async ({app}) => {
  await app.seedHome(createFlat());
  await searchFor(app, 'kitchen');
  await getResults(app).filter({hasText: 'Kitchen'}).click();
  await expect(app.getHeading('Kitchen breaker')).toBeVisible();
  await expect(app.getButton('Next')).toBeVisible();
});

test('choosing a zone opens the zone', async ({app}) => {
  await app.seedHome(createFlat());
  await searchFor(app, 'fuse');
  await app.pressButton('Fuse box Flat › Cellar');
  await expect(app.getHeading('Fuse box')).toBeVisible();
});

test('results come 50 at a time', async ({app, page}) => {
  const builder = createHomeBuilder('Flat');
  const zone = builder.addZone('Cellar');
  for (let number = 1; number <= 110; number += 1) {
    builder.addObject(zone, `Valve ${number}`);
  }
  await app.seedHome(builder.record);
  await searchFor(app, 'valve');
  await getResults(app).first().hover();
  const scrollUntilShown = name =>
    expect(async () => {
      await page.mouse.wheel(0, 10_000);
      await expect(app.getText(name)).toBeInViewport({timeout: 500});
    }).toPass();

  const resumeDatabase = await pauseDatabase(page);
  await scrollUntilShown('Valve 50');
  await expect(app.getText('Valve 51')).toBeHidden();
  await resumeDatabase();
  await scrollUntilShown('Valve 110');
});

test('the list stays until the newest query is answered', async ({
  app,
  page,
}) => {
  await app.seedHome(createFlat());
  await searchFor(app, 'kitchen');
  await expect(getResults(app)).toHaveText([/Kitchen breaker/]);
  const resumeDatabase = await pauseDatabase(page);
  await searchFor(app, 'attic');
  await searchFor(app, 'annexe');
  await expect(getResults(app)).toHaveText([/Kitchen breaker/]);
  await resumeDatabase();
  await expect(getResults(app)).toHaveText([/Annexe/]);
});

test('a query with no match says what to try', async ({app}) => {
  await app.seedHome(createFlat());
  await searchFor(app, '%');
  await expect(app.getHeading('No matches')).toBeVisible();
  await app.expectAccessible();
});

test('a query with no match still leads to a shutoff', async ({app}) => {
  await app.seedHome(createFlat());
  await searchFor(app, 'stopcock');
  await expect(app.getHeading('No matches')).toBeVisible();
  await app.pressButton(/^Robinet/);
  await expect(app.getButton('Next')).toBeVisible();
});

test('clearing the query lists the emergency shutoffs', async ({app}) => {
  await app.seedHome(createFlat());
  await searchFor(app, 'kitchen');
  await expect(getResults(app)).toHaveText([/Kitchen breaker/]);
  await app.pressButton('Clear search');
  await expect(app.getHeading('Emergency shutoffs')).toBeVisible();
  await expect(getResults(app)).toHaveText([/Robinet/]);
});

test('a find is listed after the shutoffs, also after a relaunch', async ({
  app,
}) => {
  await app.seedHome(createFlat());
  await searchFor(app, 'attic');
  await getResults(app).filter({hasText: 'Attic'}).click();
  await app.launchApp();
  await app.openTab('Search');
  await expect(getResults(app)).toHaveText([/Robinet/, /Attic/]);
  await app.expectAccessible();
});

test('recent finds can be cleared', async ({app}) => {
  const record = createFlat();
  await app.setStoredValue('recentFindIds', ['deleted', record.objects[0].id]);
  await app.seedHome(record);
  await app.openTab('Search');
  await app.pressButton('Clear');
  await expect(getResults(app)).toHaveText([/Robinet/]);
});

test('with no objects, Search leads to Homes', async ({app}) => {
  await app.openTab('Search');
  await expect(app.getHeading('Nothing to find yet')).toBeVisible();
  await app.expectAccessible();
  await app.pressButton('Go to Homes');
  await expect(app.getHeading('Homes')).toBeVisible();
});

test('a full disk still finds what was indexed, with a warning', async ({
  app,
}) => {
  await app.seedHome(createFlat());
  await app.executeSql("UPDATE objects SET name = 'Loft' WHERE name = 'Attic'");
  await app.setSwitch('disk', 'full');
  await searchFor(app, 'kitchen');
  await expect(getResults(app)).toHaveText([/Kitchen breaker/]);
  await expect(app.getText(/latest changes cannot be searched/)).toBeVisible();
});

test('Home detail lists only its own shutoffs, each opening its path', async ({
  app,
  page,
}) => {
  const cottage = createHomeBuilder('Cottage');
  cottage.addObject(cottage.addZone('Shed'), 'Gas valve', {emergency: true});
  await app.seedHome(cottage.record);
  await app.seedHome(createFlat());
  await openHome(app, 'Flat');
  const shutoffs = page.getByRole('button', {name: /Robinet|Gas valve/});
  await expect(shutoffs).toHaveText([/Robinet/]);
  await shutoffs.click();
  await expect(app.getButton('Next')).toBeVisible();
});

test('the object picker uses the same search', async ({app, page}) => {
  const record = createFlat();
  await app.seedHome(record, {zone: record.zones[0]});
  await page.getByTestId('zone-object-row').click();
  await app.pressButton('Link connection');
  await expect(getResults(app)).toHaveCount(4);
  await app.expectAccessible();
  await app.getField('Search').fill('fridge');
  await expect(getResults(app)).toHaveText([/Kitchen breaker/]);
});
