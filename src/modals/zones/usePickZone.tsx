import {FlashList} from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import House from 'lucide-react-native/icons/house';
import {useState} from 'react';

import {Icon} from '@/components/Icon';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {Notice} from '@/components/Notice';
import {Sheet} from '@/components/Sheet';
import {TreeIndent} from '@/components/zones/TreeIndent';
import {ZONE_TYPE_ICONS} from '@/constant/icons';
import {type CloseSheet, usePresentSheet} from '@/hooks/usePresentSheet';
import type {Zone} from '@/models/rows';
import {flattenZoneTree} from '@/models/zoneTree';

export const TOP_LEVEL_LABEL = 'Top level';

interface ZoneRequest {
  title: string;
  homeZones: readonly Zone[];
  /** Null is the top level. */
  currentZoneId: string | null;
  allowTopLevel: boolean;
  /** Returns why `zoneId` cannot be picked. The sheet shows the reason and stays open. */
  findRefusal?(zoneId: string | null): string | null;
}

function ZonePickerSheet({
  title,
  homeZones,
  currentZoneId,
  allowTopLevel,
  findRefusal,
  onClose,
}: ZoneRequest & {onClose: CloseSheet<Zone | null>}) {
  const [refusal, setRefusal] = useState<string | null>(null);

  function selectZone(zone: Zone | null) {
    const newRefusal = findRefusal?.(zone?.id ?? null);
    if (newRefusal) {
      setRefusal(newRefusal);
    } else {
      onClose(zone);
    }
  }

  function renderOption(zone: Zone | null) {
    const isCurrent = (zone?.id ?? null) === currentZoneId;
    const name = zone?.name ?? TOP_LEVEL_LABEL;
    return (
      <ListRow
        title={name}
        aria-label={isCurrent ? `${name}, current` : name}
        leading={
          <IconTile
            icon={zone ? ZONE_TYPE_ICONS[zone.type] : House}
            color={isCurrent ? 'accent' : 'ink'}
          />
        }
        trailing={isCurrent && <Icon icon={Check} color="accent" />}
        hasChevron={false}
        onPress={() => (isCurrent ? onClose() : selectZone(zone))}
      />
    );
  }

  return (
    <Sheet
      title={title}
      isFullHeight
      onDismiss={onClose}
      footer={refusal !== null && <Notice tone="danger" message={refusal} />}>
      <FlashList
        data={flattenZoneTree(homeZones)}
        keyExtractor={entry => entry.zone.id}
        ListHeaderComponent={allowTopLevel ? renderOption(null) : null}
        renderItem={({item}) => (
          <TreeIndent depth={item.depth}>{renderOption(item.zone)}</TreeIndent>
        )}
      />
    </Sheet>
  );
}

/**
 * The returned function shows a home's zone tree. It resolves with the picked
 * zone, null for the top level, or undefined if the selection did not change.
 */
export function usePickZone() {
  const presentSheet = usePresentSheet();
  return (request: ZoneRequest) =>
    presentSheet<Zone | null>(closeSheet => (
      <ZonePickerSheet {...request} onClose={closeSheet} />
    ));
}
