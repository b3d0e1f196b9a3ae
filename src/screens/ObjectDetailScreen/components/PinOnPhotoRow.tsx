import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';

import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {useAddPhotos} from '@/modals/photoSource/useAddPhotos';
import {usePlaceOnPhoto} from '@/modals/zones/usePlaceOnPhoto';
import type {HomeObject} from '@/models/rows';

export function PinOnPhotoRow({object}: {object: HomeObject}) {
  const {pickAndAddPhotos, progress} = useAddPhotos(object.zoneId);
  const placeOnPhoto = usePlaceOnPhoto(object.zoneId, pickAndAddPhotos);
  return (
    <ListRow
      title="Pin on photo"
      subtitle={progress?.label}
      leading={<IconTile icon={MapPinPlus} color="accent" />}
      onPress={() => placeOnPhoto({objectIdToPin: object.id})}
    />
  );
}
