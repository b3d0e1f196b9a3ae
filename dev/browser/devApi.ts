import {Kysely} from 'kysely';

import {createDialect} from '@/database/dialect';
import {insertHomeRecord} from '@/database/rowQueries';
import type {Tables} from '@/database/schema';
import {finishWrite} from '@/features/storage/finishWrite';
import {resolveMediaPath} from '@/features/storage/mediaFiles';
import type {HomeRecord} from '@/models/homeRecord';
import type {SqlValue} from '@/ports/sql';
import type {PlatformServices} from '@/ServicesContext';

import {drawGrid} from '../sample/pictures/grid';
import {createSampleHome} from '../sample/sampleHome';
import {rasterizeSvg} from './standIns/images';
import {
  clearFileSystem,
  listFilePaths,
  readFile,
  writeFile,
} from './standIns/opfs';
import {deleteDatabase, workerConnection} from './standIns/sql';
import {setSwitch} from './switches';

/** What the dev controls and browser tests can do. Reload after a write: the app caches its reads. */
export function createDevApi({files, clock}: PlatformServices) {
  const db = new Kysely<Tables>({dialect: createDialect(workerConnection)});

  /** `svgByPhotoId` supplies the pictures; any other photo gets the test grid. */
  async function seedHome(
    record: HomeRecord,
    svgByPhotoId: Record<string, string> = {},
  ) {
    const jpegBySvg = new Map<string, Blob>();
    for (const photo of record.photos) {
      const svg = svgByPhotoId[photo.id] ?? drawGrid(photo);
      const jpeg = jpegBySvg.get(svg) ?? (await rasterizeSvg(svg, photo));
      jpegBySvg.set(svg, jpeg);
      await writeFile(resolveMediaPath(files, photo.filePath), jpeg);
    }
    await db
      .transaction()
      .execute(transaction => insertHomeRecord(transaction, record));
    await finishWrite({db, files});
  }

  return {
    files,
    listFilePaths,
    readFile,
    setSwitch,
    seedHome,
    async loadSampleHome() {
      const {record, svgByPhotoId} = createSampleHome(clock.getNow());
      await seedHome(record, svgByPhotoId);
    },
    async executeSql(sql: string, parameters: SqlValue[] = []) {
      return (await workerConnection.executeStatement(sql, parameters)).rows;
    },
    async resetData() {
      await deleteDatabase();
      await clearFileSystem();
      localStorage.clear();
    },
  };
}

export type DevApi = ReturnType<typeof createDevApi>;

declare global {
  interface Window {
    hearthpinDev: DevApi;
  }
}
