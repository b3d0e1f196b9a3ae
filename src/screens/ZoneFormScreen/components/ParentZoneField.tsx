import {useController} from 'react-hook-form';

import {PickerField} from '@/components/form/PickerField';
import {listHomeZones} from '@/database/zoneContents';
import {useDatabaseQuery} from '@/hooks/useDatabaseQuery';
import {TOP_LEVEL_LABEL, usePickZone} from '@/modals/zones/usePickZone';
import {formatBreadcrumb} from '@/models/breadcrumb';
import type {Zone} from '@/models/rows';
import {findChildZoneRefusal, listZonePath} from '@/models/zoneTree';

/** Renders nothing for a home's first zone. */
export function ParentZoneField({homeId}: {homeId: string}) {
  const {field} = useController<Pick<Zone, 'parentZoneId'>>({
    name: 'parentZoneId',
  });
  const pickZone = usePickZone();
  const homeZones =
    useDatabaseQuery(['parentZoneChoices', homeId], db =>
      listHomeZones(db, homeId),
    ) ?? [];

  async function pickParent() {
    const parent = await pickZone({
      title: 'Parent zone',
      homeZones,
      currentZoneId: field.value,
      allowTopLevel: true,
      findRefusal: zoneId =>
        findChildZoneRefusal(listZonePath(homeZones, zoneId)),
    });
    if (parent !== undefined) {
      field.onChange(parent?.id ?? null);
    }
  }

  if (homeZones.length === 0) {
    return null;
  }
  const parentPath = listZonePath(homeZones, field.value);
  return (
    <PickerField
      label="Parent zone"
      valueText={parentPath.at(-1)?.name ?? TOP_LEVEL_LABEL}
      hint={
        parentPath.length > 1
          ? `In ${formatBreadcrumb(parentPath.slice(0, -1))}`
          : 'Optional: the room or panel that this zone is inside.'
      }
      onPress={pickParent}
    />
  );
}
