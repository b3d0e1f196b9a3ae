import {countObjectPlacements, moveObject} from '@/database/moves';
import {findRow} from '@/database/rowQueries';
import {listHomeZones} from '@/database/zoneContents';
import {useServices} from '@/hooks/useServices';
import {useToast} from '@/hooks/useToast';
import {describeObjectMove} from '@/models/removalText';
import type {HomeObject} from '@/models/rows';

import {useConfirmedMove} from './useConfirmedMove';
import {usePickZone} from './usePickZone';

/** The returned function asks for a zone and moves `object` there. */
export function useMoveObject() {
  const {db} = useServices();
  const pickZone = usePickZone();
  const confirmMove = useConfirmedMove();
  const {showToast} = useToast();

  return async (
    object: Pick<HomeObject, 'id' | 'name' | 'zoneId'>,
  ): Promise<void> => {
    const sourceZone = await findRow(db, 'zones', object.zoneId);
    const homeZones = sourceZone
      ? await listHomeZones(db, sourceZone.homeId)
      : [];
    if (homeZones.length < 2) {
      showToast('This home has no other zone. Add one, then move the object.');
      return;
    }
    const targetZone = await pickZone({
      title: `Move “${object.name}” to`,
      homeZones,
      currentZoneId: object.zoneId,
      allowTopLevel: false,
    });
    if (!targetZone) {
      return;
    }
    await confirmMove({
      targetZone,
      warning: describeObjectMove(await countObjectPlacements(db, object.id)),
      writeMove: () => moveObject(db, object.id, targetZone.id),
    });
  };
}
