import {open} from 'react-native-nitro-sqlite';

import type {SqlEngine} from '@/ports/sql';

import {DATA_DIRECTORY_NAME} from './files';

export const DATABASE_NAME = 'hearthpin.sqlite';

export const sqlEngine: SqlEngine = {
  async openConnection() {
    const database = open({name: DATABASE_NAME, location: DATA_DIRECTORY_NAME});
    return {
      async executeStatement(sql, parameters) {
        const result = await database.executeAsync(sql, parameters);
        // Each read of `result.results` would convert the rows from C++ again.
        return {rows: result.rows._array, changedRowCount: result.rowsAffected};
      },
      closeConnection: async () => database.close(),
    };
  },
};
