import {expect} from '@playwright/test';

export function getHomeCards(app) {
  return app.page.getByRole('button').and(app.page.getByTestId('home-card'));
}

export function getZoneRows(app) {
  return app.page.getByRole('button').and(app.page.getByTestId('zone-row'));
}

export function getObjectRows(app) {
  return app.page
    .getByRole('button')
    .and(app.page.getByTestId('zone-object-row'));
}

export function getPhotoCards(app) {
  return app.page.getByRole('button').and(app.page.getByTestId('zone-photo'));
}

export function getBreadcrumb(app) {
  return app.page.getByRole('navigation', {name: 'Breadcrumb'});
}

/** Starts and ends on the Homes list. */
export async function createHome(app, name) {
  await app.pressButton('Create home');
  await app.getField('Name').fill(name);
  await app.pressButton('Save');
  await expect(app.getHeading('Homes')).toBeVisible();
}

export async function openHome(app, name) {
  await getHomeCards(app).getByText(name, {exact: true}).click();
  await expect(app.getHeading(name)).toBeVisible();
}

export async function openZone(app, name) {
  await getZoneRows(app).getByText(name, {exact: true}).first().click();
  await expect(app.getHeading(name)).toBeVisible();
}

/** Fills in the open zone form, and ends on the zone. */
export async function submitZoneForm(app, name, typeName) {
  await app.getField('Name').fill(name);
  await app.selectChoice(typeName);
  await app.pressButton('Save');
  await expect(app.getHeading(name)).toBeVisible();
}

export async function selectZoneOption(app, label) {
  await app.pressButton('Zone options');
  await app.pressButton(label);
}

export async function addLibraryPhotos(app, files) {
  await app.pressButton('Add photo');
  await app.chooseFiles('Choose from library', files);
}

/** Starts on the photo source sheet. */
export async function takePhoto(app) {
  await app.pressButton('Take photo');
  await app.pressButton('Shutter');
  await app.pressButton('Use photo');
}

export async function expectBreadcrumb(app, names) {
  await expect(getBreadcrumb(app)).toHaveText(names.join(''));
}
