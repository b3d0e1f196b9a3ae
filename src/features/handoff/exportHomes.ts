import {runInTemporaryDirectory} from '@/features/storage/temporaryFiles';
import {getCalendarDay} from '@/models/calendarDay';
import {createFileName} from '@/models/fileName';
import {
  BACKUP_INDEX_FILE_NAME,
  type BackupSettings,
} from '@/models/handoff/backupIndex';
import {checkLimit, sumByteCounts} from '@/models/handoff/limits';
import {checkRowLimit, PACKAGE_EXTENSION} from '@/models/handoff/manifest';
import {serializeVersionedJson} from '@/models/handoff/versionedJson';
import type {ProgressOptions} from '@/ports/archive';
import type {Sharing} from '@/ports/sharing';

import type {ArchivePorts} from './extractFiles';
import {requireFreeSpace} from './freeSpace';
import {scaleProgress, throwIfCancelled} from './progress';
import {stageHome, type StagingPorts} from './stageHome';
import type {HomeSnapshot} from './takeSnapshots';
import {verifyZip} from './verifyZip';

interface ExportPorts extends ArchivePorts, StagingPorts {
  sharing: Pick<Sharing, 'shareFile'>;
}

/** `cancelled` means that the user closed the share sheet. */
export type ExportResult = Awaited<ReturnType<Sharing['shareFile']>>;

interface ZipContent {
  fileName: string;
  snapshots: readonly HomeSnapshot[];
  stageFiles(directory: string, options: ProgressOptions): Promise<void>;
}

async function checkExportLimits(
  {files}: ExportPorts,
  snapshots: readonly HomeSnapshot[],
): Promise<void> {
  snapshots.forEach(({record}) => checkRowLimit(record));
  const mediaCount = snapshots.flatMap(({media}) => media).length;
  checkLimit('entries', mediaCount + snapshots.length);
  // Once for the zip, and once for the files that verification unpacks.
  await requireFreeSpace(files, 2 * sumByteCounts(snapshots));
}

async function shareZip(
  ports: ExportPorts,
  {fileName, snapshots, stageFiles}: ZipContent,
  options: ProgressOptions,
): Promise<ExportResult> {
  const {archive, files, sharing} = ports;
  await checkExportLimits(ports, snapshots);
  return runInTemporaryDirectory(files, async outputDirectory => {
    const zipPath = `${outputDirectory}/${fileName}`;
    await runInTemporaryDirectory(files, async directory => {
      await stageFiles(directory, scaleProgress(options, 0, 0.1));
      await archive.zipDirectory(
        directory,
        zipPath,
        scaleProgress(options, 0.1, 0.6),
      );
      throwIfCancelled(options.signal);
      await verifyZip(
        ports,
        zipPath,
        directory,
        scaleProgress(options, 0.6, 1),
      );
    });
    throwIfCancelled(options.signal);
    return sharing.shareFile(zipPath);
  });
}

/** Builds and verifies the package of one home, and opens the share sheet with it. */
export function exportPackage(
  ports: ExportPorts,
  snapshot: HomeSnapshot,
  preparedBy: string | null,
  options: ProgressOptions,
): Promise<ExportResult> {
  const home = {...snapshot.record.home, preparedBy};
  const preparedSnapshot = {...snapshot, record: {...snapshot.record, home}};
  const content: ZipContent = {
    fileName: createFileName(home.name, PACKAGE_EXTENSION),
    snapshots: [preparedSnapshot],
    stageFiles: (directory, stagingOptions) =>
      stageHome(ports, preparedSnapshot, directory, stagingOptions),
  };
  return shareZip(ports, content, options);
}

/** Builds and verifies one backup of all `snapshots`, and opens the share sheet with it. */
export function exportBackup(
  ports: ExportPorts,
  snapshots: readonly HomeSnapshot[],
  settings: BackupSettings,
  options: ProgressOptions,
): Promise<ExportResult> {
  const now = ports.clock.getNow();

  async function stageFiles(
    directory: string,
    stagingOptions: ProgressOptions,
  ) {
    const homes = [];
    for (const [index, snapshot] of snapshots.entries()) {
      const directoryName = `home-${index + 1}`;
      homes.push(directoryName);
      await stageHome(
        ports,
        snapshot,
        `${directory}/${directoryName}`,
        scaleProgress(
          stagingOptions,
          index / snapshots.length,
          (index + 1) / snapshots.length,
        ),
      );
    }
    await ports.files.writeText(
      `${directory}/${BACKUP_INDEX_FILE_NAME}`,
      serializeVersionedJson({settings, homes}, now),
    );
  }

  const fileName = `Hearthpin backup ${getCalendarDay(now)}.zip`;
  return shareZip(ports, {fileName, snapshots, stageFiles}, options);
}
