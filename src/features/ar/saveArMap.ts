import {replaceArMapRows} from '@/database/arMaps';
import type {ArLabel} from '@/models/ar/labels';
import {UserFacingError} from '@/models/errors';
import {createId} from '@/models/ids';
import {arAnchorSchema} from '@/models/rows';
import type {ArController} from '@/ports/ar';

import {
  commitMediaWrite,
  createMediaPath,
  type RecordStorage,
  resolveMediaPath,
} from '../storage/mediaFiles';

export interface ArRecording {
  zoneId: string;
  labels: readonly ArLabel[];
  controller: Pick<ArController, 'saveWorldMap'>;
}

/** Replaces the zone's map and all of its anchors, or on any failure changes neither. */
export async function saveArMap(
  storage: RecordStorage,
  {zoneId, labels, controller}: ArRecording,
): Promise<void> {
  const mapPath = createMediaPath('.armap');
  const anchors = labels.map(({object, transform}) =>
    arAnchorSchema.parse({
      id: createId(),
      zoneId,
      objectId: object.id,
      transform,
    }),
  );
  await commitMediaWrite(storage, {
    paths: [mapPath],
    async writeFiles() {
      const result = await controller.saveWorldMap(
        resolveMediaPath(storage.files, mapPath),
      );
      if (result === 'insufficientMap') {
        throw new UserFacingError(
          'Too little of the area has been scanned. Look around slowly, then save again.',
        );
      }
    },
    writeRows: transaction =>
      replaceArMapRows(transaction, zoneId, mapPath, anchors),
  });
}
