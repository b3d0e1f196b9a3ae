import fc from 'fast-check';

import {INTERVAL_UNITS, OBJECT_KINDS, ZONE_TYPES} from '@/models/rows';

/** Any code point but NUL, trimmed as forms store it. */
function createText(minLength, maxLength) {
  return fc
    .string({unit: 'binary', minLength, maxLength})
    .filter(text => text === text.trim() && !text.includes('\0'));
}

const createName = maxLength =>
  fc.oneof(createText(1, maxLength), createText(maxLength, maxLength));
const filledText = fc.oneof(
  createText(1, 20),
  createText(20, 20).map(text => text.repeat(200)),
  fc.constantFrom(
    'Котёл',
    '总水阀',
    'صمام',
    '007',
    'null',
    '"a",\\n\'<b>\'\r\n%_',
  ),
);
const text = fc.oneof(fc.constant(''), filledText);
const optionalText = fc.option(filledText);
const number = fc.double({noNaN: true, noDefaultInfinity: true});
const fraction = fc.double({min: 0, max: 1, noNaN: true});
const instant = fc
  .date({
    min: new Date('1900-01-01'),
    max: new Date('2999-12-31'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString());
const day = instant.map(value => value.slice(0, 10));
const cost = fc.stringMatching(/^-?\d{1,20}(\.\d{1,4})?$/);
const fileContent = fc.uint8Array({maxLength: 300, size: 'max'});
const sortIndex = fc.integer();
const id = fc.uuid({version: 4});

const pickId = rows => fc.constantFrom(...rows.map(row => row.id));
const pickOptionalId = rows =>
  fc.constantFrom(null, ...rows.map(row => row.id));
const createPath = (...extensions) =>
  fc
    .tuple(fc.noBias(id), fc.constantFrom(...extensions))
    .map(([name, extension]) => `media/${name}${extension}`);

/** `required` maps each foreign key to its candidate rows; without candidates the table is empty. */
function createRows(required, fields) {
  if (Object.values(required).some(rows => rows.length === 0)) {
    return fc.constant([]);
  }
  const references = Object.entries(required).map(([field, rows]) => [
    field,
    pickId(rows),
  ]);
  return fc.uniqueArray(
    fc.record({
      id: fc.noBias(id),
      ...Object.fromEntries(references),
      ...fields,
    }),
    {
      maxLength: 6,
      selector: row => row.id,
    },
  );
}

/** Each zone's parent comes after it, which is the harder order for a reader. */
function linkZones(zones) {
  return zones.map(({parentOffset, ...zone}, index) => ({
    ...zone,
    parentZoneId: zones[index + parentOffset]?.id ?? null,
  }));
}

function orderRange(reading) {
  const {min, max} = reading;
  return min !== null && max !== null && min > max
    ? {...reading, min: max, max: min}
    : reading;
}

const TABLES = {
  zones: ({home}) =>
    createRows(
      {homeId: [home]},
      {
        parentOffset: fc.integer({min: 1, max: 3}),
        name: createName(60),
        type: fc.constantFrom(...ZONE_TYPES),
        sortIndex,
        arMapFile: fc.option(createPath('.armap')),
      },
    ).map(linkZones),
  photos: ({zones}) =>
    createRows(
      {zoneId: zones},
      {
        filePath: createPath('.jpg'),
        width: fc.integer({min: 1, max: 2048}),
        height: fc.integer({min: 1, max: 2048}),
        sortIndex,
        takenAt: instant,
      },
    ),
  regions: ({photos, zones}) =>
    createRows(
      {photoId: photos, childZoneId: zones},
      {x: fraction, y: fraction, w: fraction, h: fraction},
    ),
  objects: ({zones}) =>
    createRows(
      {zoneId: zones},
      {
        name: createName(80),
        physicalLabel: optionalText,
        kind: fc.constantFrom(...OBJECT_KINDS),
        purpose: optionalText,
        locationNote: optionalText,
        manufacturer: optionalText,
        model: optionalText,
        serial: optionalText,
        installedOn: fc.option(day),
        emergency: fc.boolean(),
      },
    ),
  pins: ({photos, objects}) =>
    createRows(
      {photoId: photos, objectId: objects},
      {x: fraction, y: fraction},
    ),
  arAnchors: ({zones, objects}) =>
    createRows(
      {zoneId: zones, objectId: objects},
      {transform: fc.array(number, {minLength: 16, maxLength: 16})},
    ),
  readings: ({objects}) =>
    createRows(
      {objectId: objects},
      {name: text, unit: text, min: fc.option(number), max: fc.option(number)},
    ).map(rows => rows.map(orderRange)),
  connections: ({objects}) =>
    createRows(
      {fromObjectId: objects, toObjectId: objects},
      {note: optionalText},
    ),
  documents: ({objects}) =>
    createRows(
      {objectId: objects},
      {
        title: text,
        filePath: createPath('.pdf', '.DOCX', ''),
        mime: text,
        addedAt: instant,
      },
    ),
  serviceEntries: ({objects}) =>
    createRows(
      {objectId: objects},
      {
        date: day,
        description: text,
        performedBy: optionalText,
        cost: fc.option(cost),
      },
    ),
  tasks: ({home, objects}) =>
    createRows(
      {homeId: [home]},
      {
        objectId: pickOptionalId(objects),
        title: text,
        type: fc.constantFrom('one_time', 'recurring'),
        dueDate: day,
        intervalValue: fc.integer({min: 1, max: 99}),
        intervalUnit: fc.constantFrom(...INTERVAL_UNITS),
        status: fc.constantFrom('open', 'done'),
        notes: optionalText,
        notifyId: fc.option(fc.constant('reminder')),
      },
    ).map(rows =>
      rows.map(task =>
        task.type === 'one_time'
          ? {...task, intervalValue: null, intervalUnit: null}
          : task,
      ),
    ),
  checklists: ({home}) => createRows({homeId: [home]}, {title: text}),
  checklistItems: ({checklists, objects}) =>
    createRows(
      {checklistId: checklists},
      {text, objectId: pickOptionalId(objects), sortIndex},
    ),
  checklistRuns: ({checklists, checklistItems}) =>
    createRows(
      {checklistId: checklists},
      {
        startedAt: instant,
        finishedAt: fc.option(instant),
        checkedItemIds: fc.shuffledSubarray(
          checklistItems.map(item => item.id),
        ),
        items: fc.array(fc.record({text, checked: fc.boolean()}), {
          maxLength: 3,
        }),
      },
    ).map(rows =>
      rows.map(run => (run.finishedAt === null ? {...run, items: null} : run)),
    ),
};

const home = fc.record({
  id: fc.noBias(id),
  name: createName(60),
  createdAt: instant,
  updatedAt: instant,
  origin: fc.constantFrom('local', 'imported'),
  preparedBy: optionalText,
});

/** Builds the tables in order, so that each can reference those before it. */
const record = Object.entries(TABLES).reduce(
  (arbitrary, [table, createTable]) =>
    arbitrary.chain(partial =>
      createTable(partial).map(rows => ({...partial, [table]: rows})),
    ),
  fc.record({home}),
);

/** A valid home, and enough file contents for its photos, documents and AR maps. */
export const homeArbitrary = fc.noShrink(
  fc.record({
    record,
    fileContents: fc.array(fileContent, {minLength: 18, maxLength: 18}),
  }),
);
