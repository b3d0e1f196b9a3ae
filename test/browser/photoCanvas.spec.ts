import {hasOverlap} from '@/models/geometry';

import {
  createPinnedPanel,
  measureDragCost,
  recordPinRenders,
} from './support/dragCost';
import {
  dragOnPhoto,
  expectRowsNear,
  getCanvasPart,
  getPagePoint,
  getPhotoBox,
  moveFingers,
  openPanelEditor,
  startPhotoDrag,
  tapPhoto,
} from './support/editorSteps';
import {expect, test} from './support/fixtures';
import {pauseDatabase} from './support/searchSteps';

const PINS = 'SELECT x, y FROM pins';
const MIDDLE = {x: 0.5, y: 0.5};

function addOvenPin({builder, zone, photo}) {
  builder.addPin(
    photo,
    builder.addObject(zone, 'Oven', {physicalLabel: 'B5'}),
    MIDDLE,
  );
}

/** Finds the one visible ring of the test grid from the pixels on screen, not from the app's own layout. */
async function findRingCenter(page) {
  const screenshot = await page.screenshot();
  return page.evaluate(
    async bytes => {
      const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const context = new OffscreenCanvas(
        bitmap.width,
        bitmap.height,
      ).getContext('2d');
      context.drawImage(bitmap, 0, 0);
      const {data, width, height} = context.getImageData(
        0,
        0,
        bitmap.width,
        bitmap.height,
      );
      const sum = {x: 0, y: 0, count: 0};
      for (let index = 0; index < width * height; index += 1) {
        const isBlue = data[index * 4 + 2] - data[index * 4] > 120;
        if (isBlue) {
          sum.x += index % width;
          sum.y += Math.floor(index / width);
          sum.count += 1;
        }
      }
      return {x: sum.x / sum.count, y: sum.y / sum.count};
    },
    [...screenshot],
  );
}

async function listLabelRects(page) {
  await getPhotoBox(page);
  return page.getByTestId('mark-label').evaluateAll(labels =>
    labels.map(label => {
      const {x, y, width, height} = label.getBoundingClientRect();
      return {x, y, w: width, h: height};
    }),
  );
}

for (const input of ['mouse', 'touch']) {
  test(`a pin placed by ${input} on a ring at 4x zoom is stored within 0.5%`, async ({
    app,
    page,
  }) => {
    await openPanelEditor(app);
    await app.pressButton('Zoom in');
    await dragOnPhoto(page, {x: 0.7, y: 0.3}, {x: 0.3, y: 0.7});
    await getPhotoBox(page);
    await app.pressButton('Zoom in');
    await expect
      .poll(async () => (await getPhotoBox(page)).width)
      .toBeCloseTo(4 * 375, 0);
    const {x, y} = await findRingCenter(page);
    await (input === 'mouse'
      ? page.mouse.click(x, y)
      : page.touchscreen.tap(x, y));
    await app.getField('Name').fill('Ring');
    await app.pressButton('Save');
    await expectRowsNear(app, PINS, [{x: 0.75, y: 0.25}]);
  });
}

test('a pinch that starts on a pin zooms the photo and leaves the pin as it was', async ({
  app,
  page,
}) => {
  await openPanelEditor(app, addOvenPin);
  const {x, y} = await getPagePoint(page, MIDDLE);
  await moveFingers(page, [
    [
      {x, y},
      {x: x - 100, y},
    ],
    [
      {x: x + 50, y},
      {x: x + 150, y},
    ],
  ]);
  expect((await getPhotoBox(page)).width).toBeGreaterThan(2 * 375);
  expect((await app.getButton('Oven, B5').boundingBox()).width).toBeCloseTo(44);
  await expect(app.getButton('Undo')).toBeDisabled();
});

test('a double tap zooms in and places no pin', async ({app, page}) => {
  await openPanelEditor(app);
  const {x, y} = await getPagePoint(page, {x: 0.25, y: 0.25});
  await page.mouse.dblclick(x, y);
  await expect
    .poll(async () => (await getPhotoBox(page)).width)
    .toBeCloseTo(3 * 375, 0);
  await expect(app.getButton('New pin')).toBeHidden();
});

test('a tap near two pins opens the nearer one', async ({app, page}) => {
  await openPanelEditor(app, ({builder, zone, photo}) => {
    addOvenPin({builder, zone, photo});
    builder.addPin(photo, builder.addObject(zone, 'Hob'), {x: 0.5, y: 0.56});
  });
  await tapPhoto(page, {x: 0.5, y: 0.525});
  await expect(page.getByRole('dialog')).toContainText('B5');
  await app.expectAccessible();
  await app.pressButton('Open');
  await expect(app.getHeading('Oven')).toBeVisible();
});

test('a pin follows a finger without drift', async ({app, page}) => {
  await openPanelEditor(app, addOvenPin);
  const target = {x: 0.25, y: 0.75};
  await moveFingers(page, [
    [await getPagePoint(page, MIDDLE), await getPagePoint(page, target)],
  ]);
  await expectRowsNear(app, PINS, [target]);
});

test('a loupe shows while a pin is dragged', async ({app, page}) => {
  await openPanelEditor(app, addOvenPin);
  await startPhotoDrag(page, MIDDLE, {x: 0.25, y: 0.75});
  await expect(getCanvasPart(page, 'loupe')).toHaveCSS('opacity', '1');
  await page.mouse.up();
  await expect(getCanvasPart(page, 'loupe')).toHaveCSS('opacity', '0');
});

test('two quick presses of Undo restore a removed pin, then its earlier position', async ({
  app,
  page,
}) => {
  await openPanelEditor(app, addOvenPin);
  await dragOnPhoto(page, MIDDLE, {x: 0.2, y: 0.8});
  await expectRowsNear(app, PINS, [{x: 0.2, y: 0.8}]);
  await app.pressButton('Oven, B5');
  await app.pressButton('Remove pin');
  await expectRowsNear(app, PINS, []);
  const resumeDatabase = await pauseDatabase(page);
  await app.pressButton('Undo');
  await app.pressButton('Undo');
  await resumeDatabase();
  await expectRowsNear(app, PINS, [MIDDLE]);
});

test('crowded labels never overlap, and all appear once zoomed', async ({
  app,
  page,
}) => {
  const {record, zone, photo} = createPinnedPanel(60);
  await app.seedHome(record, {zone, photo});
  await getCanvasPart(page, 'mark-label').waitFor();
  const rects = await listLabelRects(page);
  expect(rects.length).toBeLessThan(60);
  expect(
    rects.filter(rect =>
      rects.some(other => other !== rect && hasOverlap(rect, other)),
    ),
  ).toEqual([]);
  await app.pressButton('Zoom in');
  await app.pressButton('Zoom in');
  await expect(page.getByTestId('mark-label')).toHaveCount(60);
});

test('dragging one of 200 pins renders no other pin and writes once, on release', async ({
  app,
  page,
}) => {
  const {record, zone, photo} = createPinnedPanel(200);
  await recordPinRenders(page);
  await app.seedHome(record, {zone, photo});
  expect(await measureDragCost(page, record)).toEqual({
    otherPinRenderCount: 0,
    writeCountBeforeRelease: 0,
    writeCount: 1,
  });
});
