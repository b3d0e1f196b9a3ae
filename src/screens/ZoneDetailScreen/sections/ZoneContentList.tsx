import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useMemo, useRef} from 'react';

import {ZoneRow} from '@/components/zones/ZoneRow';
import {LIST_DRAW_DISTANCE} from '@/constant/lists';
import type {
  ListedObject,
  ZoneOverview,
  ZoneWithCover,
} from '@/database/zoneOverview';
import {usePlaceOnPhoto} from '@/modals/zones/usePlaceOnPhoto';

import {PlaceOnPhotoButton} from '../components/PlaceOnPhotoButton';
import {ZoneObjectRow} from '../components/ZoneObjectRow';
import {ChildZonesHeader, ObjectsHeader} from './ListHeaders';
import {PhotoStrip} from './PhotoStrip';
import {ToolsSection} from './ToolsSection';

type ContentItem =
  | {type: 'childZone'; key: string; zone: ZoneWithCover}
  | {type: 'objectsHeader'; key: string}
  | {type: 'object'; key: string; object: ListedObject};

function listContentItems({childZones, objects}: ZoneOverview): ContentItem[] {
  return [
    ...childZones.map((zone): ContentItem => ({
      type: 'childZone',
      key: zone.id,
      zone,
    })),
    {type: 'objectsHeader', key: 'objectsHeader'},
    ...objects.map((object): ContentItem => ({
      type: 'object',
      key: object.id,
      object,
    })),
  ];
}

interface ZoneContentListProps {
  overview: ZoneOverview;
  onAddPhoto(): Promise<void>;
}

export function ZoneContentList({overview, onAddPhoto}: ZoneContentListProps) {
  const placeOnPhoto = usePlaceOnPhoto(overview.zone.id, onAddPhoto);
  const list = useRef<FlashListRef<ContentItem>>(null);
  const items = useMemo(() => listContentItems(overview), [overview]);
  const {photos} = overview;
  const markedZoneIds = new Set(
    photos.flatMap(photo => photo.regions).map(region => region.childZoneId),
  );

  function renderChildZone(zone: ZoneWithCover) {
    const markButton = !markedZoneIds.has(zone.id) && (
      <PlaceOnPhotoButton
        verb="Mark"
        targetName={zone.name}
        onPress={() => placeOnPhoto({zoneIdToMark: zone.id})}
      />
    );
    return <ZoneRow zone={zone} accessory={markButton} />;
  }

  function renderItem({item}: {item: ContentItem}) {
    switch (item.type) {
      case 'childZone':
        return renderChildZone(item.zone);
      case 'objectsHeader':
        return <ObjectsHeader overview={overview} />;
      case 'object':
        return (
          <ZoneObjectRow
            object={item.object}
            onPin={() => placeOnPhoto({objectIdToPin: item.object.id})}
          />
        );
    }
  }

  return (
    <FlashList
      ref={list}
      data={items}
      drawDistance={LIST_DRAW_DISTANCE}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={renderItem}
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={
        <>
          <PhotoStrip
            photos={photos}
            onAddPhoto={onAddPhoto}
            onPhotoAdded={() => list.current?.scrollToTop({animated: true})}
          />
          <ChildZonesHeader overview={overview} />
        </>
      }
      ListFooterComponent={<ToolsSection zoneId={overview.zone.id} />}
    />
  );
}
