import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef} from 'react';

import {discardTemporaryPath} from '@/features/storage/temporaryFiles';
import {usePresentSheet} from '@/hooks/usePresentSheet';
import {useServices} from '@/hooks/useServices';
import {useToast} from '@/hooks/useToast';
import type {Transfer} from '@/modals/handoff/useTransfer';
import type {RouteParams} from '@/navigation/routes';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {type KeepFileChoice, KeepFileSheet} from './components/KeepFileSheet';

export type SourceFile = ReturnType<typeof useSourceFile>;

interface ImportOutcome {
  /** False if the file holds homes that were not added. */
  isComplete: boolean;
  message: string;
  showResult(): void;
}

/**
 * Owns the file behind the Import screen. A picked file is a copy and is removed
 * with the screen. An incoming one may be the only copy, so closing asks first.
 */
export function useSourceFile(
  {path, isIncoming}: RouteParams['Import'],
  transfer: Transfer,
) {
  const {files, sharing} = useServices();
  const navigation = useAppNavigation();
  const presentSheet = usePresentSheet();
  const {showToast, showFailure} = useToast();
  const closeAction = useRef<'ask' | 'keep' | 'remove'>(
    isIncoming ? 'ask' : 'remove',
  );

  useEffect(
    () => () => {
      if (closeAction.current === 'remove') {
        discardTemporaryPath(files, path);
      }
    },
    [files, path],
  );

  async function saveToFiles() {
    if ((await sharing.saveToFiles(path)) === 'shared') {
      closeAction.current = 'remove';
      showToast('Saved to Files');
    }
  }

  async function askForCloseAction() {
    const choice = await presentSheet<KeepFileChoice>(closeSheet => (
      <KeepFileSheet onClose={closeSheet} />
    ));
    if (choice === 'save') {
      await saveToFiles().catch(showFailure);
    } else if (choice !== undefined) {
      closeAction.current = choice === 'delete' ? 'remove' : 'keep';
    }
  }

  usePreventRemove(isIncoming, async ({data}) => {
    if (closeAction.current === 'ask' && transfer.isRunning) {
      // Not asked yet: an import that has already committed still removes the file.
      transfer.cancelTransfer();
    } else if (closeAction.current === 'ask') {
      await askForCloseAction();
    }
    if (closeAction.current !== 'ask') {
      navigation.dispatch(data.action);
    }
  });

  async function finishImport(outcome: ImportOutcome) {
    if (outcome.isComplete) {
      closeAction.current = 'remove';
      // Removed at once, so that a kill cannot offer an imported file again.
      await discardTemporaryPath(files, path);
    } else if (closeAction.current === 'ask') {
      // The screen closes even if the question is dismissed.
      closeAction.current = 'keep';
      await askForCloseAction();
    }
    showToast(outcome.message);
    if (navigation.isFocused()) {
      // Closed first, so that a changed form under it is in view when it asks to be discarded.
      navigation.goBack();
      outcome.showResult();
    }
  }

  return {isIncoming, saveToFiles, finishImport};
}
