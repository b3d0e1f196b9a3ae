import {readHomeRecords} from '@/database/readHomeRecords';
import {
  type RecordStorage,
  resolveMediaPath,
} from '@/features/storage/mediaFiles';
import {
  listMediaReferences,
  type MediaReference,
  omitMedia,
} from '@/models/handoff/recordMedia';
import type {HomeRecord} from '@/models/homeRecord';
import type {FileSystem} from '@/ports/files';

/** What an export of one home will hold. */
export interface HomeSnapshot {
  /** Without the rows of `missingMedia`. */
  record: HomeRecord;
  media: MediaReference[];
  /** Files that rows name but that are no longer on the phone. */
  missingMedia: MediaReference[];
  /** An estimate of the home's size in a zip. */
  byteCount: number;
}

/** The two headers of an entry, each with its name. */
const ZIP_ENTRY_OVERHEAD_BYTES = 200;

async function takeSnapshot(
  files: FileSystem,
  record: HomeRecord,
): Promise<HomeSnapshot> {
  const references = listMediaReferences(record);
  const sizes = await Promise.all(
    references.map(({path}) =>
      files.getFileSize(resolveMediaPath(files, path)),
    ),
  );
  const missingMedia = references.filter((_, index) => sizes[index] === null);
  return {
    record: omitMedia(record, new Set(missingMedia.map(({path}) => path))),
    media: references.filter((_, index) => sizes[index] !== null),
    missingMedia,
    byteCount: sizes.reduce<number>(
      (total, size) => total + (size ?? 0) + ZIP_ENTRY_OVERHEAD_BYTES,
      JSON.stringify(record).length,
    ),
  };
}

/** Covers the home with `homeId`, or every home without it. */
export async function takeSnapshots(
  {db, files}: RecordStorage,
  homeId?: string,
): Promise<HomeSnapshot[]> {
  const records = await readHomeRecords(db, homeId);
  return Promise.all(records.map(record => takeSnapshot(files, record)));
}
