import {
  createBasement,
  listAnchoredNames,
  moveCamera,
  SAVED_MAP_FILE,
  seedArZone,
} from './support/arSteps';
import {expect, test} from './support/fixtures';

async function startFirstScan(app) {
  await seedArZone(app, createBasement({isScanned: false}));
  await app.pressButton('Open AR');
  await app.pressButton('Scan this zone');
}

async function rescanWithOneLabel(app) {
  await seedArZone(app);
  await app.pressButton('Open AR');
  await app.pressButton('Scan again');
  await app.pressButton('Place label here');
  await moveCamera(app, 'Step forward', 2);
}

test('a recorded zone shows its labels after a relaunch', async ({app}) => {
  await startFirstScan(app);
  await app.pressButton('Place label here');
  await moveCamera(app, 'Look right', 6);
  await app.pressButton('Place label here');
  await expect(app.getText('Good scan · 2 of 3 placed')).toBeVisible();
  await app.expectAccessible();
  await app.pressButton('Save scan');
  await expect(app.getText('Scan saved')).toBeVisible();

  await app.launchApp();
  await app.pressButton('Open AR');
  await expect(app.getButton('B1 Kitchen breaker')).toBeVisible();
  await moveCamera(app, 'Look right', 6);
  await expect(app.getButton('V1 Garden valve')).toBeVisible();
});

test('a label lands under the finger', async ({app, page}) => {
  await startFirstScan(app);
  await moveCamera(app, 'Look left');
  const surface = app.getButton('Place label here');
  await surface.tap({position: {x: 90, y: 240}});
  const dot = await page.getByTestId('ar-dot').boundingBox();
  const origin = await surface.boundingBox();
  expect(dot.x + dot.width / 2 - origin.x).toBeCloseTo(90, 0);
  expect(dot.y + dot.height / 2 - origin.y).toBeCloseTo(240, 0);
});

test('a weak scan cannot be saved', async ({app}) => {
  await startFirstScan(app);
  await app.pressButton('Place label here');
  await expect(app.getText('Weak scan · 1 of 3 placed')).toBeVisible();
  await expect(app.getButton('Save scan')).toBeDisabled();
});

test('a tap that hits no surface places nothing and says so', async ({app}) => {
  await startFirstScan(app);
  await moveCamera(app, 'Step back', 7);
  await app.pressButton('Place label here');
  await expect(app.getText(/No surface found there/)).toBeVisible();
  await expect(app.getText(/0 of 3 placed/)).toBeVisible();
});

test('Undo removes the last label and selects its object again', async ({
  app,
  page,
}) => {
  await startFirstScan(app);
  await app.pressButton('Place label here');
  await app.pressButton('Undo');
  await expect(app.getButton('B1 Kitchen breaker')).toBeVisible();
  await expect(page.getByTestId('ar-dot')).toHaveCount(0);
});

test('objects can be placed in any order', async ({app}) => {
  await startFirstScan(app);
  await moveCamera(app, 'Step forward', 2);
  await app.pressButton('B1 Kitchen breaker');
  await app.expectAccessible();
  await app.pressButton(/Sump pump/);
  await app.pressButton('Place label here');
  await app.pressButton('Save scan');
  await expect(app.getText('Scan saved')).toBeVisible();
  expect(await listAnchoredNames(app)).toEqual(['Sump pump']);
});

test('a new scan replaces the old labels', async ({app}) => {
  await rescanWithOneLabel(app);
  await app.pressButton('Save scan');
  await app.pressButton('Replace scan');
  await expect(app.getText('Scan saved')).toBeVisible();
  expect(await listAnchoredNames(app)).toEqual(['Kitchen breaker']);
});

test('a cancelled scan keeps the old map and labels', async ({app}) => {
  await rescanWithOneLabel(app);
  await app.pressButton('Cancel');
  await app.pressButton('Discard');
  await expect(app.getButton('Edit labels')).toBeVisible();
  expect(await listAnchoredNames(app)).toEqual([
    'Garden valve',
    'Kitchen breaker',
  ]);
  expect(await app.listFilePaths()).toEqual([`/data/${SAVED_MAP_FILE}`]);
});

test('a save that failed on a full disk can be repeated', async ({app}) => {
  await startFirstScan(app);
  await app.pressButton('Place label here');
  await moveCamera(app, 'Step forward', 2);
  await app.setSwitch('disk', 'full');
  await app.pressButton('Save scan');
  await expect(app.getText(/free space/)).toBeVisible();
  await app.setSwitch('disk', 'normal');
  await app.pressButton('Save scan');
  await expect(app.getText('Scan saved')).toBeVisible();
  expect(await listAnchoredNames(app)).toEqual(['Kitchen breaker']);
});
