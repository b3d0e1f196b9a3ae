import {
  addToSeries,
  expectRowsNear,
  getCanvasPart,
  getPhotoBox,
  openPanelEditor,
  tapPhoto,
} from './support/editorSteps';
import {expect, test} from './support/fixtures';

const PINNED_OBJECTS = `SELECT name, physicalLabel, kind, x, y
  FROM pins JOIN objects ON objects.id = objectId ORDER BY pins.rowid`;
const TOP = {x: 0.5, y: 0.2};
const MIDDLE = {x: 0.5, y: 0.5};

async function startPin(app, position) {
  await tapPhoto(app.page, position);
  await expect(app.getButton('New pin')).toBeVisible();
  await expect(app.getField('Name')).toBeFocused();
}

test('each of 24 breakers after the first costs one tap, its name and Return', async ({
  app,
  page,
}) => {
  test.slow();
  await openPanelEditor(app);
  // Rows are 20 points apart, closer than the 22 that pick a pin outside a series.
  const breakers = Array.from({length: 24}, (_, index) => ({
    name: `Circuit ${index + 1}`,
    physicalLabel: `B${index + 1}`,
    kind: 'breaker',
    x: index % 2 === 0 ? 0.4 : 0.6,
    y: 0.2 + Math.floor(index / 2) * 0.04,
  }));
  await addToSeries(app, breakers[0].name, breakers[0], 'B1');
  // What the keyboard leaves of the smallest iPhone.
  await page.setViewportSize({width: 375, height: 400});
  for (const breaker of breakers.slice(1)) {
    await startPin(app, breaker);
    await page.keyboard.type(breaker.name);
    await page.keyboard.press('Enter');
    await expect(app.getButton('New pin')).toBeHidden();
  }
  await expectRowsNear(app, PINNED_OBJECTS, breakers);
});

test('the keyboard leaves the new pin in view on a photo of the same size', async ({
  app,
  page,
}) => {
  await openPanelEditor(app);
  await startPin(app, {x: 0.5, y: 0.9});
  await page.setViewportSize({width: 375, height: 400});
  await expect(app.getButton('New pin')).toBeInViewport({ratio: 0.99});
  expect((await getPhotoBox(page)).width).toBeCloseTo(375, 0);
  expect(
    (await getCanvasPart(page, 'photo-stage').boundingBox()).height,
  ).toBeGreaterThan(200);
});

test('a changed kind and label step carry over', async ({app}) => {
  await openPanelEditor(app);
  await addToSeries(app, 'Oven', TOP, '1');
  await app.pressButton('Kind: Breaker');
  await app.pressButton('Safety device');
  await addToSeries(app, 'Surge protector', MIDDLE, '3');
  await expect(app.getField('Physical label')).toHaveValue('5');
  await expect(app.getButton('Kind: Safety device')).toBeVisible();
});

test('objects with no pin are offered before those pinned on another photo', async ({
  app,
  page,
}) => {
  await openPanelEditor(app, ({builder, zone, photo}) => {
    builder.addPin(photo, builder.addObject(zone, 'Attic'));
    builder.addPin(builder.addPhoto(zone), builder.addObject(zone, 'Boiler'));
    builder.addObject(zone, 'Cooker');
  });
  await startPin(app, TOP);
  await expect(page.getByRole('button', {name: /^Pin /})).toHaveText([
    'Cooker',
    'Boiler',
  ]);
  await app.expectAccessible();
});

test('choosing an existing object pins it without creating another', async ({
  app,
}) => {
  await openPanelEditor(app, ({builder, zone}) =>
    builder.addObject(zone, 'Cooker'),
  );
  await startPin(app, TOP);
  await app.pressButton('Pin Cooker');
  await expectRowsNear(
    app,
    'SELECT name, x, y FROM objects LEFT JOIN pins ON objectId = objects.id',
    [{name: 'Cooker', ...TOP}],
  );
});

test('a duplicate label gets a hint and is still saved', async ({app}) => {
  await openPanelEditor(app, ({builder, zone}) =>
    builder.addObject(zone, 'Oven', {physicalLabel: 'B1'}),
  );
  await startPin(app, TOP);
  await app.getField('Name').fill('Hob');
  await app.getField('Physical label').fill('b1');
  await expect(app.getText(/“Oven” already uses this label/)).toBeVisible();
  await app.pressButton('Save');
  await expect(app.getButton('Hob, b1')).toBeVisible();
});

test('Return with no name asks for one', async ({app, page}) => {
  await openPanelEditor(app);
  await startPin(app, TOP);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
});

test('a name typed before the tap is kept for the next pin', async ({
  app,
  page,
}) => {
  await openPanelEditor(app);
  await addToSeries(app, 'Oven', TOP);
  await page.keyboard.type('Hob');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText(/First tap the photo/);
  await startPin(app, MIDDLE);
  await page.keyboard.press('Enter');
  await expect(app.getButton('Hob')).toBeVisible();
});

for (const exitButton of ['Cancel', 'Go back']) {
  test(`${exitButton} asks before discarding a typed name`, async ({
    app,
    page,
  }) => {
    await openPanelEditor(app);
    await startPin(app, TOP);
    await page.keyboard.type('Oven');
    await app.pressButton(exitButton);
    await app.pressButton('Keep editing');
    await expect(app.getField('Name')).toHaveValue('Oven');
  });
}

test('a failed save keeps the pin and its name for another try', async ({
  app,
  page,
}) => {
  await openPanelEditor(app);
  await startPin(app, TOP);
  await page.keyboard.type('Oven');
  await app.setSwitch('disk', 'full');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText(/free space/);
  await app.setSwitch('disk', 'normal');
  await app.pressButton('Save');
  await expectRowsNear(app, PINNED_OBJECTS, [
    {name: 'Oven', physicalLabel: null, kind: 'breaker', ...TOP},
  ]);
});

test('Undo removes the last object of a series and its label', async ({
  app,
}) => {
  await openPanelEditor(app);
  await addToSeries(app, 'Oven', TOP, 'B1');
  await addToSeries(app, 'Hbo', MIDDLE);
  await app.pressButton('Undo');
  await expect(app.getField('Physical label')).toHaveValue('B2');
  await expectRowsNear(app, 'SELECT name FROM objects', [{name: 'Oven'}]);
});

test('a series typed faster than it saves never loses a pin from view', async ({
  app,
  page,
}) => {
  await openPanelEditor(app);
  await addToSeries(app, '1', {x: 0.1, y: 0.5});
  const {x, y, width, height} = await getPhotoBox(page);
  const removedNames = await getCanvasPart(page, 'photo-frame').evaluateHandle(
    frame => {
      const names = [];
      new MutationObserver(records => {
        const nodes = records.flatMap(record => [...record.removedNodes]);
        names.push(...nodes.map((node: Element) => node.ariaLabel));
      }).observe(frame, {childList: true});
      return names;
    },
  );
  for (let pinNumber = 2; pinNumber <= 9; pinNumber += 1) {
    await page.mouse.click(x + (width * pinNumber) / 10, y + height / 2);
    await page.keyboard.type(`${pinNumber}\n`);
  }
  await expectRowsNear(app, 'SELECT count(*) AS pinCount FROM pins', [
    {pinCount: 9},
  ]);
  expect(new Set(await removedNames.jsonValue())).toEqual(new Set(['New pin']));
});
