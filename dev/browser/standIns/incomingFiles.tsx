import {createId} from '@/models/ids';
import type {IncomingFiles} from '@/ports/incomingFiles';

import {files} from './files';
import {listFilePaths, writeFile} from './opfs';

const INBOX_DIRECTORY = '/Inbox';
const LAUNCH_PATH_KEY = 'standIn.launchFilePath';

const listeners = new Set<(path: string) => void>();

// As on the phone, a file launches the app once.
const launchFilePath = sessionStorage.getItem(LAUNCH_PATH_KEY);
sessionStorage.removeItem(LAUNCH_PATH_KEY);

export const incomingFiles: IncomingFiles = {
  getLaunchFilePath: async () => launchFilePath,
  listInboxPaths: async () =>
    listFilePaths().filter(path => path.startsWith(`${INBOX_DIRECTORY}/`)),
  addFileListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

async function copyToInbox(file: File): Promise<string> {
  const directory = `${INBOX_DIRECTORY}/${createId()}`;
  await files.makeDirectory(directory);
  await writeFile(`${directory}/${file.name}`, file);
  return `${directory}/${file.name}`;
}

function openInRunningApp(path: string) {
  listeners.forEach(listener => listener(path));
}

function launchAppWithFile(path: string) {
  sessionStorage.setItem(LAUNCH_PATH_KEY, path);
  location.reload();
}

function FileInput(props: {label: string; onReceive(path: string): void}) {
  return (
    <label style={{display: 'grid', gap: 4}}>
      {props.label}
      <input
        type="file"
        style={{width: '100%'}}
        onChange={async ({target}) => {
          for (const file of [...(target.files ?? [])]) {
            props.onReceive(await copyToInbox(file));
          }
          target.value = '';
        }}
      />
    </label>
  );
}

export function IncomingFileControl() {
  return (
    <>
      <FileInput
        label="AirDrop to the running app"
        onReceive={openInRunningApp}
      />
      <FileInput
        label="AirDrop to the closed app"
        onReceive={launchAppWithFile}
      />
    </>
  );
}
