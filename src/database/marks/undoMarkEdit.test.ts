import {sql} from 'kysely';

import {HOME_TABLE_NAMES} from '@/models/homeRecord';
import {createObjectRow} from '@/models/objects';
import {createPinMark} from '@/models/photoEditor/marks';

import {createHomeBuilder} from '../../../dev/sample/homeBuilder';
import {openTestStorage, seedHome} from '../../../test/support/testStorage';
import {deleteRow, findRow, insertRows, updateRow} from '../rowQueries';
import {listZoneMarks} from './editorQueries';
import {createMarkedZone, saveMarkEdit, TARGET_TABLES} from './markWrites';
import {TARGET_REFERENCES, undoMarkEdit} from './undoMarkEdit';

const BOUNDS = {x: 0.1, y: 0.2, w: 0.3, h: 0.4};

/** A room whose photo has one region and one pin. */
async function openRoom() {
  const builder = createHomeBuilder('Flat');
  const room = builder.addZone('Room');
  const cabinet = builder.addZone('Cabinet', room);
  const photo = builder.addPhoto(room);
  builder.addRegion(photo, cabinet);
  builder.addPin(photo, builder.addObject(room, 'Boiler'));
  const storage = await openTestStorage();
  await seedHome(storage, builder.record);
  const {db} = storage;
  const listMarks = () => listZoneMarks(db, room.id);
  const [region, pin] = await listMarks();

  async function saveEdit(edit) {
    await saveMarkEdit(db, edit);
    return edit;
  }

  function pinNewObject() {
    const object = createObjectRow({
      zoneId: room.id,
      name: 'Pump',
      kind: 'pump',
    });
    return saveEdit({
      action: 'add',
      mark: createPinMark(photo.id, object, BOUNDS),
      isTargetNew: true,
    });
  }

  function markNewZone() {
    return createMarkedZone(
      db,
      {
        homeId: room.homeId,
        parentZoneId: room.id,
        name: 'Panel',
        type: 'other',
      },
      photo.id,
      BOUNDS,
    );
  }

  return {
    db,
    cabinet,
    marks: {region, pin},
    listMarks,
    saveEdit,
    pinNewObject,
    markNewZone,
  };
}

describe.each(['pin', 'region'])('a %s', type => {
  test.each(['move', 'remove'])('is restored by undoing a %s', async action => {
    const {db, marks, listMarks, saveEdit} = await openRoom();
    const expected = await listMarks();
    const edit = await saveEdit({action, mark: marks[type], newBounds: BOUNDS});
    expect(await listMarks()).not.toEqual(expected);
    await undoMarkEdit(db, edit);
    expect(await listMarks()).toEqual(expected);
  });

  test('is not moved back once another screen has moved it', async () => {
    const {db, marks, saveEdit} = await openRoom();
    const edit = await saveEdit({
      action: 'move',
      mark: marks[type],
      newBounds: BOUNDS,
    });
    await saveEdit({...edit, newBounds: {...BOUNDS, x: 0.6}});
    expect(await undoMarkEdit(db, edit)).toBe('obsolete');
  });

  test('is not restored once its target is deleted', async () => {
    const {db, marks, saveEdit} = await openRoom();
    const edit = await saveEdit({action: 'remove', mark: marks[type]});
    await deleteRow(db, TARGET_TABLES[type], marks[type].target.id);
    expect(await undoMarkEdit(db, edit)).toBe('obsolete');
  });

  test('has every foreign key to its target in TARGET_REFERENCES', async () => {
    const {db} = await openTestStorage();
    const {rows} = await sql`
      SELECT tables.value, keys."from"
      FROM json_each(${JSON.stringify(HOME_TABLE_NAMES)}) AS tables,
        pragma_foreign_key_list(tables.value) AS keys
      WHERE keys."table" = ${TARGET_TABLES[type]}`.execute(db);
    expect([...TARGET_REFERENCES[type]].sort()).toEqual(
      rows.map(Object.values).sort(),
    );
  });
});

describe('undoing a new pin', () => {
  test('deletes the object created with it', async () => {
    const {db, pinNewObject} = await openRoom();
    const edit = await pinNewObject();
    await undoMarkEdit(db, edit);
    expect(await findRow(db, 'objects', edit.mark.target.id)).toBeNull();
  });

  test('keeps an object that existed before', async () => {
    const {db, marks} = await openRoom();
    await undoMarkEdit(db, {
      action: 'add',
      mark: marks.pin,
      isTargetNew: false,
    });
    expect(await findRow(db, 'pins', marks.pin.id)).toBeNull();
    expect(await findRow(db, 'objects', marks.pin.target.id)).toEqual(
      marks.pin.target,
    );
  });

  test('keeps an object that was edited since', async () => {
    const {db, pinNewObject} = await openRoom();
    const edit = await pinNewObject();
    await updateRow(db, 'objects', edit.mark.target.id, {serial: 'X1'});
    expect(await undoMarkEdit(db, edit)).toBe('targetKept');
    expect(await findRow(db, 'objects', edit.mark.target.id)).toMatchObject({
      serial: 'X1',
    });
  });

  test('keeps a reading that was added since', async () => {
    const {db, pinNewObject} = await openRoom();
    const edit = await pinNewObject();
    const reading = {
      id: 'reading',
      objectId: edit.mark.target.id,
      name: 'Pressure',
      unit: 'bar',
      min: 1,
      max: 2,
    };
    await insertRows(db, 'readings', [reading]);
    await undoMarkEdit(db, edit);
    expect(await findRow(db, 'readings', reading.id)).toEqual(reading);
  });
});

describe('undoing a new region', () => {
  test('deletes the zone created with it', async () => {
    const {db, markNewZone} = await openRoom();
    const edit = await markNewZone();
    await undoMarkEdit(db, edit);
    expect(await findRow(db, 'zones', edit.mark.target.id)).toBeNull();
  });

  test('keeps an object that was added to the zone since', async () => {
    const {db, markNewZone} = await openRoom();
    const edit = await markNewZone();
    const object = createObjectRow({
      zoneId: edit.mark.target.id,
      name: 'Main',
      kind: 'breaker',
    });
    await insertRows(db, 'objects', [object]);
    await undoMarkEdit(db, edit);
    expect(await findRow(db, 'objects', object.id)).toEqual(object);
  });
});

describe('undoing a removal is obsolete', () => {
  test('once the object has moved to another zone', async () => {
    const {db, cabinet, marks, saveEdit} = await openRoom();
    const edit = await saveEdit({action: 'remove', mark: marks.pin});
    await updateRow(db, 'objects', marks.pin.target.id, {zoneId: cabinet.id});
    expect(await undoMarkEdit(db, edit)).toBe('obsolete');
  });

  test('once the object has another pin on the photo', async () => {
    const {db, marks, saveEdit} = await openRoom();
    const edit = await saveEdit({action: 'remove', mark: marks.pin});
    await saveEdit({
      action: 'add',
      mark: {...marks.pin, id: 'other'},
      isTargetNew: false,
    });
    expect(await undoMarkEdit(db, edit)).toBe('obsolete');
  });

  test('once the zone has moved to another parent', async () => {
    const {db, cabinet, marks, saveEdit} = await openRoom();
    const edit = await saveEdit({action: 'remove', mark: marks.region});
    await updateRow(db, 'zones', cabinet.id, {parentZoneId: null});
    expect(await undoMarkEdit(db, edit)).toBe('obsolete');
  });
});
