import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {pinNewObject} from './support/editorSteps';
import {expect, test} from './support/fixtures';
import {saveForm} from './support/objectSteps';
import {addTask, getTaskRows, openTask} from './support/taskSteps';
import {createJpegFile} from './support/testPictures';
import {
  addLibraryPhotos,
  getObjectRows,
  getPhotoCards,
} from './support/zoneSteps';

test.beforeEach(async ({app, context, baseURL}) => {
  await context.route(
    url => url.origin !== baseURL,
    route => route.abort(),
  );
  await app.setSwitch('billing', 'fail');
  const builder = createHomeBuilder('Flat');
  const zone = builder.addZone('Cellar');
  builder.addPhoto(zone);
  builder.addObject(zone, 'Old pump');
  builder.addTask('Old task', '2030-01-01');
  await app.seedHome(builder.record, {zone});
});

test('acceptance 10: objects created, edited and deleted offline survive a relaunch', async ({
  app,
}) => {
  await app.pressButton('Add object');
  await saveForm(app, {Name: 'Boiler'});
  await app.pressButton(/^Boiler/);
  await app.pressButton('Edit object');
  await saveForm(app, {Name: 'Gas boiler'});
  await app.pressButton('Go back');
  await app.pressButton(/^Old pump/);
  await app.pressButton('Object options');
  await app.pressButton('Delete object');
  await app.pressButton('Delete');
  await expect(getObjectRows(app)).toHaveCount(1);

  await app.launchApp();
  await expect(getObjectRows(app)).toHaveText([/^Gas boiler/]);
});

test('acceptance 10: photos added, pinned and deleted offline survive a relaunch', async ({
  app,
  page,
}) => {
  await app.pressButton('Options for photo 1');
  await app.pressButton('Delete photo');
  await app.pressButton('Delete');
  await expect(app.getText('Photograph this zone')).toBeVisible();
  await addLibraryPhotos(app, await createJpegFile(page, 640, 480));
  await getPhotoCards(app).click();
  await pinNewObject(app, 'Stopcock', {x: 0.5, y: 0.5});
  await app.pressButton('Go back');
  await expect(getPhotoCards(app)).toContainText('1 pin');

  await app.launchApp();
  await expect(getPhotoCards(app)).toHaveText(['1 pin']);
  await expect(getPhotoCards(app).locator('img')).toHaveJSProperty(
    'naturalWidth',
    640,
  );
});

test('acceptance 10: tasks created, edited and deleted offline survive a relaunch', async ({
  app,
}) => {
  await app.openTab('Tasks');
  await addTask(app, 'Bleed radiators', '2030-02-01');
  await openTask(app, 'Bleed radiators');
  await app.pressButton('Edit task');
  await saveForm(app, {Title: 'Bleed all radiators'});
  await app.pressButton('Go back');
  await openTask(app, 'Old task');
  await app.pressButton('Delete task');
  await app.pressButton('Delete');
  await expect(getTaskRows(app)).toHaveCount(1);

  await app.launchApp();
  await app.openTab('Tasks');
  await expect(getTaskRows(app)).toHaveText([/^Bleed all radiators/]);
});
