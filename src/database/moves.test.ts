import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {openTestStorage, seedHome} from '../../test/support/testStorage';
import {addZoneChain} from '../../test/support/zoneChain';
import {
  countObjectPlacements,
  countParentRegions,
  moveObject,
  moveZone,
} from './moves';
import {findRow} from './rowQueries';
import {listChildZones} from './zoneContents';

async function seedTwoHomes() {
  const builder = createHomeBuilder('Flat');
  const cellar = builder.addZone('Cellar');
  const panel = builder.addZone('Panel', cellar);
  const cabinet = builder.addZone('Cabinet', panel);
  const levels = addZoneChain(builder, 5);
  const panelPhoto = builder.addPhoto(panel);
  builder.addRegion(builder.addPhoto(cellar), panel);
  builder.addRegion(builder.addPhoto(cellar), panel);
  const cabinetRegion = builder.addRegion(panelPhoto, cabinet);
  const fuse = builder.addObject(panel, 'Fuse');
  builder.addPin(panelPhoto, fuse);
  builder.addRow('arAnchors', {
    zoneId: panel.id,
    objectId: fuse.id,
    transform: Array(16).fill(0),
  });
  const otherPin = builder.addPin(
    panelPhoto,
    builder.addObject(panel, 'Meter'),
  );
  const otherHome = createHomeBuilder('Cabin');
  const porch = otherHome.addZone('Porch');

  const storage = await openTestStorage();
  await seedHome(storage, builder.record);
  await seedHome(storage, otherHome.record);
  return {
    db: storage.db,
    cellar,
    panel,
    cabinet,
    levels,
    porch,
    cabinetRegion,
    fuse,
    otherPin,
  };
}

describe('moveZone', () => {
  test('makes the zone the last child of its new parent', async () => {
    const {db, panel, levels} = await seedTwoHomes();
    await moveZone(db, panel.id, levels[0].id);
    const children = await listChildZones(db, levels[0].id);
    expect(children.map(zone => zone.name)).toEqual(['Level 2', 'Panel']);
  });

  test('deletes only its regions on the photos of its old parent', async () => {
    const {db, panel, cabinetRegion} = await seedTwoHomes();
    await moveZone(db, panel.id, null);
    expect(await db.selectFrom('regions').selectAll().execute()).toEqual([
      cabinetRegion,
    ]);
  });

  test('keeps the regions when the parent is unchanged', async () => {
    const {db, panel, cellar} = await seedTwoHomes();
    await moveZone(db, panel.id, cellar.id);
    expect(await countParentRegions(db, panel)).toBe(2);
  });

  test('refuses the zone itself', async () => {
    const {db, panel} = await seedTwoHomes();
    await expect(moveZone(db, panel.id, panel.id)).rejects.toThrow(
      'under itself',
    );
  });

  test('refuses a grandchild', async () => {
    const {db, cellar, cabinet} = await seedTwoHomes();
    await expect(moveZone(db, cellar.id, cabinet.id)).rejects.toThrow(
      '“Cabinet” is inside “Cellar”',
    );
  });

  test('counts the depth of the whole subtree', async () => {
    const {db, panel, levels} = await seedTwoHomes();
    await expect(moveZone(db, panel.id, levels[4].id)).rejects.toThrow(
      'would make 7',
    );
  });

  test('refuses a zone of another home', async () => {
    const {db, panel, porch} = await seedTwoHomes();
    await expect(moveZone(db, panel.id, porch.id)).rejects.toThrow(
      'not in this home',
    );
  });
});

describe('moveObject', () => {
  test('changes only the zone of the object', async () => {
    const {db, fuse, cellar} = await seedTwoHomes();
    await moveObject(db, fuse.id, cellar.id);
    expect(await findRow(db, 'objects', fuse.id)).toEqual({
      ...fuse,
      zoneId: cellar.id,
    });
  });

  test('deletes only its own pins and anchor', async () => {
    const {db, fuse, cellar, otherPin} = await seedTwoHomes();
    await moveObject(db, fuse.id, cellar.id);
    expect(await db.selectFrom('pins').selectAll().execute()).toEqual([
      otherPin,
    ]);
    expect(await db.selectFrom('arAnchors').selectAll().execute()).toEqual([]);
  });

  test('keeps the pins and anchor when the zone is unchanged', async () => {
    const {db, fuse, panel} = await seedTwoHomes();
    await moveObject(db, fuse.id, panel.id);
    expect(await countObjectPlacements(db, fuse.id)).toEqual({
      pinCount: 1,
      anchorCount: 1,
    });
  });

  test('refuses a zone of another home', async () => {
    const {db, fuse, porch} = await seedTwoHomes();
    await expect(moveObject(db, fuse.id, porch.id)).rejects.toThrow(
      'is not in the home',
    );
  });
});
