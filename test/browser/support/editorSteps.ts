import {expect, type Page} from '@playwright/test';

import {createHomeBuilder} from '../../../dev/sample/homeBuilder';
import type {AppDriver} from './AppDriver';

const DRAG_STEP_COUNT = 8;

/** Ignores an editor that is covered by another screen. */
export function getCanvasPart(page: Page, testId) {
  return page.locator(`[data-testid="${testId}"]`).last();
}

/** Waits until the photo stops moving, and returns its box in page coordinates. */
export async function getPhotoBox(page: Page) {
  const frame = getCanvasPart(page, 'photo-frame');
  await expect(frame).toBeVisible();
  return frame.evaluate(async element => {
    let box = element.getBoundingClientRect().toJSON();
    for (let stillFrameCount = 0; stillFrameCount < 4;) {
      await new Promise(resolve =>
        requestAnimationFrame(() => setTimeout(resolve)),
      );
      const newBox = element.getBoundingClientRect().toJSON();
      const isStill = JSON.stringify(newBox) === JSON.stringify(box);
      stillFrameCount = isStill ? stillFrameCount + 1 : 0;
      box = newBox;
    }
    return box;
  });
}

/** Converts a photo fraction to page coordinates. */
export async function getPagePoint(page: Page, {x, y}) {
  const box = await getPhotoBox(page);
  return {x: box.x + x * box.width, y: box.y + y * box.height};
}

export async function tapPhoto(page: Page, fraction) {
  const {x, y} = await getPagePoint(page, fraction);
  await page.touchscreen.tap(x, y);
}

/** Drags the mouse between two photo fractions and leaves its button down. */
export async function startPhotoDrag(page: Page, startFraction, endFraction) {
  const start = await getPagePoint(page, startFraction);
  const end = await getPagePoint(page, endFraction);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, {steps: DRAG_STEP_COUNT});
}

export async function dragOnPhoto(page: Page, startFraction, endFraction) {
  await startPhotoDrag(page, startFraction, endFraction);
  await page.mouse.up();
}

/** Sends real touch events. Each of `strokes` is one finger's `[start, end]` in page coordinates. */
export async function moveFingers(page: Page, strokes) {
  const devtools = await page.context().newCDPSession(page);
  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    const progress = step / DRAG_STEP_COUNT;
    await devtools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: strokes.map(([start, end], id) => ({
        id,
        x: start.x + (end.x - start.x) * progress,
        y: start.y + (end.y - start.y) * progress,
      })),
    });
  }
  await devtools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await devtools.detach();
}

/** Pins a new object at the photo fraction `position` and leaves the series open. */
export async function addToSeries(
  app: AppDriver,
  name,
  position,
  physicalLabel = null,
) {
  await tapPhoto(app.page, position);
  await expect(app.getButton('New pin')).toBeVisible();
  await expect(app.getField('Name')).toBeFocused();
  if (physicalLabel !== null) {
    await app.getField('Physical label').fill(physicalLabel);
  }
  await app.getField('Name').fill(name);
  await app.getField('Name').press('Enter');
  await expect(app.getButton('New pin')).toBeHidden();
}

/** In the open editor, pins a new object at the photo fraction `position`. */
export async function pinNewObject(
  app: AppDriver,
  name,
  position,
  physicalLabel = null,
) {
  await app.selectChoice('Pin');
  await addToSeries(app, name, position, physicalLabel);
  await app.pressButton('Done');
}

/** Draws `bounds`, in photo fractions, with the Mark area tool. */
export async function drawArea(app: AppDriver, {x, y, w, h}) {
  await app.selectChoice('Mark area');
  await dragOnPhoto(app.page, {x, y}, {x: x + w, y: y + h});
}

/** In the open editor, marks the area of an existing child zone. */
export async function markArea(app: AppDriver, zoneName, bounds) {
  await drawArea(app, bounds);
  await app.pressButton(zoneName);
  await expect(app.getButton(`Open ${zoneName}`)).toBeVisible();
}

/** In the open editor, marks an area and creates its child zone. */
export async function markNewArea(app: AppDriver, zoneName, bounds) {
  await drawArea(app, bounds);
  await app.getField('Name').fill(zoneName);
  await app.pressButton('Create zone');
  await expect(app.getButton(`Open ${zoneName}`)).toBeVisible();
}

/** Seeds a panel with one photo of the test grid, lets `addRows` extend it, and opens the editor. */
export async function openPanelEditor(app: AppDriver, addRows = null) {
  const builder = createHomeBuilder('Flat');
  const zone = builder.addZone('Panel', null, {type: 'electrical_panel'});
  const photo = builder.addPhoto(zone);
  addRows?.({builder, zone, photo});
  await app.seedHome(builder.record, {zone, photo});
  return builder.record;
}

/** Expects the rows of `sql` to match `expectedRows`, numbers to within 0.5% of the photo. */
export async function expectRowsNear(app: AppDriver, sql, expectedRows) {
  const matchers = expectedRows.map(row =>
    Object.fromEntries(
      Object.entries(row).map(([column, value]) => [
        column,
        typeof value === 'number' ? expect.closeTo(value, 2) : value,
      ]),
    ),
  );
  await expect.poll(() => app.executeSql(sql)).toEqual(matchers);
}
