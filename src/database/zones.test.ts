import {finishWrite} from '@/features/storage/finishWrite';
import {UserFacingError} from '@/models/errors';
import {HOME_TABLE_NAMES} from '@/models/homeRecord';

import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {
  listStoredFiles,
  openTestStorage,
  seedHome,
} from '../../test/support/testStorage';
import {addZoneChain} from '../../test/support/zoneChain';
import {deleteRow} from './rowQueries';
import {listHomeZones} from './zoneContents';
import {countZoneContents, createZone} from './zones';

let storage;
let builder;

beforeEach(async () => {
  storage = await openTestStorage();
  builder = createHomeBuilder('Flat');
});

function createChildZone(db, parent) {
  return createZone(db, {
    homeId: builder.record.home.id,
    parentZoneId: parent?.id ?? null,
    name: 'New',
    type: 'other',
  });
}

describe('createZone', () => {
  test('sorts the zone after its siblings', async () => {
    builder.addZone('Hall', null, {sortIndex: 40});
    await seedHome(storage, builder.record);
    await createChildZone(storage.db, null);
    const zones = await listHomeZones(storage.db, builder.record.home.id);
    expect(zones.map(zone => zone.name)).toEqual(['Hall', 'New']);
  });

  test('accepts depth 6 inside a transaction', async () => {
    const parent = addZoneChain(builder, 5).at(-1);
    await seedHome(storage, builder.record);
    const zone = await storage.db
      .transaction()
      .execute(transaction => createChildZone(transaction, parent));
    expect(zone.parentZoneId).toBe(parent.id);
  });

  test('refuses depth 7', async () => {
    const parent = addZoneChain(builder, 6).at(-1);
    await seedHome(storage, builder.record);
    await expect(createChildZone(storage.db, parent)).rejects.toThrow(
      UserFacingError,
    );
  });

  test('refuses a parent in another home', async () => {
    const otherHome = createHomeBuilder('Cabin');
    const parent = otherHome.addZone('Porch');
    await seedHome(storage, builder.record);
    await seedHome(storage, otherHome.record);
    await expect(createChildZone(storage.db, parent)).rejects.toThrow(
      'is not a zone of home',
    );
  });
});

describe('a zone with contents', () => {
  let cellar;
  let atticPhoto;

  beforeEach(async () => {
    cellar = builder.addZone('Cellar');
    const panel = builder.addZone('Panel', cellar);
    const cabinet = builder.addZone('Cabinet', panel, {
      arMapFile: 'media/cabinet.armap',
    });
    builder.addRegion(builder.addPhoto(cellar), panel);
    const pump = builder.addObject(cellar, 'Pump');
    const fuse = builder.addObject(cabinet, 'Fuse');
    const objectId = fuse.id;
    builder.addPin(builder.addPhoto(cabinet), fuse);
    builder.addRow('arAnchors', {
      objectId,
      zoneId: cabinet.id,
      transform: Array(16).fill(0),
    });
    builder.addRow('readings', {objectId, name: 'Load', unit: 'A'});
    builder.addRow('connections', {
      fromObjectId: objectId,
      toObjectId: pump.id,
    });
    builder.addRow('serviceEntries', {
      objectId,
      date: '2027-01-01',
      description: 'Fitted',
    });
    builder.addRow('documents', {
      objectId,
      title: 'Manual',
      filePath: 'media/manual.pdf',
      mime: 'application/pdf',
      addedAt: '2027-01-01T00:00:00Z',
    });
    builder.addTask('Test the fuse', '2027-02-01', {objectId});
    atticPhoto = builder.addPhoto(builder.addZone('Attic'));
    await seedHome(storage, builder.record);
  });

  /** Omits empty tables. */
  async function countRowsByTable() {
    const counts = {};
    for (const table of [...HOME_TABLE_NAMES, 'fileJournal']) {
      const rows = await storage.db.selectFrom(table).selectAll().execute();
      if (rows.length > 0) {
        counts[table] = rows.length;
      }
    }
    return counts;
  }

  test('counts its whole subtree and nothing else', async () => {
    expect(await countZoneContents(storage.db, cellar.id)).toEqual({
      childZoneCount: 2,
      photoCount: 2,
      objectCount: 2,
      documentCount: 1,
      serviceEntryCount: 1,
    });
  });

  test('leaves none of its rows or files when it is deleted', async () => {
    await deleteRow(storage.db, 'zones', cellar.id);
    await finishWrite(storage);
    expect(await countRowsByTable()).toEqual({zones: 1, photos: 1, tasks: 1});
    expect(listStoredFiles(storage)).toEqual([atticPhoto.filePath]);
  });

  test('leaves no row or file when its home is deleted', async () => {
    await deleteRow(storage.db, 'homes', cellar.homeId);
    await finishWrite(storage);
    expect(await countRowsByTable()).toEqual({});
    expect(listStoredFiles(storage)).toEqual([]);
  });
});
