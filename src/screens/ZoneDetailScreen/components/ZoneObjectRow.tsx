import {LabelChip} from '@/components/LabelChip';
import {ObjectRow} from '@/components/ObjectRow';
import type {ListedObject} from '@/database/zoneOverview';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {PlaceOnPhotoButton} from './PlaceOnPhotoButton';

interface ZoneObjectRowProps {
  object: ListedObject;
  onPin(): unknown;
}

export function ZoneObjectRow({object, onPin}: ZoneObjectRowProps) {
  const navigation = useAppNavigation();
  const rowProps = {
    object,
    testID: 'zone-object-row',
    onPress: () => navigation.push('ObjectDetail', {objectId: object.id}),
  };
  if (object.pinCount > 0) {
    return <ObjectRow {...rowProps} />;
  }
  // The label goes under the name: beside the button, a long one would leave the name no width.
  return (
    <ObjectRow
      {...rowProps}
      trailing={null}
      accessory={
        <PlaceOnPhotoButton
          verb="Pin"
          targetName={object.name}
          onPress={onPin}
        />
      }>
      {object.physicalLabel !== null && (
        <LabelChip
          label={object.physicalLabel}
          className="mt-0.5 max-w-full self-start"
        />
      )}
    </ObjectRow>
  );
}
