import {Keyboard} from 'react-native';

import type {ExportResult} from '@/features/handoff/exportHomes';
import {throwIfCancelled} from '@/features/handoff/progress';
import {
  type HomeSnapshot,
  takeSnapshots,
} from '@/features/handoff/takeSnapshots';
import {useDatabaseQuery} from '@/hooks/useDatabaseQuery';
import {useServices} from '@/hooks/useServices';
import {useToast} from '@/hooks/useToast';
import {useConfirm} from '@/modals/useConfirm';
import {formatCount} from '@/models/displayText';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import type {ProgressOptions} from '@/ports/archive';

import {useTransfer} from './useTransfer';

const MAX_LISTED_FILES = 20;

function useConfirmMissingMedia() {
  const confirmAction = useConfirm();
  return async (snapshots: readonly HomeSnapshot[]): Promise<boolean> => {
    const lines = snapshots.flatMap(({record, missingMedia}) =>
      missingMedia.map(({description}) =>
        snapshots.length > 1
          ? `• ${description} in “${record.home.name}”`
          : `• ${description}`,
      ),
    );
    if (lines.length === 0) {
      return true;
    }
    const pronoun = lines.length === 1 ? 'it' : 'them';
    const unlistedCount = lines.length - MAX_LISTED_FILES;
    return confirmAction({
      title: `${formatCount(lines.length, 'file is', 'files are')} no longer on this iPhone`,
      message: [
        ...lines.slice(0, MAX_LISTED_FILES),
        ...(unlistedCount > 0 ? [`• and ${unlistedCount} more`] : []),
        `\nAnything marked on ${pronoun} is left out too. Your own record does not change.`,
      ].join('\n'),
      confirmLabel: `Export without ${pronoun}`,
    });
  };
}

/** The state of an export screen, for the home with `homeId` or else for every home. */
export function useExport(successMessage: string, homeId?: string) {
  const services = useServices();
  const navigation = useAppNavigation();
  const {showToast} = useToast();
  const confirmMissingMedia = useConfirmMissingMedia();
  const transfer = useTransfer();
  const snapshots = useDatabaseQuery(['exportSnapshots', homeId], () =>
    takeSnapshots(services, homeId),
  );

  async function startExport(
    shareFile: (
      snapshots: HomeSnapshot[],
      options: ProgressOptions,
    ) => Promise<ExportResult>,
  ) {
    Keyboard.dismiss();
    await transfer.runTransfer(async options => {
      // A file may have gone missing since the summary was shown.
      const currentSnapshots = await takeSnapshots(services, homeId);
      throwIfCancelled(options.signal);
      if (!(await confirmMissingMedia(currentSnapshots))) {
        return;
      }
      if ((await shareFile(currentSnapshots, options)) === 'shared') {
        showToast(successMessage);
        // A file from another app may have opened on top in the meantime.
        if (navigation.isFocused()) {
          navigation.goBack();
        }
      }
    });
  }

  return {snapshots, transfer, startExport};
}
