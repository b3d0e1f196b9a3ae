import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {addZoneChain} from '../support/zoneChain';
import {expect, test} from './support/fixtures';
import {
  expectBreadcrumb,
  getObjectRows,
  getZoneRows,
  openHome,
  openZone,
  selectZoneOption,
  submitZoneForm,
} from './support/zoneSteps';

/** Cellar › Panel › Cabinet, and Garage. Panel has a region on the photo of Cellar. */
function createCellarHome() {
  const builder = createHomeBuilder('Flat');
  const cellar = builder.addZone('Cellar', null, {type: 'utility_room'});
  const panel = builder.addZone('Panel', cellar);
  const cabinet = builder.addZone('Cabinet', panel);
  builder.addZone('Garage');
  const cellarPhoto = builder.addPhoto(cellar);
  builder.addRegion(cellarPhoto, panel);
  builder.addPin(builder.addPhoto(cabinet), builder.addObject(cabinet, 'Fuse'));
  return {record: builder.record, cellar, panel, cellarPhoto};
}

async function openTree(app) {
  await app.seedHome(createCellarHome().record);
  await openHome(app, 'Flat');
}

async function openPanel(app) {
  const home = createCellarHome();
  await app.seedHome(home.record, {zone: home.panel});
  return home;
}

/** Top to bottom. FlashList repositions rows without reordering their elements. */
function listZoneNames(app) {
  return getZoneRows(app).evaluateAll(rows =>
    rows
      .sort(
        (left, right) =>
          left.getBoundingClientRect().top - right.getBoundingClientRect().top,
      )
      .map(row => row.innerText.split('\n')[0]),
  );
}

test('Home detail lists the tree with types and object counts', async ({
  app,
}) => {
  await openTree(app);
  await expect(getZoneRows(app)).toHaveText(
    [
      'Cellar Utility room',
      'Panel Other',
      'Cabinet Other · 1 object',
      'Garage Other',
    ],
    {useInnerText: true},
  );
  await app.expectAccessible();
});

test('Add zone takes a parent and opens the new zone above the tab bar', async ({
  app,
  page,
}) => {
  await openTree(app);
  await app.pressButton('Add zone');
  await app.pressButton('Parent zone: Top level');
  await app.pressButton('Garage');
  await app.expectAccessible();
  await submitZoneForm(app, 'Softener', 'Water');
  await expectBreadcrumb(app, ['Flat', 'Garage', 'Softener']);
  await expect(page.getByRole('tablist')).toBeVisible();
});

test('Back from a new child zone shows it in its parent', async ({app}) => {
  await openPanel(app);
  await app.pressButton('Add child zone');
  await submitZoneForm(app, 'Relays', 'Cabinet');
  await app.pressButton('Go back');
  await expect.poll(() => listZoneNames(app)).toEqual(['Cabinet', 'Relays']);
});

test('a parent at level 6 is refused with the reason', async ({app, page}) => {
  const builder = createHomeBuilder('Flat');
  await app.seedHome(builder.record, {zone: addZoneChain(builder, 6)[0]});
  await app.pressButton('Add child zone');
  await app.pressButton('Parent zone: Level 1');
  await app.pressButton('Level 6');
  await expect(page.getByRole('alert')).toContainText(
    'Zones nest up to 6 levels deep.',
  );
});

test('editing a zone updates its row in the parent', async ({app}) => {
  await openPanel(app);
  await selectZoneOption(app, 'Edit zone');
  await submitZoneForm(app, 'Fuse box', 'Electrical panel');
  await app.pressButton('Go back');
  await expect(getZoneRows(app)).toHaveText(['Fuse box Electrical panel'], {
    useInnerText: true,
  });
});

test('closing a changed zone form asks first', async ({app}) => {
  await openPanel(app);
  await app.pressButton('Add child zone');
  await app.getField('Name').fill('Relays');
  await app.pressButton('Close');
  await app.pressButton('Keep editing');
  await expect(app.getField('Name')).toHaveValue('Relays');
});

test('acceptance 6: moving a zone under its own child is refused with a message', async ({
  app,
  page,
}) => {
  await openPanel(app);
  await selectZoneOption(app, 'Move zone');
  await app.pressButton('Cabinet');
  await expect(page.getByRole('alert')).toHaveText(
    'A zone cannot be moved under its own child zones. “Cabinet” is inside “Panel”.',
  );
  await app.expectAccessible();
  await app.pressButton('Close');
  await expectBreadcrumb(app, ['Flat', 'Cellar', 'Panel']);
});

test('a move first says which areas it removes', async ({app}) => {
  await openPanel(app);
  await selectZoneOption(app, 'Move zone');
  await app.pressButton('Garage');
  await expect(
    app.getText(/removes its 1 area on the photos of “Cellar”/),
  ).toBeVisible();
  await app.pressButton('Move');
  await expectBreadcrumb(app, ['Flat', 'Garage', 'Panel']);
});

test('moving an object first says that it removes its pin', async ({app}) => {
  await openTree(app);
  await openZone(app, 'Cabinet');
  await getObjectRows(app).click();
  await app.pressButton('Object options');
  await app.pressButton('Move object');
  await app.pressButton('Garage');
  await expect(app.getText(/removes its 1 pin/)).toBeVisible();
  await app.pressButton('Move');
  await expectBreadcrumb(app, ['Flat', 'Garage']);
});

test('reordering top-level zones moves their subtrees', async ({app}) => {
  await openTree(app);
  await app.pressButton('Reorder');
  await app.pressButton('Reorder: Garage');
  await app.pressButton('Move up: Garage');
  await app.expectAccessible();
  await app.pressButton('Done');
  await expect
    .poll(() => listZoneNames(app))
    .toEqual(['Garage', 'Cellar', 'Panel', 'Cabinet']);
});

test('deleting a zone gives the counts and removes its files', async ({
  app,
}) => {
  const {cellarPhoto} = await openPanel(app);
  await selectZoneOption(app, 'Delete zone');
  await expect(app.getText(/1 child zone, 1 photo and 1 object/)).toBeVisible();
  await app.pressButton('Delete');
  await expect(app.getHeading('Cellar')).toBeVisible();
  await expect(getZoneRows(app)).toHaveCount(0);
  await expect
    .poll(() => app.listFilePaths())
    .toEqual([`/data/${cellarPhoto.filePath}`]);
});
