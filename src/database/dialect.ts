import {Mutex} from 'async-mutex';
import {
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';

import {getErrorMessage} from '@/models/errors';
import type {SqlConnection} from '@/ports/sql';

import {decodeRows, encodeParameter} from './columnCodecs';

/** Serialises statements and transactions on the single `connection`. */
function createDriver(connection: SqlConnection): Driver {
  const mutex = new Mutex();
  const queryRunner: DatabaseConnection = {
    async executeQuery<Row>(query: CompiledQuery) {
      const result = await connection.executeStatement(
        query.sql,
        query.parameters.map(encodeParameter),
      );
      return {
        rows: decodeRows(result.rows) as Row[],
        numAffectedRows: BigInt(result.changedRowCount),
      };
    },
    streamQuery() {
      throw new Error('SqlConnection does not support streaming queries');
    },
  };

  async function executeCommand(sql: string) {
    await connection.executeStatement(sql, []);
  }

  return {
    init: () => executeCommand('PRAGMA foreign_keys = ON'),
    async acquireConnection() {
      await mutex.acquire();
      return queryRunner;
    },
    releaseConnection: async () => mutex.release(),
    beginTransaction: () => executeCommand('BEGIN'),
    commitTransaction: () => executeCommand('COMMIT'),
    async rollbackTransaction() {
      try {
        await executeCommand('ROLLBACK');
      } catch (error) {
        // On a full disk SQLite has already rolled back; this error would hide that cause.
        if (!getErrorMessage(error).includes('no transaction is active')) {
          throw error;
        }
      }
    },
    destroy: () => connection.closeConnection(),
  };
}

export function createDialect(connection: SqlConnection): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => createDriver(connection),
    createIntrospector: db => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
