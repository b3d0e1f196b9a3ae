import {useState} from 'react';

import type {EditedZone} from '@/database/marks/editorQueries';
import {createMarkedZone} from '@/database/marks/markWrites';
import {useAction} from '@/hooks/useAction';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import {usePresentSheet} from '@/hooks/usePresentSheet';
import type {Rect} from '@/models/geometry';
import {
  createRegionMark,
  DRAFT_ID,
  listUnmarkedTargets,
  type MarkShape,
} from '@/models/photoEditor/marks';
import type {Zone} from '@/models/rows';

import {RegionZoneSheet} from '../components/RegionZoneSheet';
import type {MarkHistory} from './useMarkHistory';

/** Asks which child zone a newly drawn region shows, and saves the region. */
export function useRegionPrompt(
  {zone, childZones}: EditedZone,
  photoId: string,
  {marks, commitEdit, recordEdit}: MarkHistory,
) {
  const presentSheet = usePresentSheet();
  const commitWrite = useCommitWrite();
  const [draft, setDraft] = useState<MarkShape | null>(null);

  async function markNewZone(
    values: Pick<Zone, 'name' | 'type'>,
    bounds: Rect,
  ) {
    const fields = {homeId: zone.homeId, parentZoneId: zone.id, ...values};
    recordEdit(
      await commitWrite(({db}) =>
        createMarkedZone(db, fields, photoId, bounds),
      ),
    );
  }

  const promptForZone = useAction(async (bounds: Rect) => {
    setDraft({id: DRAFT_ID, type: 'region', bounds});
    const existingZone = await presentSheet<Zone>(closeSheet => (
      <RegionZoneSheet
        zones={listUnmarkedTargets(childZones, marks, photoId)}
        onCreate={values => markNewZone(values, bounds)}
        onClose={closeSheet}
      />
    ));
    setDraft(null);
    if (existingZone) {
      const mark = createRegionMark(photoId, existingZone, bounds);
      void commitEdit({action: 'add', mark, isTargetNew: false});
    }
  });

  return {draft, promptForZone};
}
