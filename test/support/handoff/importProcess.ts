/** A child process that imports a package and stalls after a given call, for its parent to kill. */

import {importPackage} from '@/features/handoff/importHomes';
import {inspectArchive} from '@/features/handoff/inspectArchive';
import {openStorage} from '@/features/storage/openStorage';

import {createNodeArchive} from '../../../dev/node/nodeArchive';
import {createNodePorts} from '../../../dev/node/nodeStorage';
import {interceptPorts} from './interceptPorts';

const STALL_TIMEOUT_MS = 60_000;

async function importUntilCall(rootDirectory, zipPath, lastCallPrefix) {
  let isStarted = false;
  const ports = interceptPorts(
    {...createNodePorts(rootDirectory), archive: createNodeArchive()},
    async (name, runCall) => {
      const result = await runCall();
      if (isStarted && name.startsWith(lastCallPrefix)) {
        process.send('stalled');
        await new Promise(() => setTimeout(process.exit, STALL_TIMEOUT_MS));
      }
      return result;
    },
  );
  const phone = {...ports, ...(await openStorage(ports))};
  const {signal} = new AbortController();
  const content = await inspectArchive(phone, zipPath, signal);
  isStarted = true;
  await importPackage(phone, content, {signal, onProgress: () => undefined});
}

importUntilCall(...process.argv.slice(2));
