import {usePresentSheet} from '@/hooks/usePresentSheet';
import {useServices} from '@/hooks/useServices';
import type {PickedFile} from '@/ports/pickers';

import {CameraOverlay, type CameraResult} from './CameraOverlay';
import {type PhotoSource, PhotoSourceSheet} from './PhotoSourceSheet';

interface PhotoRequest {
  title: string;
  allowMultiple: boolean;
}

/** The returned function offers the camera and the library. It resolves with temporary files, or none on cancel. */
export function usePickPhotos() {
  const {pickers} = useServices();
  const presentSheet = usePresentSheet();

  return async ({
    title,
    allowMultiple,
  }: PhotoRequest): Promise<PickedFile[]> => {
    const source = await presentSheet<PhotoSource>(closeSheet => (
      <PhotoSourceSheet title={title} onClose={closeSheet} />
    ));
    const result =
      source === 'camera'
        ? await presentSheet<CameraResult>(closeSheet => (
            <CameraOverlay allowMultiple={allowMultiple} onClose={closeSheet} />
          ))
        : source;
    return result === 'library'
      ? pickers.pickPhotos({allowMultiple})
      : (result ?? []);
  };
}
