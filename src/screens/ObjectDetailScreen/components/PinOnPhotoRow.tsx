import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';

import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {listZonePhotos} from '@/database/zoneContents';
import {useServices} from '@/hooks/useServices';
import {useAddPhotos} from '@/modals/photoSource/useAddPhotos';
import type {HomeObject} from '@/models/rows';
import {useAppNavigation} from '@/navigation/useAppNavigation';

/** Opens the editor on the zone's first photo. A zone with no photo gets one first. */
export function PinOnPhotoRow({object}: {object: HomeObject}) {
  const {db} = useServices();
  const navigation = useAppNavigation();
  const {pickAndAddPhotos, progress} = useAddPhotos(object.zoneId);

  async function openEditor() {
    let [photo] = await listZonePhotos(db, object.zoneId);
    if (!photo) {
      await pickAndAddPhotos();
      [photo] = await listZonePhotos(db, object.zoneId);
    }
    // The user may have left while the photos were being saved.
    if (photo && navigation.isFocused()) {
      navigation.push('PhotoEditor', {
        photoId: photo.id,
        objectIdToPin: object.id,
      });
    }
  }

  return (
    <ListRow
      title="Pin on photo"
      subtitle={progress?.label}
      leading={<IconTile icon={MapPinPlus} color="accent" />}
      onPress={openEditor}
    />
  );
}
