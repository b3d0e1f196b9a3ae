import {NitroSQLite} from 'react-native-nitro-sqlite';

import {DATABASE_NAME} from '../../native-modules/sql';

/** The native connection outlives a JavaScript reload, and opening it a second time throws. */
export function closeStaleConnection() {
  try {
    NitroSQLite.native.close(DATABASE_NAME);
  } catch {
    // On the first load there is no connection to close.
  }
}
