import {listZonePhotos} from '@/database/zoneContents';
import {useServices} from '@/hooks/useServices';
import {useAppNavigation} from '@/navigation/useAppNavigation';

type PlacementTarget = {objectIdToPin: string} | {zoneIdToMark: string};

/**
 * The returned function opens the editor on the first photo of `zoneId`, ready
 * to place `target`. It calls `pickAndAddPhotos` first if the zone has no photo.
 */
export function usePlaceOnPhoto(
  zoneId: string,
  pickAndAddPhotos: () => Promise<void>,
) {
  const {db} = useServices();
  const navigation = useAppNavigation();

  return async (target: PlacementTarget): Promise<void> => {
    let [photo] = await listZonePhotos(db, zoneId);
    if (!photo) {
      await pickAndAddPhotos();
      [photo] = await listZonePhotos(db, zoneId);
    }
    // The user may have left while the photos were being saved.
    if (photo && navigation.isFocused()) {
      navigation.push('PhotoEditor', {photoId: photo.id, ...target});
    }
  };
}
