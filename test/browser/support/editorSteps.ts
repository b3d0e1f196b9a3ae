import {expect} from '@playwright/test';

import {createHomeBuilder} from '../../../dev/sample/homeBuilder';
import type {AppDriver} from './AppDriver';
import {dragOnPhoto, tapPhoto} from './photoGestures';

export * from './photoGestures';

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
