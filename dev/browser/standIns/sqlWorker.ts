import initializeSqlite, {
  type Database,
  type SAHPoolUtil,
} from '@sqlite.org/sqlite-wasm';
import {expose} from 'comlink';

import type {SqlResult, SqlValue} from '@/ports/sql';

let pool: SAHPoolUtil | undefined;
let database: Database | undefined;

const sqlWorker = {
  async openDatabase() {
    if (database) {
      throw new Error('The database is already open');
    }
    pool ??= await (await initializeSqlite()).installOpfsSAHPoolVfs({});
    database = new pool.OpfsSAHPoolDb('/hearthpin.sqlite');
  },
  executeStatement(sql: string, parameters: SqlValue[]): SqlResult {
    if (!database) {
      throw new Error('The database is not open');
    }
    const rows = database.selectObjects(
      sql,
      parameters.length > 0 ? parameters : undefined,
    );
    return {rows, changedRowCount: database.changes()};
  },
  closeDatabase() {
    database?.close();
    database = undefined;
  },
  async deleteDatabase() {
    sqlWorker.closeDatabase();
    await pool?.wipeFiles();
  },
};

export type SqlWorker = typeof sqlWorker;

expose(sqlWorker);
