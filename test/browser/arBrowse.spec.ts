import {createBasement, seedArZone} from './support/arSteps';
import {expect, test} from './support/fixtures';
import {setAppVisibility} from './support/taskSteps';

const TIMEOUT_HINT = 'Move slowly and aim at the area you scanned.';

test('labels follow the camera', async ({app, page}) => {
  await seedArZone(app);
  await app.pressButton('Open AR');
  await expect(app.getButton('B1 Kitchen breaker')).toBeVisible();
  await expect(app.getButton('V1 Garden valve')).toBeHidden();
  await app.expectAccessible();
  for (let pressCount = 0; pressCount < 12; pressCount++) {
    await page.keyboard.press('ArrowLeft');
  }
  await expect(app.getButton('V1 Garden valve')).toBeVisible();
  await expect(app.getButton('B1 Kitchen breaker')).toBeHidden();
});

test('the session pauses while a label has its object open', async ({
  app,
  page,
}) => {
  await seedArZone(app);
  await app.pressButton('Open AR');
  await app.pressButton('B1 Kitchen breaker');
  await expect(app.getButton('Show path')).toBeVisible();
  await expect(page.getByTestId('ar-session-paused')).toBeAttached();
  await app.pressButton('Go back');
  await expect(app.getButton('B1 Kitchen breaker')).toBeVisible();
});

test('the session pauses in the background', async ({app, page}) => {
  await seedArZone(app);
  await app.pressButton('Open AR');
  await expect(page.getByTestId('ar-session-running')).toBeAttached();
  await setAppVisibility(app, 'hidden');
  await expect(page.getByTestId('ar-session-paused')).toBeAttached();
});

test('a hint appears after 20 s without relocalising', async ({app, page}) => {
  await page.clock.install();
  await app.setSwitch('worldTracking', 'never relocalises');
  await seedArZone(app);
  await app.pressButton('Open AR');
  await expect(app.getText('Looking for the scanned area…')).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(app.getText(TIMEOUT_HINT)).toBeHidden();
  await page.clock.fastForward(10_000);
  await expect(app.getText(TIMEOUT_HINT)).toBeVisible({timeout: 5000});
});

test('without world tracking, a message replaces Open AR', async ({app}) => {
  await app.setSwitch('worldTracking', 'unsupported');
  await seedArZone(app);
  await expect(app.getText('AR needs a newer iPhone')).toBeVisible();
  await expect(app.getButton('Open AR')).toBeHidden();
});

test('a free user reaches AR through the paywall', async ({app}) => {
  const {builder, zone} = createBasement({isScanned: false});
  await app.seedHome(builder.record, {zone});
  await app.pressButton('Open AR');
  await app.pressButton('Subscribe');
  await expect(app.getButton('Scan this zone')).toBeVisible();
});

test('a denied camera leads to Settings', async ({app, page}) => {
  await app.setSwitch('promptAnswer', 'denied');
  await seedArZone(app);
  await app.pressButton('Open AR');
  await expect(app.getHeading('Camera access is off')).toBeVisible();
  await app.expectAccessible();
  await Promise.all([
    page.waitForEvent(
      'console',
      message => message.text() === '[device] open system settings',
    ),
    app.pressButton('Open Settings'),
  ]);
});

test('an unreadable map leads to a new scan', async ({app}) => {
  await seedArZone(app, createBasement(), 'not a world map');
  await app.pressButton('Open AR');
  await expect(app.getHeading('This scan cannot be read')).toBeVisible();
  await app.pressButton('Scan again');
  await expect(app.getText('Weak scan · 0 of 3 placed')).toBeVisible();
});

test('a zone with no objects leads to the object form', async ({app}) => {
  const {builder} = createBasement();
  await seedArZone(app, {builder, zone: builder.addZone('Loft')});
  await app.pressButton('Open AR');
  await expect(app.getHeading('Nothing to label yet')).toBeVisible();
  await app.pressButton('Add object');
  await expect(app.getField('Name')).toBeVisible();
});

test('a zone with no map offers the scanned zones', async ({app}) => {
  const {builder} = createBasement();
  const zone = builder.addZone('Loft');
  builder.addObject(zone, 'Fan');
  await seedArZone(app, {builder, zone});
  await app.pressButton('Open AR');
  await app.pressButton('Basement');
  await expect(app.getButton('B1 Kitchen breaker')).toBeVisible();
});
