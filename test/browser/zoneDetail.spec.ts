import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {addZoneChain} from '../support/zoneChain';
import {expect, test} from './support/fixtures';
import {
  expectBreadcrumb,
  getBreadcrumb,
  getObjectRows,
  openHome,
  openZone,
  takePhoto,
} from './support/zoneSteps';

/** Opens Cabinet from the tree, so its ancestors are not in the stack. */
async function openNestedCabinet(app) {
  const builder = createHomeBuilder('Flat');
  const panel = builder.addZone('Panel', builder.addZone('Cellar'));
  builder.addZone('Cabinet', panel);
  await app.seedHome(builder.record);
  await openHome(app, 'Flat');
  await openZone(app, 'Cabinet');
}

/** Opens a zone after `addContents(builder, zone)` has filled it. */
async function openPanelWith(app, addContents) {
  const builder = createHomeBuilder('Flat');
  const zone = builder.addZone('Panel');
  addContents(builder, zone);
  await app.seedHome(builder.record, {zone});
}

test('acceptance 12: a relaunch reopens the nested cabinet with its breadcrumb', async ({
  app,
}) => {
  await openNestedCabinet(app);
  await app.launchApp();
  await expect(app.getHeading('Cabinet')).toBeVisible();
  await expectBreadcrumb(app, ['Flat', 'Cellar', 'Panel', 'Cabinet']);
  await app.expectAccessible();
});

test('after a relaunch, Back climbs the zones', async ({app}) => {
  await openNestedCabinet(app);
  await app.launchApp();
  for (const heading of ['Cabinet', 'Panel', 'Cellar', 'Flat']) {
    await expect(app.getHeading(heading)).toBeVisible();
    await app.pressButton('Go back');
  }
  await expect(app.getHeading('Homes')).toBeVisible();
});

test('a relaunch does not reopen a photo that was closed', async ({app}) => {
  await openPanelWith(app, (builder, zone) => {
    builder.addPhoto(zone);
    builder.addObject(zone, 'Fuse');
  });
  await getObjectRows(app).click();
  await app.pressButton('Pin on photo');
  await expect(app.getButton('Photo options')).toBeVisible();
  await app.pressButton('Go back');
  await expect(app.getHeading('Fuse')).toBeVisible();
  await app.launchApp();
  await expect(app.getButton('Zone options')).toBeVisible();
});

test('the breadcrumb opens a skipped level with its parent behind it', async ({
  app,
}) => {
  await openNestedCabinet(app);
  await app.pressButton('Panel');
  await expect(app.getHeading('Panel')).toBeVisible();
  await app.pressButton('Go back');
  await expect(app.getHeading('Cellar')).toBeVisible();
});

test('a breadcrumb of six long names starts at the parent and scrolls to the home', async ({
  app,
}) => {
  const builder = createHomeBuilder('Flat');
  const zones = addZoneChain(
    builder,
    6,
    ' behind the boiler on the north wall',
  );
  await app.seedHome(builder.record, {zone: zones[5]});
  const levels = getBreadcrumb(app).getByRole('button');
  await expect(levels.last()).toBeInViewport({ratio: 1});
  await levels.first().click();
  await expect(app.getHeading('Flat')).toBeVisible();
});

test('a zone of 400 objects renders only its first rows, in natural order', async ({
  app,
}) => {
  await openPanelWith(app, (builder, zone) => {
    for (let slot = 400; slot > 0; slot -= 1) {
      builder.addObject(zone, 'Socket', {physicalLabel: `B${slot}`});
    }
  });
  await expect(getObjectRows(app).nth(1)).toHaveText(/B2$/);
  expect(await getObjectRows(app).count()).toBeLessThan(40);
});

test('Pin on photo adds a photo first if the zone has none', async ({
  app,
  page,
}) => {
  await openPanelWith(app, (builder, zone) => builder.addObject(zone, 'Fuse'));
  await app.pressButton('Pin on photo: Fuse');
  await takePhoto(app);
  await page.getByTestId('photo-stage').click();
  await expect
    .poll(() =>
      app.executeSql(
        'SELECT name FROM pins JOIN objects ON objects.id = objectId',
      ),
    )
    .toEqual([{name: 'Fuse'}]);
});

test('only rows with no pin or area offer to place one', async ({app}) => {
  await openPanelWith(app, (builder, zone) => {
    const photo = builder.addPhoto(zone);
    builder.addRegion(photo, builder.addZone('Left', zone));
    builder.addZone('Right', zone);
    builder.addPin(photo, builder.addObject(zone, 'Fuse'));
    builder.addObject(zone, 'Meter');
  });
  await app.getHeading('Tools').scrollIntoViewIfNeeded();
  await expect(app.getButton('Mark on photo: Right')).toBeVisible();
  await expect(app.getButton('Pin on photo: Meter')).toBeVisible();
  await expect(app.getButton(/on photo:/)).toHaveCount(2);
  await app.expectAccessible();
});
