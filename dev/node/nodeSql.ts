import Sqlite from 'better-sqlite3';

import type {SqlEngine, SqlRow} from '@/ports/sql';

export function createNodeSqlEngine(databasePath: string): SqlEngine {
  return {
    async openConnection() {
      const database = new Sqlite(databasePath);
      // better-sqlite3 enables foreign keys by default; the phone's build does not.
      database.pragma('foreign_keys = OFF');
      return {
        async executeStatement(sql, parameters) {
          const statement = database.prepare<unknown[], SqlRow>(sql);
          if (!statement.reader) {
            return {
              rows: [],
              changedRowCount: statement.run(parameters).changes,
            };
          }
          const rows = statement.all(parameters);
          return {rows, changedRowCount: statement.readonly ? 0 : rows.length};
        },
        async closeConnection() {
          database.close();
        },
      };
    },
  };
}
