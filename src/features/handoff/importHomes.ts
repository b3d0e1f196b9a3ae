import {listHomes} from '@/database/homes';
import {insertHomeRecord} from '@/database/rowQueries';
import {
  commitMediaWrite,
  createMediaPath,
  type RecordStorage,
  resolveMediaPath,
} from '@/features/storage/mediaFiles';
import {runInTemporaryDirectory} from '@/features/storage/temporaryFiles';
import {createDistinctName} from '@/models/handoff/homeIdentity';
import {sumByteCounts} from '@/models/handoff/limits';
import {assignMediaPaths} from '@/models/handoff/recordMedia';
import {replaceIds} from '@/models/handoff/references';
import type {HomeRecord} from '@/models/homeRecord';
import type {Home} from '@/models/rows';
import type {ArchiveEntry, ProgressOptions} from '@/ports/archive';

import {type ArchivePorts, extractFiles, type ZipFile} from './extractFiles';
import {requireFreeSpace} from './freeSpace';
import type {InspectedPackage, PackagedHome} from './inspectArchive';
import {processItems, scaleProgress, throwIfCancelled} from './progress';

type ImportPorts = RecordStorage & ArchivePorts;

interface HomeCopy {
  record: HomeRecord;
  media: {entry: ArchiveEntry; targetPath: string}[];
}

/** Gives a packaged home new ids, new media paths and a name that none of `otherHomes` has. */
function createHomeCopy(
  source: PackagedHome,
  origin: Home['origin'],
  otherHomes: readonly Home[],
): HomeCopy {
  const name = createDistinctName(source.record.home.name, otherHomes);
  const {record, transfers} = assignMediaPaths(
    replaceIds({...source.record, home: {...source.record.home, name, origin}}),
    createMediaPath,
  );
  const media = transfers.map(({sourcePath, targetPath}) => ({
    entry: source.getMediaEntry(sourcePath),
    targetPath,
  }));
  return {record, media};
}

/** Adds all of `copies` or none. */
async function storeHomeCopies(
  ports: ImportPorts,
  zip: ZipFile,
  copies: readonly HomeCopy[],
  options: ProgressOptions,
): Promise<void> {
  const {files} = ports;
  const media = copies.flatMap(copy => copy.media);
  const entries = media.map(({entry}) => entry);
  await requireFreeSpace(files, sumByteCounts(entries));

  async function writeMediaFiles(directory: string) {
    const getExtractedPath = await extractFiles(
      ports,
      zip,
      entries,
      directory,
      scaleProgress(options, 0, 0.8),
    );
    // The first row that names an entry takes the extracted file; later rows copy it.
    const storedPathByEntry = new Map<ArchiveEntry, string>();
    await processItems(media, scaleProgress(options, 0.8, 0.95), async item => {
      const targetPath = resolveMediaPath(files, item.targetPath);
      const storedPath = storedPathByEntry.get(item.entry);
      if (storedPath === undefined) {
        await files.moveFile(getExtractedPath(item.entry), targetPath);
        storedPathByEntry.set(item.entry, targetPath);
      } else {
        await files.copyFile(storedPath, targetPath);
      }
    });
  }

  await commitMediaWrite(ports, {
    paths: media.map(({targetPath}) => targetPath),
    writeFiles: () => runInTemporaryDirectory(files, writeMediaFiles),
    async writeRows(transaction) {
      for (const {record} of copies) {
        await insertHomeRecord(transaction, record);
        throwIfCancelled(options.signal);
      }
    },
  });
}

export async function importPackage(
  ports: ImportPorts,
  {zip, homes: [home]}: InspectedPackage,
  options: ProgressOptions,
): Promise<Home> {
  const copy = createHomeCopy(home, 'imported', await listHomes(ports.db));
  await storeHomeCopies(ports, zip, [copy], options);
  return copy.record.home;
}

/** Adds `homes` from a backup with the origin that each had. */
export async function restoreHomes(
  ports: ImportPorts,
  {zip, homes}: {zip: ZipFile; homes: readonly PackagedHome[]},
  options: ProgressOptions,
): Promise<void> {
  const otherHomes = await listHomes(ports.db);
  const copies = [];
  for (const home of homes) {
    const copy = createHomeCopy(home, home.record.home.origin, otherHomes);
    otherHomes.push(copy.record.home);
    copies.push(copy);
  }
  await storeHomeCopies(ports, zip, copies, options);
}
