import {useState} from 'react';

import {addPhotos} from '@/features/photos/addPhotos';
import {discardTemporaryPath} from '@/features/storage/temporaryFiles';
import {useAction} from '@/hooks/useAction';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import {usePresentSheet} from '@/hooks/usePresentSheet';
import {useServices} from '@/hooks/useServices';
import {useConfirmRetry} from '@/modals/useConfirmRetry';
import {formatCount} from '@/models/displayText';
import type {PickedFile} from '@/ports/pickers';

import {UnreadableFilesSheet} from './UnreadableFilesSheet';
import {usePickPhotos} from './usePickPhotos';

interface Progress {
  label: string;
  fraction: number;
}

/** `progress` is null unless photos are being saved. */
export function useAddPhotos(zoneId: string) {
  const {files} = useServices();
  const pickPhotos = usePickPhotos();
  const commitWrite = useCommitWrite();
  const confirmRetry = useConfirmRetry();
  const presentSheet = usePresentSheet();
  const [progress, setProgress] = useState<Progress | null>(null);

  async function saveSources(sources: PickedFile[]) {
    const reportProgress = (sourceIndex: number) =>
      setProgress({
        label: `Adding photo ${sourceIndex + 1} of ${sources.length}`,
        fraction: sourceIndex / sources.length,
      });
    const {addedPhotoIds, unreadableNames, unsavedSources} = await commitWrite(
      services => addPhotos(services, zoneId, sources, reportProgress),
    );
    setProgress(null);
    if (unreadableNames.length > 0) {
      await presentSheet(closeSheet => (
        <UnreadableFilesSheet
          fileNames={unreadableNames}
          addedCount={addedPhotoIds.length}
          onClose={closeSheet}
        />
      ));
    }
    if (unsavedSources.length > 0) {
      await retryOrDiscardSources(unsavedSources);
    }
  }

  async function retryOrDiscardSources(sources: PickedFile[]) {
    const title = `${formatCount(sources.length, 'photo')} could not be saved`;
    if (await confirmRetry(title)) {
      await saveSources(sources);
    } else {
      await Promise.all(
        sources.map(({path}) => discardTemporaryPath(files, path)),
      );
    }
  }

  const pickAndAddPhotos = useAction(async () => {
    const sources = await pickPhotos({title: 'Add photo', allowMultiple: true});
    if (sources.length > 0) {
      await saveSources(sources);
    }
  });

  return {pickAndAddPhotos, progress};
}
