import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {PhotoImage} from '@/components/PhotoImage';
import {Touchable} from '@/components/Touchable';
import type {MarkedPhoto} from '@/database/zoneOverview';
import {fitSize} from '@/models/geometry';
import {formatPhotoMarks} from '@/models/removalText';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {PhotoMarks} from './PhotoMarks';

export const PHOTO_CARD_HEIGHT = 228;
/** A 4:3 photo fills the card, and the next card stays partly visible on the smallest iPhone. */
const MAX_PHOTO_SIZE = {width: 304, height: PHOTO_CARD_HEIGHT};
const MIN_CARD_WIDTH = 128;

interface PhotoCardProps {
  photo: MarkedPhoto;
  index: number;
  photoCount: number;
  onShowMenu(): unknown;
}

export function PhotoCard({
  photo,
  index,
  photoCount,
  onShowMenu,
}: PhotoCardProps) {
  const navigation = useAppNavigation();
  const size = fitSize(photo, MAX_PHOTO_SIZE);
  const caption =
    formatPhotoMarks({
      pinCount: photo.pins.length,
      regionCount: photo.regions.length,
    }) || 'Tap to pin';
  return (
    <View className="mr-2 overflow-hidden rounded-card bg-stage">
      <Touchable
        aria-label={`Photo ${index + 1} of ${photoCount}, ${caption}`}
        testID="zone-photo"
        onPress={() => navigation.push('PhotoEditor', {photoId: photo.id})}
        onLongPress={onShowMenu}>
        <View
          className="items-center justify-center"
          style={{
            width: Math.max(size.width, MIN_CARD_WIDTH),
            height: PHOTO_CARD_HEIGHT,
          }}>
          <View pointerEvents="none" style={size}>
            <PhotoImage filePath={photo.filePath} />
            <PhotoMarks photo={photo} size={size} />
          </View>
        </View>
        <View className="absolute inset-x-2 bottom-2 items-start">
          <View className="rounded-card bg-scrim px-2.5 py-1">
            <AppText className="text-caption font-semibold text-white">
              {caption}
            </AppText>
          </View>
        </View>
      </Touchable>
      <Touchable
        aria-label={`Options for photo ${index + 1}`}
        onPress={onShowMenu}
        className="absolute right-0 top-0 h-11 w-11 items-center justify-center">
        <View className="rounded-full bg-scrim p-1">
          <Icon icon={Ellipsis} color="white" size={20} />
        </View>
      </Touchable>
    </View>
  );
}
