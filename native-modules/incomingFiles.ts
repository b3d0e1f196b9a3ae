import {Linking} from 'react-native';
import RNFS from 'react-native-fs';

import type {IncomingFiles} from '@/ports/incomingFiles';

import {createBufferedEvent} from './bufferedEvent';
import {convertFileUrlToPath, isFileUrl} from './fileUrl';

const INBOX_DIRECTORY = `${RNFS.DocumentDirectoryPath}/Inbox`;

const fileOpenedEvent = createBufferedEvent<string>();
let hasReportedLaunchFile = false;

/** On a phone, a URL has /private/var where a directory listing has /var. */
function getCanonicalPath(url: string): string {
  return convertFileUrlToPath(url).replace(/^\/private/, '');
}

Linking.addEventListener('url', ({url}) => {
  if (isFileUrl(url)) {
    fileOpenedEvent.emitValue(getCanonicalPath(url));
  }
});

export const incomingFiles: IncomingFiles = {
  async getLaunchFilePath() {
    // Linking repeats the launch URL on every call, also after an import has deleted the file.
    if (hasReportedLaunchFile) {
      return null;
    }
    hasReportedLaunchFile = true;
    const url = await Linking.getInitialURL();
    return url && isFileUrl(url) ? getCanonicalPath(url) : null;
  },
  async listInboxPaths() {
    if (!(await RNFS.exists(INBOX_DIRECTORY))) {
      return [];
    }
    const entries = await RNFS.readDir(INBOX_DIRECTORY);
    return entries.filter(entry => entry.isFile()).map(entry => entry.path);
  },
  addFileListener: fileOpenedEvent.setListener,
};
