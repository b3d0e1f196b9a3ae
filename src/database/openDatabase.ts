import {Kysely, sql} from 'kysely';

import {UserFacingError} from '@/models/errors';
import type {SqlEngine} from '@/ports/sql';

import {createDialect} from './dialect';
import {type Migration, MIGRATIONS} from './migrations';
import type {Database, Tables} from './schema';

async function migrateDatabase(db: Database, migrations: readonly Migration[]) {
  const {rows} = await sql<{user_version: number}>`PRAGMA user_version`.execute(
    db,
  );
  let version = rows[0]?.user_version ?? 0;
  if (version > migrations.length) {
    throw new UserFacingError(
      'Your records were saved by a newer version of Hearthpin. Update the app to open them.',
    );
  }
  for (const statements of migrations.slice(version)) {
    version += 1;
    await db.transaction().execute(async transaction => {
      for (const statement of [
        ...statements,
        `PRAGMA user_version = ${version}`,
      ]) {
        await sql.raw(statement).execute(transaction);
      }
    });
  }
}

/** Opens and migrates the database. On failure the connection is closed, so the call can be retried. */
export async function openDatabase(
  engine: SqlEngine,
  migrations = MIGRATIONS,
): Promise<Database> {
  const connection = await engine.openConnection();
  const db = new Kysely<Tables>({dialect: createDialect(connection)});
  try {
    await migrateDatabase(db, migrations);
    return db;
  } catch (error) {
    await connection.closeConnection();
    throw error;
  }
}
