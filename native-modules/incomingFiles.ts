import {Linking} from 'react-native';

import type {IncomingFiles} from '@/ports/incomingFiles';

import {createBufferedEvent} from './bufferedEvent';
import {convertFileUrlToPath, isFileUrl} from './fileUrl';

const fileOpenedEvent = createBufferedEvent<string>();

Linking.addEventListener('url', ({url}) => {
  if (isFileUrl(url)) {
    fileOpenedEvent.emitValue(convertFileUrlToPath(url));
  }
});

export const incomingFiles: IncomingFiles = {
  async getLaunchFilePath() {
    const url = await Linking.getInitialURL();
    return url && isFileUrl(url) ? convertFileUrlToPath(url) : null;
  },
  addFileListener: fileOpenedEvent.setListener,
};
