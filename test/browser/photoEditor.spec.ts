import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {
  dragOnPhoto,
  drawArea,
  expectRowsNear,
  markArea,
  markNewArea,
  moveFingers,
  openPanelEditor,
  tapPhoto,
} from './support/editorSteps';
import {expect, test} from './support/fixtures';

const REGIONS =
  'SELECT name, x, y, w, h FROM regions JOIN zones ON zones.id = childZoneId';
const BOUNDS = {x: 0.2, y: 0.3, w: 0.5, h: 0.4};

function addMarkedCabinet({builder, zone, photo}) {
  builder.addRegion(photo, builder.addZone('Meter box', zone), BOUNDS);
}

test.describe('areas', () => {
  test('a drawn area creates a child zone', async ({app}) => {
    const {zones} = await openPanelEditor(app);
    await markNewArea(app, 'Meter box', BOUNDS);
    await expectRowsNear(
      app,
      `${REGIONS} WHERE parentZoneId = '${zones[0].id}'`,
      [{name: 'Meter box', ...BOUNDS}],
    );
    await app.expectAccessible();
  });

  test('a dismissed area is dropped, and can be redrawn for an existing zone', async ({
    app,
  }) => {
    await openPanelEditor(app, ({builder, zone}) =>
      builder.addZone('Meter box', zone),
    );
    await drawArea(app, {x: 0.1, y: 0.1, w: 0.3, h: 0.3});
    await expect(app.getHeading('Which zone is this?')).toBeVisible();
    await app.expectAccessible();
    await app.pressButton('Close');
    await markArea(app, 'Meter box', BOUNDS);
    await expectRowsNear(app, REGIONS, [{name: 'Meter box', ...BOUNDS}]);
  });

  test('an area is resized by a corner and moved by its inside', async ({
    app,
    page,
  }) => {
    await openPanelEditor(app, addMarkedCabinet);
    await app.selectChoice('Mark area');
    await dragOnPhoto(page, {x: 0.7, y: 0.7}, {x: 0.6, y: 0.9});
    await dragOnPhoto(page, {x: 0.3, y: 0.5}, {x: 0.5, y: 0.4});
    await expectRowsNear(app, REGIONS, [
      {name: 'Meter box', x: 0.4, y: 0.2, w: 0.4, h: 0.6},
    ]);
  });

  test('a zone at level 6 explains why it takes no area', async ({app}) => {
    const builder = createHomeBuilder('Flat');
    let zone = null;
    for (let depth = 1; depth <= 6; depth += 1) {
      zone = builder.addZone(`Level ${depth}`, zone);
    }
    const photo = builder.addPhoto(zone);
    await app.seedHome(builder.record, {zone, photo});
    await app.selectChoice('Mark area');
    await expect(app.getText(/level 6/)).toBeVisible();
  });

  test('an area’s name opens its zone, and Back returns to the same photo', async ({
    app,
  }) => {
    await openPanelEditor(app, ({builder, zone}) =>
      addMarkedCabinet({builder, zone, photo: builder.addPhoto(zone)}),
    );
    await app.pressButton('Next photo');
    await app.pressButton('Open Meter box');
    await expect(app.getHeading('Meter box')).toBeVisible();
    await app.pressButton('Go back');
    await expect(app.getText('2 of 2')).toBeVisible();
  });
});

test('marks whose targets belong to another zone are shown and can be moved', async ({
  app,
  page,
}) => {
  await openPanelEditor(app, ({builder, photo}) => {
    const garage = builder.addZone('Garage');
    builder.addRegion(photo, garage);
    builder.addPin(photo, builder.addObject(garage, 'Charger'));
  });
  await expect(app.getButton('Open Garage')).toBeVisible();
  await dragOnPhoto(page, {x: 0.5, y: 0.5}, {x: 0.9, y: 0.9});
  await expectRowsNear(app, 'SELECT x, y FROM pins', [{x: 0.9, y: 0.9}]);
});

test('a relaunch restores the photo that was swiped to', async ({
  app,
  page,
}) => {
  await openPanelEditor(app, ({builder, zone}) =>
    builder.addPhoto(zone, {width: 800, height: 400}),
  );
  await expect(app.getButton('Zoom in')).toBeEnabled();
  await moveFingers(page, [
    [
      {x: 300, y: 300},
      {x: 80, y: 310},
    ],
  ]);
  await expect(app.getText('2 of 2')).toBeVisible();
  await app.launchApp();
  await expect(
    page.getByRole('img', {name: 'Panel, photo 2 of 2'}),
  ).toBeVisible();
});

test('Pin on photo pins that object with one tap', async ({app, page}) => {
  await openPanelEditor(app, ({builder, zone}) =>
    builder.addObject(zone, 'Oven'),
  );
  await app.pressButton('Go back');
  await page.getByRole('button', {name: /^Pin on photo/}).click();
  await expect(app.getText('Tap the photo to pin “Oven”.')).toBeVisible();
  await tapPhoto(page, {x: 0.3, y: 0.6});
  await expectRowsNear(
    app,
    'SELECT name, x, y FROM pins JOIN objects ON objects.id = objectId',
    [{name: 'Oven', x: 0.3, y: 0.6}],
  );
});

test('Mark on photo marks that zone with one drag', async ({app, page}) => {
  await openPanelEditor(app, ({builder, zone}) =>
    builder.addZone('Meter box', zone),
  );
  await app.pressButton('Go back');
  await page.getByRole('button', {name: /^Mark on photo/}).click();
  await expect(app.getText('Drag a box around “Meter box”.')).toBeVisible();
  await drawArea(app, BOUNDS);
  await expectRowsNear(app, REGIONS, [{name: 'Meter box', ...BOUNDS}]);
});

test('Delete photo returns to the zone', async ({app}) => {
  await openPanelEditor(app, addMarkedCabinet);
  await app.pressButton('Photo options');
  await app.pressButton('Delete photo');
  await app.pressButton('Delete');
  await expect(app.getButton('Add photo')).toBeVisible();
  await expectRowsNear(app, 'SELECT id FROM photos', []);
});
