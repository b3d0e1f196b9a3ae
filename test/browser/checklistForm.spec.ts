import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {openChecklist, seedChecklist} from './support/checklistSteps';
import {expect, test} from './support/fixtures';
import {pickObject} from './support/taskSteps';

async function openForm(app, itemTexts) {
  await seedChecklist(app, itemTexts);
  await openChecklist(app, 'Leaving');
  await app.pressButton('Edit checklist');
}

/** Returns the stored items in order, as "text" or "text: object". */
async function saveAndReadItems(app) {
  await app.pressButton('Save');
  await expect(app.getButton('Save')).toHaveCount(0);
  const rows = await app.executeSql(
    'SELECT text, name FROM checklistItems LEFT JOIN objects ON objects.id = objectId ORDER BY sortIndex',
  );
  return rows.map(({text, name}) => (name ? `${text}: ${name}` : text));
}

async function getHandleCentre(app, itemNumber) {
  const {x, y, width, height} = await app
    .getButton(`Reorder: Item ${itemNumber}`)
    .boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

/** Drags an item's handle by touch to the result of `getEndY`. Returns a function that ends the touch. */
async function dragHandle(app, itemNumber, getEndY) {
  // Waits for the screen transition to end.
  await app.getButton(`Reorder: Item ${itemNumber}`).hover();
  const {x, y} = await getHandleCentre(app, itemNumber);
  const distance = (await getEndY()) - y;
  const devtools = await app.page.context().newCDPSession(app.page);
  const sendTouch = (type, touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', {type, touchPoints});
  await sendTouch('touchStart', [{x, y}]);
  for (let step = 1; step <= 10; step += 1) {
    await sendTouch('touchMove', [{x, y: y + (distance * step) / 10}]);
  }
  return () => sendTouch('touchEnd', []);
}

test('a checklist is typed in one go, with Return after each line', async ({
  app,
  page,
}) => {
  await app.seedHome(createHomeBuilder('Flat').record);
  await app.openTab('Checklists');
  await app.pressButton('Create checklist');
  await app.getField('Title').click();
  const lines = ['Winter', 'Drain the tap', 'Lag the pipes'];
  for (const [index, line] of lines.entries()) {
    await page.keyboard.type(`${line}\n`);
    await expect(app.getField(`Item ${index + 1}`)).toBeFocused();
  }
  await app.expectAccessible();
  expect(await saveAndReadItems(app)).toEqual([
    'Drain the tap',
    'Lag the pipes',
  ]);
  await expect(page.getByTestId('checklist-row')).toHaveText(/Winter.*2 items/);
});

test('pasted lines become items at that position', async ({app}) => {
  await openForm(app, ['Water', 'Gas', 'Door']);
  await app.getField('Item 2').fill('Gas\nLights\n\nWindows');
  expect(await saveAndReadItems(app)).toEqual([
    'Water: Main valve',
    'Gas',
    'Lights',
    'Windows',
    'Door',
  ]);
});

test('a blank title gets a message', async ({app, page}) => {
  await openForm(app, ['Water']);
  await app.getField('Title').fill(' ');
  await app.pressButton('Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a title.');
});

test('an added item can be linked to an object', async ({app}) => {
  await openForm(app, ['Water']);
  await app.pressButton('Add item');
  await app.getField('Item 2').fill('Check for drips');
  await app.pressButton('Options: Item 2');
  await app.pressButton('Link object');
  await pickObject(app, 'Main valve');
  await expect(app.getText('Main valve')).toHaveCount(2);
  expect(await saveAndReadItems(app)).toEqual([
    'Water: Main valve',
    'Check for drips: Main valve',
  ]);
});

test('removing an item does not pass its link to the next', async ({app}) => {
  await openForm(app, ['Water', 'Gas']);
  await app.pressButton('Options: Item 1');
  await app.pressButton('Remove item');
  await expect(app.getField('Item 1')).toHaveValue('Gas');
  await expect(app.getText('Main valve')).toHaveCount(0);
  expect(await saveAndReadItems(app)).toEqual(['Gas']);
});

test('changing the home unlinks the objects', async ({app}) => {
  await app.seedHome(createHomeBuilder('Cabin').record);
  await openForm(app, ['Water']);
  await app.pressButton('Home: Flat');
  await app.pressButton('Cabin');
  expect(await saveAndReadItems(app)).toEqual(['Water']);
});

test('an item is dragged past a taller one', async ({app}) => {
  const longText =
    'Switch off every socket in the workshop except the one for the freezer';
  await openForm(app, ['Water', longText, 'Gas', 'Door']);
  const endTouch = await dragHandle(
    app,
    1,
    async () => (await getHandleCentre(app, 3)).y,
  );
  await endTouch();
  await expect(app.getField('Item 3')).toHaveValue('Water');
  expect(await saveAndReadItems(app)).toEqual([
    longText,
    'Gas',
    'Water: Main valve',
    'Door',
  ]);
});

test('a drag with the mouse does not also press the handle', async ({
  app,
  page,
}) => {
  await openForm(app, ['Water', 'Gas']);
  await app.getButton('Reorder: Item 2').hover();
  const {x, y} = await getHandleCentre(app, 1);
  await page.mouse.down();
  await page.mouse.move(x, y, {steps: 10});
  await page.mouse.up();
  await expect(app.getField('Item 1')).toHaveValue('Gas');
  await expect(app.getButton(/^Move down/)).toHaveCount(0);
});

for (const {edge, fromNumber, toNumber, endY} of [
  {edge: 'bottom', fromNumber: 2, toNumber: 20, endY: 640},
  {edge: 'top', fromNumber: 19, toNumber: 1, endY: 20},
]) {
  test(`holding a dragged item at the ${edge} scrolls a long list`, async ({
    app,
  }) => {
    await openForm(
      app,
      Array.from({length: 20}, (_, index) => `Step ${index + 1}`),
    );
    const endTouch = await dragHandle(app, fromNumber, () => endY);
    await expect(
      edge === 'top' ? app.getField('Title') : app.getButton('Add item'),
    ).toBeInViewport();
    await endTouch();
    await expect(app.getField(`Item ${toNumber}`)).toHaveValue(
      `Step ${fromNumber}`,
    );
  });
}

test('an item is moved with buttons, without dragging', async ({app}) => {
  await openForm(app, ['Water', 'Gas', 'Door']);
  await app.pressButton('Reorder: Item 3');
  await app.pressButton('Move up: Item 3');
  await app.pressButton('Move up: Item 2');
  await expect(app.getButton('Move up: Item 1')).toBeDisabled();
  await app.expectAccessible();
  expect(await saveAndReadItems(app)).toEqual([
    'Door',
    'Water: Main valve',
    'Gas',
  ]);
});

test('closing after a reorder asks first', async ({app}) => {
  await openForm(app, ['Water', 'Gas']);
  await app.getButton('Reorder: Item 1').tap();
  await app.pressButton('Move down: Item 1');
  await app.pressButton('Close');
  await expect(app.getHeading('Discard changes?')).toBeVisible();
});
