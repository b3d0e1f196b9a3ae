import {
  dragOnPhoto,
  expectRowsNear,
  getPhotoBox,
  openPanelEditor,
} from './support/editorSteps';
import {expect, test} from './support/fixtures';

const PINNED_PHOTO =
  'SELECT width, x, y FROM pins JOIN photos ON photos.id = photoId';

async function pickReplacement(app, buffer) {
  await openPanelEditor(app, ({builder, zone, photo}) =>
    builder.addPin(photo, builder.addObject(zone, 'Oven')),
  );
  const originalPaths = await app.listFilePaths();
  await app.pressButton('Photo options');
  await app.pressButton('Replace photo');
  await app.chooseFiles('Choose from library', {
    name: 'new.png',
    mimeType: 'image/png',
    buffer,
  });
  return originalPaths;
}

async function adjustReplacement(app) {
  const picture = await app.page.screenshot({
    clip: {x: 0, y: 0, width: 300, height: 200},
  });
  const originalPaths = await pickReplacement(app, picture);
  await expect(app.page.getByRole('img', {name: 'New photo'})).toBeVisible();
  await expect(app.getButton('Oven')).toBeVisible();
  await dragOnPhoto(app.page, {x: 0.5, y: 0.5}, {x: 0.8, y: 0.2});
  await expect(app.getButton('Undo')).toBeEnabled();
  return originalPaths;
}

test('confirming saves the new photo with its adjusted pin', async ({
  app,
  page,
}) => {
  await adjustReplacement(app);
  await app.expectAccessible();
  await app.pressButton('Replace photo');
  await expectRowsNear(app, PINNED_PHOTO, [{width: 300, x: 0.8, y: 0.2}]);
  await expect(page.getByTestId('photo-frame')).toHaveCount(1);
  expect((await getPhotoBox(page)).height).toBeCloseTo(250, 0);
});

test('discarding changes no row and leaves no file', async ({app}) => {
  const originalPaths = await adjustReplacement(app);
  await app.pressButton('Close');
  await app.pressButton('Discard');
  await expect.poll(() => app.listFilePaths()).toEqual(originalPaths);
  await expectRowsNear(app, PINNED_PHOTO, [{width: 600, x: 0.5, y: 0.5}]);
});

test('an unreadable file is named', async ({app}) => {
  await pickReplacement(app, Buffer.from('not a picture'));
  await expect(
    app.getText('“new.png” could not be read as a picture.'),
  ).toBeVisible();
});
