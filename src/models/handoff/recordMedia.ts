import {getFileExtension} from '../fileName';
import type {HomeRecord} from '../homeRecord';
import {quoteText} from './DamagedPackageError';
import {removeDanglingRows} from './references';

/** For a file without an extension, which iOS would not display. */
const DEFAULT_EXTENSIONS = new Map([
  ['application/pdf', '.pdf'],
  ['image/jpeg', '.jpg'],
  ['image/png', '.png'],
]);

/** One row's use of a file. */
export interface MediaReference {
  path: string;
  /** Names the file for the user, as the start of a sentence. */
  description: string;
}

interface MediaTransfer {
  sourcePath: string;
  targetPath: string;
}

export function listMediaReferences(record: HomeRecord): MediaReference[] {
  const zoneNames = new Map(record.zones.map(({id, name}) => [id, name]));
  const objectNames = new Map(record.objects.map(({id, name}) => [id, name]));
  const photoCountByZoneId = new Map<string, number>();
  const photos = [...record.photos]
    .sort((left, right) => left.sortIndex - right.sortIndex)
    .map(({filePath, zoneId}) => {
      const photoNumber = (photoCountByZoneId.get(zoneId) ?? 0) + 1;
      photoCountByZoneId.set(zoneId, photoNumber);
      return {
        path: filePath,
        description: `Photo ${photoNumber} of “${zoneNames.get(zoneId)}”`,
      };
    });
  const documents = record.documents.map(({filePath, title, objectId}) => ({
    path: filePath,
    description: `The document ${quoteText(title)} of “${objectNames.get(objectId)}”`,
  }));
  const arMaps = record.zones.flatMap(({arMapFile, name}) =>
    arMapFile === null
      ? []
      : {path: arMapFile, description: `The AR map of “${name}”`},
  );
  return [...photos, ...documents, ...arMaps];
}

/** Gives every row that names a file a path of its own, and lists the files to put there. */
export function assignMediaPaths(
  source: HomeRecord,
  createPath: (extension: string, sourcePath: string) => string,
): {record: HomeRecord; transfers: MediaTransfer[]} {
  const transfers: MediaTransfer[] = [];

  function assignPath(sourcePath: string, mime = ''): string {
    const extension =
      getFileExtension(sourcePath) || (DEFAULT_EXTENSIONS.get(mime) ?? '');
    const targetPath = createPath(extension, sourcePath);
    transfers.push({sourcePath, targetPath});
    return targetPath;
  }

  const record = {
    ...source,
    photos: source.photos.map(photo => ({
      ...photo,
      filePath: assignPath(photo.filePath, 'image/jpeg'),
    })),
    documents: source.documents.map(document => ({
      ...document,
      filePath: assignPath(document.filePath, document.mime),
    })),
    zones: source.zones.map(zone => ({
      ...zone,
      arMapFile: zone.arMapFile === null ? null : assignPath(zone.arMapFile),
    })),
  };
  return {record, transfers};
}

/** Removes the files at `paths`, with the pins, regions and anchors that are positioned in them. */
export function omitMedia(
  record: HomeRecord,
  paths: ReadonlySet<string | null>,
): HomeRecord {
  const unmappedZoneIds = new Set(
    record.zones.filter(zone => paths.has(zone.arMapFile)).map(zone => zone.id),
  );
  return removeDanglingRows({
    ...record,
    photos: record.photos.filter(row => !paths.has(row.filePath)),
    documents: record.documents.filter(row => !paths.has(row.filePath)),
    arAnchors: record.arAnchors.filter(row => !unmappedZoneIds.has(row.zoneId)),
    zones: record.zones.map(zone =>
      unmappedZoneIds.has(zone.id) ? {...zone, arMapFile: null} : zone,
    ),
  });
}
