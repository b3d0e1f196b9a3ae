import {markArea, pinNewObject} from './support/editorSteps';
import {expect, test} from './support/fixtures';
import {openPath} from './support/pathSteps';
import {createJpegFile} from './support/testPictures';
import {
  addLibraryPhotos,
  createHome,
  getPhotoCards,
  openHome,
  submitZoneForm,
} from './support/zoneSteps';

const PANEL_PHOTO_WIDTH = 900;
const CABINET_PHOTO_WIDTH = 700;

test('acceptance 2: the path runs from the panel photo to the cabinet photo and its pin', async ({
  app,
  page,
}) => {
  await createHome(app, 'Flat');
  await openHome(app, 'Flat');
  await app.pressButton('Add zone');
  await submitZoneForm(app, 'Main panel', 'Electrical panel');
  await addLibraryPhotos(
    app,
    await createJpegFile(page, PANEL_PHOTO_WIDTH, 800),
  );
  await app.pressButton('Add child zone');
  await submitZoneForm(app, 'Left cabinet', 'Cabinet');
  await addLibraryPhotos(
    app,
    await createJpegFile(page, CABINET_PHOTO_WIDTH, 800),
  );
  await getPhotoCards(app).click();
  await pinNewObject(app, 'Kitchen breaker', {x: 0.25, y: 0.75});
  await app.pressButton('Go back');
  await expect(getPhotoCards(app)).toContainText('1 pin');
  await app.pressButton('Main panel');
  await expect(app.getHeading('Main panel')).toBeVisible();
  await getPhotoCards(app).click();
  await markArea(app, 'Left cabinet', {x: 0.1, y: 0.3, w: 0.4, h: 0.4});
  await app.pressButton('Go back');

  await openPath(app, 'kitchen');

  const shownPhoto = page
    .getByTestId('path-stage')
    .locator('img:not([aria-hidden="true"] *)');
  await expect(shownPhoto).toHaveJSProperty('naturalWidth', PANEL_PHOTO_WIDTH);
  await expect(app.getButton('Area: Left cabinet')).toBeVisible();
  await app.pressButton('Next');
  await expect(shownPhoto).toHaveJSProperty(
    'naturalWidth',
    CABINET_PHOTO_WIDTH,
  );
  await expect(app.getButton('Pin: Kitchen breaker')).toBeInViewport();
});
