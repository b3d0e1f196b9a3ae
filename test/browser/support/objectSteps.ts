import {expect} from '@playwright/test';

/** Stores `home`, then opens the detail screen of its boiler. */
export async function openBoiler(app, {record, zone, boiler}) {
  await app.seedHome(record, {zone});
  await app.pressButton(new RegExp(`^${boiler.name}`));
  await expect(app.getButton('Show path')).toBeVisible();
}

export async function fillFields(app, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await app.getField(label).fill(value);
  }
}

/** Fills the open form, saves it and waits until it closes. */
export async function saveForm(app, valuesByLabel = {}) {
  await fillFields(app, valuesByLabel);
  await app.pressButton('Save');
  await expect(app.getButton('Save')).toBeHidden();
}

export async function selectRecordAction(app, recordTitle, actionLabel) {
  await app.pressButton(`Options: ${recordTitle}`);
  await app.pressButton(actionLabel);
}
