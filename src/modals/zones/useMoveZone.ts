import {countParentRegions, moveZone} from '@/database/moves';
import {listHomeZones} from '@/database/zoneContents';
import {useServices} from '@/hooks/useServices';
import {describeZoneMove} from '@/models/removalText';
import type {Zone} from '@/models/rows';
import {findMoveRefusal} from '@/models/zoneTree';

import {useConfirmedMove} from './useConfirmedMove';
import {usePickZone} from './usePickZone';

/** The returned function asks for a new parent and moves `zone` there. */
export function useMoveZone() {
  const {db} = useServices();
  const pickZone = usePickZone();
  const confirmMove = useConfirmedMove();

  return async (zone: Zone): Promise<void> => {
    const homeZones = await listHomeZones(db, zone.homeId);
    const targetZone = await pickZone({
      title: `Move “${zone.name}” to`,
      homeZones,
      currentZoneId: zone.parentZoneId,
      allowTopLevel: true,
      findRefusal: zoneId => findMoveRefusal(homeZones, zone, zoneId),
    });
    if (targetZone === undefined) {
      return;
    }
    const parent = homeZones.find(({id}) => id === zone.parentZoneId);
    await confirmMove({
      targetZone,
      warning: parent
        ? describeZoneMove(parent.name, await countParentRegions(db, zone))
        : null,
      writeMove: () => moveZone(db, zone.id, targetZone?.id ?? null),
    });
  };
}
