import {UnavailableScreen} from '@/components/UnavailableScreen';
import {findRow} from '@/database/rowQueries';
import type {Database} from '@/database/schema';
import {listZoneObjects} from '@/database/zoneContents';
import {useDatabaseQuery} from '@/hooks/useDatabaseQuery';
import type {RouteParams, RouteProps} from '@/navigation/routes';

import {ObjectForm, type ObjectFormProps} from './components/ObjectForm';

async function loadFormProps(
  db: Database,
  params: RouteParams['ObjectForm'],
): Promise<ObjectFormProps | null> {
  const object =
    'objectId' in params ? await findRow(db, 'objects', params.objectId) : null;
  const zoneId = 'zoneId' in params ? params.zoneId : object?.zoneId;
  const zone = zoneId === undefined ? null : await findRow(db, 'zones', zoneId);
  return (
    zone && {object, zone, zoneObjects: await listZoneObjects(db, zone.id)}
  );
}

export function ObjectFormScreen({route: {params}}: RouteProps<'ObjectForm'>) {
  const formProps = useDatabaseQuery(['objectForm', params], db =>
    loadFormProps(db, params),
  );
  if (!formProps) {
    return (
      <UnavailableScreen
        data={formProps}
        noun={'objectId' in params ? 'object' : 'zone'}
      />
    );
  }
  return <ObjectForm {...formProps} />;
}
