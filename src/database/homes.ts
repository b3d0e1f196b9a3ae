import {sql} from 'kysely';

import {createId} from '@/models/ids';
import {sortNaturally} from '@/models/naturalOrder';
import type {Home} from '@/models/rows';
import type {ObjectResult} from '@/models/search/results';
import {flattenZoneTree, type ZoneTreeEntry} from '@/models/zoneTree';

import {findRow, insertRows, updateRow} from './rowQueries';
import type {Database} from './schema';
import {listEmergencyShutoffs} from './search/resultRows';
import {listZonesWithCovers, type ZoneWithCover} from './zoneOverview';

export interface HomeWithZoneCount extends Home {
  zoneCount: number;
}

export interface HomeSummary extends HomeWithZoneCount {
  openTaskCount: number;
  coverPath: string | null;
}

export interface HomeOverview {
  home: HomeWithZoneCount;
  zoneTree: ZoneTreeEntry<ZoneWithCover>[];
  shutoffs: ObjectResult[];
}

export async function listHomes(db: Database): Promise<Home[]> {
  const homes = await db.selectFrom('homes').selectAll().execute();
  return sortNaturally(homes, home => home.name);
}

export async function listHomeSummaries(db: Database): Promise<HomeSummary[]> {
  const {rows} = await sql<HomeSummary>`
    SELECT
      *,
      (SELECT count(*) FROM zones WHERE homeId = homes.id) AS zoneCount,
      (SELECT count(*) FILTER (WHERE status = 'open') FROM tasks WHERE homeId = homes.id) AS openTaskCount,
      (
        SELECT filePath FROM zones JOIN photos ON photos.zoneId = zones.id
        WHERE homeId = homes.id
        ORDER BY parentZoneId IS NOT NULL, zones.sortIndex, zones.id, photos.sortIndex, photos.id
        LIMIT 1
      ) AS coverPath
    FROM homes`.execute(db);
  return sortNaturally(rows, home => home.name);
}

export async function findHomeOverview(
  db: Database,
  homeId: string,
): Promise<HomeOverview | null> {
  const home = await findRow(db, 'homes', homeId);
  if (!home) {
    return null;
  }
  const zones = await listZonesWithCovers(db, 'homeId', homeId);
  return {
    home: {...home, zoneCount: zones.length},
    zoneTree: flattenZoneTree(zones),
    shutoffs: await listEmergencyShutoffs(db, homeId),
  };
}

export async function createHome(
  db: Database,
  name: string,
  now: Date,
): Promise<Home> {
  const createdAt = now.toISOString();
  const home: Home = {
    id: createId(),
    name,
    createdAt,
    updatedAt: createdAt,
    origin: 'local',
    preparedBy: null,
  };
  await insertRows(db, 'homes', [home]);
  return home;
}

export function renameHome(
  db: Database,
  homeId: string,
  name: string,
  now: Date,
): Promise<void> {
  return updateRow(db, 'homes', homeId, {name, updatedAt: now.toISOString()});
}
