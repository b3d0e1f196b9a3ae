import {type ReactNode, useState} from 'react';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {ListRow} from '@/components/ListRow';
import {PhotoImage} from '@/components/PhotoImage';
import {ReorderableList} from '@/components/ReorderableList';
import {Sheet} from '@/components/Sheet';
import {ZoneThumbnail} from '@/components/zones/ZoneThumbnail';
import {saveSortOrder} from '@/database/rowQueries';
import type {MarkedPhoto, ZoneWithCover} from '@/database/zoneOverview';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import {usePresentSheet} from '@/hooks/usePresentSheet';
import {formatPhotoMarks} from '@/models/removalText';

interface ReorderItem {
  id: string;
  title: string;
  subtitle?: string;
  thumbnail: ReactNode;
}

interface ReorderSheetProps {
  title: string;
  table: 'zones' | 'photos';
  initialItems: ReorderItem[];
  onClose(): void;
}

/** Saves each move at once, so dismissing the sheet loses nothing. */
function ReorderSheet({
  title,
  table,
  initialItems,
  onClose,
}: ReorderSheetProps) {
  const commitWrite = useCommitWrite();
  const [items, setItems] = useState(initialItems);

  async function saveOrder(orderedItems: ReorderItem[]) {
    const orderedIds = orderedItems.map(item => item.id);
    await commitWrite(({db}) => saveSortOrder(db, table, orderedIds));
    setItems(orderedItems);
  }

  return (
    <Sheet
      title={title}
      isFullHeight
      onDismiss={onClose}
      footer={<Button label="Done" onPress={onClose} />}>
      <ReorderableList
        items={items}
        getItemName={item => item.title}
        renderItem={item => (
          <ListRow
            title={item.title}
            subtitle={item.subtitle}
            leading={item.thumbnail}
            className="pr-1"
          />
        )}
        onReorder={saveOrder}
      />
    </Sheet>
  );
}

function createZoneItem(zone: ZoneWithCover): ReorderItem {
  return {
    id: zone.id,
    title: zone.name,
    thumbnail: <ZoneThumbnail zone={zone} />,
  };
}

function createPhotoItem(photo: MarkedPhoto, index: number): ReorderItem {
  return {
    id: photo.id,
    title: `Photo ${index + 1}`,
    subtitle: formatPhotoMarks({
      pinCount: photo.pins.length,
      regionCount: photo.regions.length,
    }),
    thumbnail: (
      <View className="h-18 w-24 overflow-hidden rounded-control bg-band">
        <PhotoImage filePath={photo.filePath} />
      </View>
    ),
  };
}

export function useReorderSheets() {
  const presentSheet = usePresentSheet();
  const presentReorderSheet = (props: Omit<ReorderSheetProps, 'onClose'>) =>
    presentSheet(closeSheet => (
      <ReorderSheet {...props} onClose={closeSheet} />
    ));
  return {
    reorderZones: (siblings: readonly ZoneWithCover[]) =>
      presentReorderSheet({
        title: 'Reorder zones',
        table: 'zones',
        initialItems: siblings.map(createZoneItem),
      }),
    reorderPhotos: (photos: readonly MarkedPhoto[]) =>
      presentReorderSheet({
        title: 'Reorder photos',
        table: 'photos',
        initialItems: photos.map(createPhotoItem),
      }),
  };
}
