import {FlashList} from '@shopify/flash-list';

import {ObjectRow} from '@/components/ObjectRow';
import {Sheet} from '@/components/Sheet';
import {LIST_DRAW_DISTANCE} from '@/constant/lists';
import type {CloseSheet} from '@/hooks/usePresentSheet';
import type {ArLabel} from '@/models/ar/labels';
import type {HomeObject} from '@/models/rows';

interface ObjectChoiceSheetProps {
  objects: readonly HomeObject[];
  labels: readonly ArLabel[];
  closeSheet: CloseSheet<HomeObject>;
}

export function ObjectChoiceSheet({
  objects,
  labels,
  closeSheet,
}: ObjectChoiceSheetProps) {
  const placedIds = new Set(labels.map(({object}) => object.id));
  return (
    <Sheet title="Choose an object" isFullHeight onDismiss={closeSheet}>
      <FlashList
        data={objects}
        drawDistance={LIST_DRAW_DISTANCE}
        keyExtractor={object => object.id}
        renderItem={({item: object}) => (
          <ObjectRow
            object={object}
            subtitle={placedIds.has(object.id) ? 'Placed' : 'Not placed yet'}
            hasChevron={false}
            onPress={() => closeSheet(object)}
          />
        )}
      />
    </Sheet>
  );
}
