import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useMemo, useRef} from 'react';

import {ObjectRow} from '@/components/ObjectRow';
import {ZoneRow} from '@/components/zones/ZoneRow';
import type {
  ListedObject,
  ZoneOverview,
  ZoneWithCover,
} from '@/database/zoneOverview';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {PlaceOnPhotoButton} from '../components/PlaceOnPhotoButton';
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
  onAddPhoto(): unknown;
}

export function ZoneContentList({overview, onAddPhoto}: ZoneContentListProps) {
  const navigation = useAppNavigation();
  const list = useRef<FlashListRef<ContentItem>>(null);
  const items = useMemo(() => listContentItems(overview), [overview]);
  const {photos} = overview;
  const [firstPhoto] = photos;
  const markedZoneIds = new Set(
    photos.flatMap(photo => photo.regions).map(region => region.childZoneId),
  );

  function renderChildZone(zone: ZoneWithCover) {
    const markButton = firstPhoto && !markedZoneIds.has(zone.id) && (
      <PlaceOnPhotoButton
        verb="Mark"
        targetName={zone.name}
        editorParams={{photoId: firstPhoto.id, zoneIdToMark: zone.id}}
      />
    );
    return <ZoneRow zone={zone} accessory={markButton} />;
  }

  function renderObject(object: ListedObject) {
    const pinButton = firstPhoto && object.pinCount === 0 && (
      <PlaceOnPhotoButton
        verb="Pin"
        targetName={object.name}
        editorParams={{photoId: firstPhoto.id, objectIdToPin: object.id}}
      />
    );
    return (
      <ObjectRow
        object={object}
        accessory={pinButton}
        testID="zone-object-row"
        onPress={() => navigation.push('ObjectDetail', {objectId: object.id})}
      />
    );
  }

  function renderItem({item}: {item: ContentItem}) {
    switch (item.type) {
      case 'childZone':
        return renderChildZone(item.zone);
      case 'objectsHeader':
        return <ObjectsHeader overview={overview} />;
      case 'object':
        return renderObject(item.object);
    }
  }

  return (
    <FlashList
      ref={list}
      data={items}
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
