import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import {View} from 'react-native';

import type {MarkedPhoto} from '@/database/zoneOverview';

import {AddPhotoTile} from '../components/AddPhotoTile';
import {PHOTO_CARD_HEIGHT, PhotoCard} from '../components/PhotoCard';
import {usePhotoMenu} from '../hooks/usePhotoMenu';

interface PhotoStripProps {
  photos: MarkedPhoto[];
  onAddPhoto(): unknown;
  /** Called when `photos` grows, so that the parent can scroll the strip into view. */
  onPhotoAdded(): void;
}

export function PhotoStrip({
  photos,
  onAddPhoto,
  onPhotoAdded,
}: PhotoStripProps) {
  const showPhotoMenu = usePhotoMenu(photos);
  const list = useRef<FlashListRef<MarkedPhoto>>(null);
  const previousCount = useRef(photos.length);

  useEffect(() => {
    if (photos.length > previousCount.current) {
      list.current?.scrollToIndex({
        index: previousCount.current,
        viewPosition: 0.5,
        animated: true,
      });
      onPhotoAdded();
    }
    previousCount.current = photos.length;
  }, [photos.length, onPhotoAdded]);

  if (photos.length === 0) {
    return (
      <AddPhotoTile
        label="Photograph this zone"
        hint="Stand back so that all of it fits."
        className="mx-5 mb-1 min-h-40"
        onPress={onAddPhoto}
      />
    );
  }
  return (
    <View className="mb-1" style={{height: PHOTO_CARD_HEIGHT}}>
      <FlashList
        ref={list}
        horizontal
        data={photos}
        keyExtractor={photo => photo.id}
        showsHorizontalScrollIndicator={false}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={{paddingHorizontal: 20}}
        renderItem={({item: photo, index}) => (
          <PhotoCard
            photo={photo}
            index={index}
            photoCount={photos.length}
            onShowMenu={() => showPhotoMenu(photo)}
          />
        )}
        ListFooterComponent={
          <View style={{height: PHOTO_CARD_HEIGHT}}>
            <AddPhotoTile
              label="Add another angle"
              className="w-39 grow"
              onPress={onAddPhoto}
            />
          </View>
        }
      />
    </View>
  );
}
