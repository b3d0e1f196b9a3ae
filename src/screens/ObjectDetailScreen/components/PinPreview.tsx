import {View} from 'react-native';

import {PinDot} from '@/components/photoCanvas/MarkGlyphs';
import {PhotoImage} from '@/components/PhotoImage';
import {Touchable} from '@/components/Touchable';
import type {PinnedPhoto} from '@/database/objects/objectDetail';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {getPreviewBounds} from '@/models/pinPreview';
import {useAppNavigation} from '@/navigation/useAppNavigation';

/** The part of the photo around the object's pin. A press opens the photo and moves nothing. */
export function PinPreview({photo, pin}: PinnedPhoto) {
  const navigation = useAppNavigation();
  const {size, onLayout} = useLayoutSize();
  return (
    <Touchable
      aria-label="Open pinned photo"
      onLayout={onLayout}
      onPress={() => navigation.push('PhotoEditor', {photoId: photo.id})}
      className="h-36 overflow-hidden rounded-card bg-stage">
      {size && (
        <View className="absolute" style={getPreviewBounds(photo, pin, size)}>
          <PhotoImage filePath={photo.filePath} />
          <View
            className="absolute -ml-6 -mt-6 h-12 w-12 items-center justify-center"
            style={{left: `${pin.x * 100}%`, top: `${pin.y * 100}%`}}>
            <PinDot isActive />
          </View>
        </View>
      )}
    </Touchable>
  );
}
