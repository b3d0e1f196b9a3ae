import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {expect, test} from './support/fixtures';
import {openPath} from './support/pathSteps';

const PIN_POSITION = {x: 0.25, y: 0.75};

/** A valve pinned at the bottom of `depth` nested zones, each marked on its parent's photo. */
function createNestedHome(depth) {
  const builder = createHomeBuilder('Flat');
  let zone, photo;
  for (let level = 1; level <= depth; level += 1) {
    zone = builder.addZone(`Level ${level}`, zone);
    if (photo) {
      builder.addRegion(photo, zone);
    }
    photo = builder.addPhoto(zone);
  }
  const valve = builder.addObject(zone, 'Stopcock', {
    physicalLabel: 'V1',
    emergency: true,
    purpose: 'Stops the water',
    locationNote: 'Turn clockwise',
  });
  builder.addPin(photo, valve, PIN_POSITION);
  return {...builder, zone, valve};
}

/** Returns the highlighted pin's centre as fractions of the photo under it. */
function getPinFractions(app) {
  return app.getButton('Pin: Stopcock').evaluate(element => {
    const pin = element.getBoundingClientRect();
    const photo = element.parentElement
      .querySelector('img')
      .getBoundingClientRect();
    return {
      x: (pin.x + pin.width / 2 - photo.x) / photo.width,
      y: (pin.y + pin.height / 2 - photo.y) / photo.height,
    };
  });
}

test('a shutoff six levels deep is three taps from the Homes tab', async ({
  app,
  page,
}) => {
  await app.seedHome(createNestedHome(6).record);
  await app.openTab('Search');
  await page.getByRole('button', {name: 'Stopcock'}).click();
  await app.pressButton('Step 6: Level 6');
  await expect(app.getButton('Pin: Stopcock')).toBeInViewport({ratio: 1});
  await app.expectAccessible();
});

test('the highlight is on the stored position', async ({app}) => {
  await app.seedHome(createNestedHome(1).record);
  await openPath(app, 'stopcock');
  await expect(async () => {
    expect(await getPinFractions(app)).toEqual({
      x: expect.closeTo(PIN_POSITION.x),
      y: expect.closeTo(PIN_POSITION.y),
    });
  }).toPass();
});

test('Next and Back move one step', async ({app}) => {
  await app.seedHome(createNestedHome(3).record);
  await openPath(app, 'stopcock');
  await app.pressButton('Next');
  await expect(app.getText('2 of 3')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getText('1 of 3')).toBeVisible();
});

test('a swipe to the left moves to the next step', async ({app, page}) => {
  await app.seedHome(createNestedHome(3).record);
  await openPath(app, 'stopcock');
  await page.mouse.move(340, 90);
  await page.mouse.down();
  await page.mouse.move(40, 90, {steps: 8});
  await page.mouse.up();
  await expect(app.getText('2 of 3')).toBeVisible();
});

test('every photo is loaded while the first step is shown', async ({
  app,
  page,
}) => {
  await app.seedHome(createNestedHome(3).record);
  await openPath(app, 'stopcock');
  const images = page.getByTestId('path-stage').locator('img');
  await expect
    .poll(() =>
      images.evaluateAll(elements => elements.map(image => image.naturalWidth)),
    )
    .toEqual([600, 600, 600]);
});

test('a step reads as directions', async ({app, page}) => {
  await app.seedHome(createNestedHome(1).record);
  await openPath(app, 'stopcock');
  await expect(page.getByRole('group')).toHaveAccessibleName(
    'Step 1 of 1. In Level 1. Find Stopcock. At the bottom left of the photo. Labelled V1. Turn clockwise',
  );
});

test('the longest names leave the location note in view', async ({app}) => {
  const {record, zone, valve} = createNestedHome(1);
  zone.name = 'Zone'.padEnd(60, ' of the cellar');
  valve.name = 'Stopcock'.padEnd(80, ' of the cellar');
  await app.seedHome(record);
  await openPath(app, 'stopcock');
  await expect(app.getText('Turn clockwise')).toBeInViewport({ratio: 1});
});

test('under Reduce Motion a step opens on its close-up', async ({
  app,
  page,
}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await app.seedHome(createNestedHome(2).record);
  await openPath(app, 'stopcock');
  await app.pressButton('Next');
  const closeUpPinSize = 88;
  expect(
    (await app.getButton('Pin: Stopcock').boundingBox()).width,
  ).toBeCloseTo(closeUpPinSize);
});

test('the last step offers the other angles', async ({app}) => {
  const home = createNestedHome(1);
  home.addPin(home.addPhoto(home.zone), home.valve, {x: 0.9, y: 0.1});
  await app.seedHome(home.record);
  await openPath(app, 'stopcock');
  await app.selectChoice('Angle 2');
  await expect(app.getText(/At the top right of the photo/)).toBeVisible();
});

test('the summary gives the purpose, location note and normal readings', async ({
  app,
}) => {
  const home = createNestedHome(1);
  home.addRow('readings', {
    objectId: home.valve.id,
    name: 'Pressure',
    unit: 'bar',
    min: 0,
    max: 1.5,
  });
  await app.seedHome(home.record);
  await openPath(app, 'stopcock');
  await app.pressButton('Next');
  for (const text of [
    'Stops the water',
    'V1',
    'Turn clockwise',
    '0 to 1.5 bar',
  ]) {
    await expect(app.getText(text)).toBeVisible();
  }
  await app.expectAccessible();
});

test('a connected object opens its own path', async ({app}) => {
  const home = createNestedHome(1);
  const boiler = home.addObject(home.addZone('Loft'), 'Boiler');
  home.addRow('connections', {
    fromObjectId: boiler.id,
    toObjectId: home.valve.id,
  });
  await app.seedHome(home.record);
  await openPath(app, 'stopcock');
  await app.pressButton('Summary');
  await app.pressButton('Show path: Boiler');
  await expect(app.getText('Find Boiler')).toBeVisible();
  await expect(app.getText('This zone has no photo')).toBeVisible();
});
