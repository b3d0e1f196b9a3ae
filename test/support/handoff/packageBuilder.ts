import {
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js';

import {listMediaReferences} from '@/models/handoff/recordMedia';

import {createHomeBuilder} from '../../../dev/sample/homeBuilder';

const INSTANT = '2027-01-07T10:00:00.000Z';
const IDENTITY_MATRIX = [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1];

/** A small home with a row in every table and each kind of file. */
export function createFullRecord(name = 'Flat', homeFields = {}) {
  const builder = createHomeBuilder(name, homeFields);
  const {addRow, record} = builder;
  const basement = builder.addZone('Basement');
  const panel = builder.addZone('Panel', basement, {
    arMapFile: `media/${record.home.id}.armap`,
  });
  builder.addRegion(builder.addPhoto(basement), panel);
  const breaker = builder.addObject(panel, 'Kitchen breaker', {
    physicalLabel: 'B12',
  });
  const boiler = builder.addObject(basement, 'Boiler', {serial: '000123'});
  const objectId = boiler.id;
  builder.addPin(builder.addPhoto(panel), breaker);
  builder.addTask('Check pressure', '2027-01-31', {objectId});
  addRow('arAnchors', {
    zoneId: panel.id,
    objectId: breaker.id,
    transform: IDENTITY_MATRIX,
  });
  addRow('readings', {objectId, name: 'Pressure', unit: 'bar', min: 1, max: 2});
  addRow('connections', {fromObjectId: breaker.id, toObjectId: objectId});
  addRow('documents', {
    objectId,
    title: 'Manual',
    filePath: `media/${record.home.id}.pdf`,
    mime: 'application/pdf',
    addedAt: INSTANT,
  });
  addRow('serviceEntries', {
    objectId,
    date: '2026-10-01',
    description: 'Annual service',
    cost: '129.90',
  });
  const {id: checklistId} = addRow('checklists', {title: 'Leaving home'});
  const item = addRow('checklistItems', {
    checklistId,
    text: 'Boiler off',
    objectId,
  });
  addRow('checklistRuns', {
    checklistId,
    startedAt: INSTANT,
    finishedAt: INSTANT,
    checkedItemIds: [item.id],
    items: [{text: item.text, checked: true}],
  });
  return record;
}

export function createManifest(record = createFullRecord()) {
  return JSON.parse(
    JSON.stringify({formatVersion: 1, exportedAt: INSTANT, ...record}),
  );
}

/** Returns `[name, content]` pairs. Each media file contains its own path. */
export function createPackageEntries(manifest = createManifest()) {
  const paths = new Set(listMediaReferences(manifest).map(({path}) => path));
  return [
    ['manifest.json', JSON.stringify(manifest)],
    ...[...paths].map(path => [path, path]),
  ];
}

export function renameEntries(entries, getName) {
  return entries.map(([name, ...rest]) => [getName(name), ...rest]);
}

export function createBackupEntries(manifests, settings = {}) {
  const homes = manifests.map(manifest => manifest.home.name);
  const index = {formatVersion: 1, exportedAt: INSTANT, settings, homes};
  return [
    ['backup.json', JSON.stringify(index)],
    ...manifests.flatMap(manifest =>
      renameEntries(
        createPackageEntries(manifest),
        name => `${manifest.home.name}/${name}`,
      ),
    ),
  ];
}

/** `entries` are `[name, content, zipJsOptions?]`. Entries are stored unless `options` says otherwise. */
export async function createZip(entries, options = {}) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), {
    level: 0,
    useWebWorkers: false,
    ...options,
  });
  for (const [name, content, entryOptions] of entries) {
    await writer.add(
      name,
      new Uint8ArrayReader(new Uint8Array(Buffer.from(content))),
      entryOptions,
    );
  }
  return Buffer.from(await writer.close());
}

/** Returns each entry's content by name. */
export async function readZip(bytes) {
  const reader = new ZipReader(new Uint8ArrayReader(new Uint8Array(bytes)), {
    useWebWorkers: false,
  });
  const contents = {};
  for (const entry of await reader.getEntries()) {
    contents[entry.filename] = Buffer.from(await entry.arrayBuffer());
  }
  return contents;
}

/** Edits a stored zip without updating its checksums. Both texts must have the same length. */
export function replaceBytes(zip, oldText, newText) {
  return Buffer.from(
    zip.toString('latin1').replaceAll(oldText, newText),
    'latin1',
  );
}

/** Returns a zip of `entries` in which the last one fails its checksum. */
export async function createCorruptZip(entries) {
  const zip = await createZip(
    entries.with(-1, [entries.at(-1)[0], 'intact content']),
  );
  return replaceBytes(zip, 'intact content', 'broken content');
}

/** Inserts an EXIF segment with the latitude 51° 30′ after the start marker of `jpeg`. */
export function addGeotag(jpeg) {
  const exifSegment = [
    'ffe1 004c 457869660000', // APP1 marker, length, "Exif"
    '4d4d002a 00000008', // Big-endian TIFF header
    '0001 8825 0004 00000001 0000001a 00000000', // Pointer to the GPS directory
    '0001 0002 0005 00000003 0000002c 00000000', // GPSLatitude
    '00000033 00000001 0000001e 00000001 00000000 00000001',
  ];
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from(exifSegment.join('').replaceAll(' ', ''), 'hex'),
    jpeg.subarray(2),
  ]);
}
