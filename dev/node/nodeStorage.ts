import {mkdtempSync} from 'node:fs';
import {tmpdir} from 'node:os';

import {createNodeFileSystem} from './nodeFiles';
import {createNodeSqlEngine} from './nodeSql';

/** Real SQLite and real files under `rootDirectory`, for `openStorage`. The caller removes the directory. */
export function createNodePorts(
  rootDirectory = mkdtempSync(`${tmpdir()}/hearthpin-`),
) {
  const files = createNodeFileSystem(rootDirectory);
  const databasePath = `${files.dataDirectory}/hearthpin.sqlite`;
  return {
    rootDirectory,
    databasePath,
    files,
    sql: createNodeSqlEngine(databasePath),
  };
}
