import {Linking} from 'react-native';

import type {IncomingFiles} from '@/ports/incomingFiles';

import {createBufferedEvent} from './bufferedEvent';
import {convertFileUrlToPath, isFileUrl} from './fileUrl';

const fileOpenedEvent = createBufferedEvent<string>();
let hasReportedLaunchFile = false;

Linking.addEventListener('url', ({url}) => {
  if (isFileUrl(url)) {
    fileOpenedEvent.emitValue(convertFileUrlToPath(url));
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
    return url && isFileUrl(url) ? convertFileUrlToPath(url) : null;
  },
  addFileListener: fileOpenedEvent.setListener,
};
