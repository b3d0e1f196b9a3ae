import {UnavailableScreen} from '@/components/UnavailableScreen';
import {findEditedZone} from '@/database/marks/editorQueries';
import {useDatabaseQuery} from '@/hooks/useDatabaseQuery';
import type {RouteProps} from '@/navigation/routes';

import {PhotoEditor} from './sections/PhotoEditor';

export function PhotoEditorScreen({route}: RouteProps<'PhotoEditor'>) {
  const {photoId, objectIdToPin, zoneIdToMark} = route.params;
  const editedZone = useDatabaseQuery(['editedZone', photoId], db =>
    findEditedZone(db, photoId),
  );
  if (!editedZone) {
    return <UnavailableScreen data={editedZone} noun="photo" />;
  }
  return (
    <PhotoEditor
      key={photoId}
      editedZone={editedZone}
      objectToPin={editedZone.objects.find(({id}) => id === objectIdToPin)}
      zoneToMark={editedZone.childZones.find(({id}) => id === zoneIdToMark)}
    />
  );
}
