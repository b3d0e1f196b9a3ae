import {
  createBasement,
  listAnchoredNames,
  moveCamera,
  openArSearch,
  seedArZone,
} from './support/arSteps';
import {expect, test} from './support/fixtures';
import {openPath} from './support/pathSteps';

function recordHapticPulses(page) {
  const pulses = [];
  page.on('console', message => {
    if (message.text() === '[device] haptic pulse') {
      pulses.push(message);
    }
  });
  return pulses;
}

test('guides to exactly one pulse, at 0.5 m', async ({app, page}) => {
  const pulses = recordHapticPulses(page);
  await app.setStoredValue('unitSystem', 'metric');
  await seedArZone(app);
  await openArSearch(app, 'Kitchen breaker');
  await moveCamera(app, 'Step forward', 5);
  await expect(app.getText('0.8 m')).toBeVisible();
  expect(pulses).toHaveLength(0);

  await moveCamera(app, 'Step forward');
  await expect(app.getText('Here it is')).toBeVisible();
  await moveCamera(app, 'Look left', 3);
  await moveCamera(app, 'Look right', 3);
  await moveCamera(app, 'Step back');
  await moveCamera(app, 'Step forward', 2);
  await expect(app.getText('0.3 m')).toBeVisible();
  expect(pulses).toHaveLength(1);
});

test('the arrow shows the shorter turn to a target behind', async ({
  app,
  page,
}) => {
  await seedArZone(app);
  await openArSearch(app, 'Garden valve');
  await expect(app.getText('Turn around')).toBeVisible();
  await expect(page.getByTestId('ar-arrow')).toHaveAttribute(
    'style',
    /rotate\(90deg\)/,
  );
  await moveCamera(app, 'Look left');
  await expect(page.getByTestId('ar-arrow')).toHaveAttribute(
    'style',
    /rotate\(-90deg\)/,
  );
  await app.expectAccessible();
});

test('an object with no anchor can be added to the saved map', async ({
  app,
}) => {
  await seedArZone(app);
  await openArSearch(app, 'Sump pump');
  await app.pressButton('Place its label');
  await app.pressButton('Place label here');
  await app.pressButton('Save scan');
  await expect(app.getText('Move closer')).toBeVisible();
  expect(await listAnchoredNames(app)).toEqual([
    'Garden valve',
    'Kitchen breaker',
    'Sump pump',
  ]);
});

test('Use photos instead returns to the path', async ({app}) => {
  await seedArZone(app, createBasement({isScanned: false}));
  await openArSearch(app, 'Sump pump');
  await app.pressButton('Use photos instead');
  await expect(app.getButton('Next')).toBeVisible();
});

test('a free user has no AR search button', async ({app}) => {
  await app.seedHome(createBasement().builder.record);
  await openPath(app, 'Kitchen breaker');
  await expect(app.getButton('Next')).toBeVisible();
  await expect(app.getButton('AR search')).toBeHidden();
});

test('a phone without world tracking has no AR search button', async ({
  app,
}) => {
  await app.setSwitch('worldTracking', 'unsupported');
  await seedArZone(app);
  await openPath(app, 'Kitchen breaker');
  await expect(app.getButton('Next')).toBeVisible();
  await expect(app.getButton('AR search')).toBeHidden();
});
