import {
  createFullRecord,
  createManifest,
} from '../../../test/support/handoff/packageBuilder';
import {HOME_TABLE_NAMES} from '../homeRecord';
import {parseManifest} from './manifest';
import {replaceIds} from './references';

const record = createFullRecord();

function parseWith(changes) {
  return parseManifest(JSON.stringify({...createManifest(record), ...changes}))
    .record;
}

/** Returns a manifest change that sets `fields` on the first row of `table`. */
function editRow(table, fields) {
  return {[table]: record[table].with(0, {...record[table][0], ...fields})};
}

function addZoneChain(depth) {
  const chain = Array.from({length: depth}, (_, index) => ({
    ...record.zones[0],
    id: `level ${index}`,
    parentZoneId: index === 0 ? null : `level ${index - 1}`,
  }));
  return {zones: [...record.zones, ...chain]};
}

function expectRefusal(parseInput, expectedReason) {
  expect(parseInput).toThrow(
    expect.objectContaining({reason: expect.stringContaining(expectedReason)}),
  );
}

test('a byte-order mark, CRLF and indentation change nothing', () => {
  const text = JSON.stringify(createManifest(record), null, '\t').replaceAll(
    '\n',
    '\r\n',
  );
  expect(parseManifest(`\uFEFF${text}`).record).toEqual(record);
});

test('an absent optional field reads as null', () => {
  const text = JSON.stringify(
    createManifest(record),
    (_, value) => value ?? undefined,
  );
  expect(parseManifest(text).record).toEqual(record);
});

test.each([
  [
    'an instant with a compact offset',
    editRow('photos', {takenAt: '2027-01-07 12:00:00+0200'}),
  ],
  ['an unknown key', {generator: 'Another tool'}],
  ['an unknown field', editRow('objects', {colour: 'red'})],
  ['a notifyId of any type', editRow('tasks', {notifyId: 17})],
  ['an absent emergency flag', editRow('objects', {emergency: undefined})],
  [
    'an instant with an offset',
    editRow('photos', {takenAt: '2027-01-07T12:00:00+02:00'}),
  ],
  [
    'an instant with microseconds',
    editRow('photos', {takenAt: '2027-01-07T10:00:00.000000Z'}),
  ],
  [
    'a finished run without items',
    editRow('checklistRuns', {items: undefined}),
  ],
])('%s gives the same record', (_, changes) => {
  expect(parseWith(changes)).toEqual(record);
});

test('an absent array reads as empty', () => {
  expect(parseWith({readings: undefined}).readings).toEqual([]);
});

test('a cost may be a JSON number', () => {
  expect(
    parseWith(editRow('serviceEntries', {cost: 19.99})).serviceEntries[0].cost,
  ).toBe('19.99');
});

test('zones may be six levels deep', () => {
  expect(parseWith(addZoneChain(6)).zones).toHaveLength(8);
});

test('a checked id whose item no longer exists is dropped', () => {
  const checkedItemIds = ['deleted', record.checklistItems[0].id];
  const copy = replaceIds(
    parseWith(editRow('checklistRuns', {checkedItemIds})),
  );
  expect(copy.checklistRuns[0].checkedItemIds).toEqual([
    copy.checklistItems[0].id,
  ]);
});

test('links survive when every table numbers its ids from 0', () => {
  let text = JSON.stringify(createManifest(record));
  for (const table of HOME_TABLE_NAMES) {
    record[table].forEach(
      (row, index) => (text = text.replaceAll(row.id, index)),
    );
  }
  const {pins, photos, objects} = replaceIds(parseManifest(text).record);
  expect(pins).toMatchObject([
    {photoId: photos[1].id, objectId: objects[0].id},
  ]);
});

test.each([
  ['', 'not valid JSON'],
  ['{"formatVersion": 1', 'not valid JSON'],
  ['[]', 'must be of type object'],
  ['{}', '“formatVersion”. It is missing.'],
  ['{"formatVersion": "1"}', '“formatVersion”. It must be of type number.'],
  ['{"formatVersion": 99}', 'format version 99'],
])('the text %j is refused', (text, expectedReason) => {
  expectRefusal(() => parseManifest(text), expectedReason);
});

test.each([
  ['no home', {home: undefined}, '“home”. It is missing.'],
  [
    'a blank name',
    editRow('zones', {name: ' '}),
    'Row 1 of “zones” has an invalid “name”',
  ],
  [
    'a name that is too long',
    editRow('objects', {name: 'x'.repeat(81)}),
    '80 characters',
  ],
  [
    'an unknown enum value',
    editRow('objects', {kind: 'toaster'}),
    'must be one of breaker, valve',
  ],
  [
    'a coordinate above 1',
    editRow('pins', {x: 1.01}),
    '“x”. 1.01 is out of range.',
  ],
  [
    'min above max',
    editRow('readings', {min: 3}),
    'must not exceed the maximum',
  ],
  [
    'an impossible date',
    editRow('tasks', {dueDate: '2027-02-29'}),
    '“dueDate”. It must be a real day',
  ],
  [
    'an instant without a time zone',
    editRow('photos', {takenAt: '2027-01-07T10:00:00'}),
    '“takenAt”',
  ],
  [
    'a recurring task without an interval',
    editRow('tasks', {type: 'recurring'}),
    '“intervalValue”',
  ],
  ['a short transform', editRow('arAnchors', {transform: [1]}), 'wrong length'],
  [
    'a repeated id',
    editRow('objects', {id: record.objects[1].id}),
    'Row 2 of “objects” repeats the id',
  ],
  [
    'a reference to no row',
    editRow('pins', {objectId: 'unknown'}),
    'a row of “objects” that does not exist',
  ],
  [
    'a reference into another table',
    editRow('tasks', {objectId: record.zones[0].id}),
    'does not exist',
  ],
  [
    'a row of another home',
    editRow('checklists', {homeId: 'unknown'}),
    'does not exist',
  ],
  [
    'zones in a cycle',
    editRow('zones', {parentZoneId: record.zones[1].id}),
    'cycle',
  ],
  [
    'a zone that is its own parent',
    editRow('zones', {parentZoneId: record.zones[0].id}),
    'cycle',
  ],
  ['zones seven levels deep', addZoneChain(7), 'more than 6 levels'],
])('a manifest with %s is refused', (_, changes, expectedReason) => {
  expectRefusal(() => parseWith(changes), expectedReason);
});

test('more than 250,000 rows are refused before any is validated', () => {
  expect(() => parseWith({pins: Array(250_001).fill(null)})).toThrow(
    '250,000 rows',
  );
});
