import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import {useController} from 'react-hook-form';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Field} from '@/components/form/Field';
import {Icon} from '@/components/Icon';
import {Touchable} from '@/components/Touchable';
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
  const parentName = parentPath.at(-1)?.name ?? TOP_LEVEL_LABEL;
  return (
    <Field
      label="Parent zone"
      hint="Optional: the room or panel that this zone is inside.">
      <Touchable
        aria-label={`Parent zone: ${parentName}`}
        onPress={pickParent}
        className="min-h-12 flex-row items-center gap-2 rounded-control border border-outline px-3 py-2">
        <View className="flex-1">
          <AppText>{parentName}</AppText>
          {parentPath.length > 1 && (
            <AppText
              numberOfLines={1}
              ellipsizeMode="head"
              className="text-caption text-muted">
              {formatBreadcrumb(parentPath.slice(0, -1))}
            </AppText>
          )}
        </View>
        <Icon icon={ChevronsUpDown} color="muted" size={18} />
      </Touchable>
    </Field>
  );
}
