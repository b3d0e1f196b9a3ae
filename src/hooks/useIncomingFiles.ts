import {
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import {useStore} from 'jotai';
import {useContext, useEffect} from 'react';

import {openSheetsAtom} from '@/atoms/overlays';

import {useServices} from './useServices';
import {useToast} from './useToast';

/**
 * Opens files from other apps on top of the current screen, one at a time. A
 * file waits while a sheet is open, because the sheet may hold unsaved text.
 */
export function useIncomingFiles() {
  const {incomingFiles} = useServices();
  const container = useContext(NavigationContainerRefContext);
  const store = useStore();
  const {showToast, showFailure} = useToast();

  useEffect(() => {
    if (!container) {
      return;
    }
    const pendingPaths: string[] = [];

    const openNextFile = () => {
      const isBlocked =
        store.get(openSheetsAtom).length > 0 ||
        container.getCurrentRoute()?.name === 'Import';
      const path = isBlocked ? undefined : pendingPaths.shift();
      if (path !== undefined) {
        container.dispatch(
          StackActions.push('Import', {path, isIncoming: true}),
        );
      }
    };

    function enqueueFile(path: string | null) {
      if (path !== null) {
        pendingPaths.push(path);
        openNextFile();
        if (pendingPaths.length > 0) {
          showToast('A file has arrived. It opens when you finish here.');
        }
      }
    }

    // Deferred, so that the caller of a closing sheet navigates first.
    const scheduleNextFile = () =>
      pendingPaths.length > 0 && setTimeout(openNextFile, 0);

    incomingFiles.getLaunchFilePath().then(enqueueFile, showFailure);
    const unsubscribers = [
      incomingFiles.addFileListener(enqueueFile),
      store.sub(openSheetsAtom, scheduleNextFile),
      container.addListener('state', scheduleNextFile),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [container, incomingFiles, store, showToast, showFailure]);
}
