import {wrap} from 'comlink';

import {UserFacingError} from '@/models/errors';
import type {SqlConnection, SqlEngine} from '@/ports/sql';

import {getSwitch} from '../switches';
import type {SqlWorker} from './sqlWorker';

// Long enough for the previous page to release its lock after a reload.
const LOCK_TIMEOUT_MS = 3000;

const worker = wrap<SqlWorker>(
  new Worker(new URL('./sqlWorker.ts', import.meta.url)),
);
let hasTabLock = false;

/** Only one tab can hold the database's file handles. The lock is held until the page closes. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(
        'database',
        {signal: AbortSignal.timeout(LOCK_TIMEOUT_MS)},
        () => {
          hasTabLock = true;
          resolve();
          return new Promise(() => undefined);
        },
      )
      .catch(() =>
        reject(
          new UserFacingError(
            'The preview is open in another tab. Close that tab, then try again.',
          ),
        ),
      );
  });
}

export const workerConnection: SqlConnection = {
  async executeStatement(sql, parameters) {
    if (
      /^\s*(insert|update|delete)/i.test(sql) &&
      getSwitch('disk') === 'full'
    ) {
      throw new Error('SQLITE_FULL: database or disk is full');
    }
    return worker.executeStatement(sql, parameters);
  },
  closeConnection: () => worker.closeDatabase(),
};

export const sqlEngine: SqlEngine = {
  async openConnection() {
    if (!hasTabLock) {
      await acquireTabLock();
    }
    await worker.openDatabase();
    return workerConnection;
  },
};

export function deleteDatabase(): Promise<void> {
  return worker.deleteDatabase();
}
