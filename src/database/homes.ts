import {createId} from '@/models/ids';
import {sortNaturally} from '@/models/naturalOrder';
import type {Home} from '@/models/rows';

import {insertRows} from './rowQueries';
import type {Database} from './schema';

export async function listHomes(db: Database): Promise<Home[]> {
  return sortNaturally(
    await db.selectFrom('homes').selectAll().execute(),
    home => home.name,
  );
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
