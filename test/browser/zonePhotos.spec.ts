import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {expect, test} from './support/fixtures';
import {
  addSidewaysExif,
  createJpegFile,
  inspectStoredPicture,
} from './support/testPictures';
import {addLibraryPhotos, getPhotoCards, takePhoto} from './support/zoneSteps';

async function captureForReview(app) {
  await app.pressButton('Add photo');
  await app.pressButton('Take photo');
  await app.pressButton('Shutter');
  await expect(app.getButton('Use photo')).toBeEnabled();
}

test.describe('an empty zone', () => {
  test.beforeEach(async ({app}) => {
    const builder = createHomeBuilder('Flat');
    const zone = builder.addZone('Panel');
    await app.seedHome(builder.record, {zone});
  });

  test('acceptance 11: with the camera denied, Add photo offers the library and the import succeeds', async ({
    app,
    page,
  }) => {
    await app.setSwitch('cameraPermission', 'denied');
    await app.pressButton('Add photo');
    await expect(app.getText('Camera access is off')).toBeVisible();
    await app.expectAccessible();
    await app.chooseFiles(
      'Choose from library',
      await createJpegFile(page, 640, 480),
    );
    await expect(getPhotoCards(app)).toHaveCount(1);
  });

  test('refusing the camera prompt offers Settings', async ({app}) => {
    await app.setSwitch('promptAnswer', 'denied');
    await app.pressButton('Add photo');
    await app.pressButton('Take photo');
    await expect(app.getButton('Open Settings')).toBeVisible();
  });

  test('the camera keeps every capture that was not retaken', async ({app}) => {
    await captureForReview(app);
    await app.pressButton('Take another');
    await app.pressButton('Shutter');
    await app.pressButton('Retake');
    await app.expectAccessible();
    await app.pressButton('Shutter');
    await app.pressButton('Use 2 photos');
    await expect(getPhotoCards(app)).toHaveCount(2);
    expect(await app.listFilePaths()).toHaveLength(2);
  });

  test('closing the camera asks before it discards a capture', async ({
    app,
  }) => {
    await captureForReview(app);
    await app.pressButton('Close');
    await app.pressButton('Discard');
    await expect.poll(() => app.listFilePaths()).toEqual([]);
  });

  test('the camera stops in the background', async ({app, page}) => {
    const preview = page.getByRole('img', {name: 'Camera preview'});
    await app.pressButton('Add photo');
    await app.pressButton('Take photo');
    await expect(preview).toBeVisible();
    await page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await expect(preview).toBeHidden();
  });

  test('a capture survives a full disk and is saved on retry', async ({
    app,
  }) => {
    await captureForReview(app);
    await app.setSwitch('disk', 'full');
    await app.pressButton('Use photo');
    await expect(app.getHeading('1 photo could not be saved')).toBeVisible();
    await app.setSwitch('disk', 'normal');
    await app.pressButton('Try again');
    await expect(getPhotoCards(app)).toHaveCount(1);
  });

  test('dismissing a failed save asks before it discards the capture', async ({
    app,
  }) => {
    await captureForReview(app);
    await app.setSwitch('disk', 'full');
    await app.pressButton('Use photo');
    await expect(app.getButton('Try again')).toBeVisible();
    await app.pressButton('Close');
    await expect(app.getButton('Discard permanently')).toBeVisible();
    expect(await app.listFilePaths()).toHaveLength(1);
  });

  test('a sideways 12 MP photo is stored upright, reduced and without its metadata', async ({
    app,
    page,
  }) => {
    await addLibraryPhotos(
      app,
      addSidewaysExif(await createJpegFile(page, 4032, 3024)),
    );
    await expect(getPhotoCards(app)).toHaveCount(1);
    expect(await inspectStoredPicture(page)).toEqual({
      width: 1536,
      height: 2048,
      redQuadrant: 'top right',
      hasExif: false,
    });
  });

  test('an unreadable file is named and the others are kept', async ({
    app,
    page,
  }) => {
    await addLibraryPhotos(app, [
      await createJpegFile(page, 300, 400),
      {
        name: 'broken.jpg',
        mimeType: 'image/jpeg',
        buffer: Buffer.from('not a picture'),
      },
      await createJpegFile(page, 400, 300),
    ]);
    await expect(page.getByRole('alert')).toHaveText(
      '“broken.jpg” could not be read as a picture.',
    );
    await app.pressButton('OK');
    await expect(getPhotoCards(app)).toHaveCount(2);
  });
});

test.describe('a zone with two photos', () => {
  test.beforeEach(async ({app}) => {
    const builder = createHomeBuilder('Flat');
    const zone = builder.addZone('Panel');
    const photo = builder.addPhoto(zone, {width: 800, height: 600});
    builder.addPin(photo, builder.addObject(zone, 'Fuse'));
    builder.addRegion(photo, builder.addZone('Cabinet', zone));
    builder.addPhoto(zone);
    await app.seedHome(builder.record, {zone});
  });

  test('a new photo is scrolled into view', async ({app}) => {
    await app.getHeading('Tools').scrollIntoViewIfNeeded();
    await app.pressButton('Add photo');
    await takePhoto(app);
    await expect(app.getButton(/^Photo 3 of 3/)).toBeInViewport({ratio: 0.9});
  });

  test('photos can be reordered', async ({app}) => {
    await app.pressButton('Options for photo 1');
    await app.pressButton('Reorder photos');
    await app.pressButton('Reorder: Photo 1');
    await app.pressButton('Move down: Photo 1');
    await app.pressButton('Done');
    await expect(app.getButton('Photo 2 of 2, 1 pin and 1 area')).toBeVisible();
  });

  test('a replacement capture survives a full disk and is saved on retry', async ({
    app,
  }) => {
    await app.pressButton('Options for photo 1');
    await app.pressButton('Replace photo');
    await app.pressButton('Take photo');
    await app.pressButton('Shutter');
    await expect(app.getButton('Use photo')).toBeEnabled();
    await app.setSwitch('disk', 'full');
    await app.pressButton('Use photo');
    await expect(app.getHeading('The photo was not replaced')).toBeVisible();
    await app.setSwitch('disk', 'normal');
    await app.pressButton('Try again');
    await app.pressButton('Replace photo');
    await expect
      .poll(() =>
        app.executeSql('SELECT height FROM photos ORDER BY sortIndex'),
      )
      .toEqual([{height: 2048}, {height: 800}]);
  });

  test('deleting a photo counts its pins and areas, and keeps their objects', async ({
    app,
  }) => {
    await app.pressButton('Options for photo 1');
    await app.pressButton('Delete photo');
    await expect(
      app.getText(/deletes the 1 pin and 1 area on it/),
    ).toBeVisible();
    await app.pressButton('Delete');
    await expect(app.getButton('Pin on photo: Fuse')).toBeVisible();
    expect(await app.listFilePaths()).toHaveLength(1);
  });
});
