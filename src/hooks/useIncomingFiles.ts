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
    let lastOpenedPath: string | undefined;

    const isImportOpen = () =>
      container.getRootState()?.routes.some(({name}) => name === 'Import');

    const openNextFile = () => {
      const isBlocked = store.get(openSheetsAtom).length > 0 || isImportOpen();
      const path = isBlocked ? undefined : pendingPaths.shift();
      if (path !== undefined) {
        lastOpenedPath = path;
        container.dispatch(
          StackActions.push('Import', {path, isIncoming: true}),
        );
      }
    };

    function enqueueFile(path: string) {
      // The inbox also lists a file that the launch or an event has reported.
      const isOpen = path === lastOpenedPath && isImportOpen();
      if (isOpen || pendingPaths.includes(path)) {
        return;
      }
      pendingPaths.push(path);
      openNextFile();
      if (pendingPaths.length > 0) {
        showToast('A file has arrived. It opens when you finish here.');
      }
    }

    async function enqueueLaunchFiles() {
      const launchPath = await incomingFiles.getLaunchFilePath();
      if (launchPath !== null) {
        enqueueFile(launchPath);
      }
      (await incomingFiles.listInboxPaths()).forEach(enqueueFile);
    }

    // Deferred, so that the caller of a closing sheet navigates first.
    const scheduleNextFile = () =>
      pendingPaths.length > 0 && setTimeout(openNextFile, 0);

    enqueueLaunchFiles().catch(showFailure);
    const unsubscribers = [
      incomingFiles.addFileListener(enqueueFile),
      store.sub(openSheetsAtom, scheduleNextFile),
      container.addListener('state', scheduleNextFile),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [container, incomingFiles, store, showToast, showFailure]);
}
