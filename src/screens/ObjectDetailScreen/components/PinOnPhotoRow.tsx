import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';

import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {listZonePhotos} from '@/database/zoneContents';
import {useServices} from '@/hooks/useServices';
import {useToast} from '@/hooks/useToast';
import type {HomeObject} from '@/models/rows';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function PinOnPhotoRow({object}: {object: HomeObject}) {
  const {db} = useServices();
  const navigation = useAppNavigation();
  const {showToast} = useToast();

  async function openEditor() {
    const [photo] = await listZonePhotos(db, object.zoneId);
    if (photo) {
      navigation.push('PhotoEditor', {
        photoId: photo.id,
        objectIdToPin: object.id,
      });
    } else {
      showToast('Add a photo to this zone first.');
    }
  }

  return (
    <ListRow
      title="Pin on photo"
      leading={<IconTile icon={MapPinPlus} color="accent" />}
      onPress={openEditor}
    />
  );
}
