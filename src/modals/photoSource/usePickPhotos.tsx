import {useServices} from '@/hooks/useServices';
import type {PickedFile} from '@/ports/pickers';

interface PhotoRequest {
  title: string;
  allowMultiple: boolean;
}

/** The returned function offers the camera and the library. It resolves with temporary files, or none on cancel. */
export function usePickPhotos() {
  const {pickers} = useServices();
  // NOT_IMPLEMENTED: the source menu and the camera.
  return ({allowMultiple}: PhotoRequest): Promise<PickedFile[]> =>
    pickers.pickPhotos({allowMultiple});
}
