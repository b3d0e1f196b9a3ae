import type {RouteProps} from '@/navigation/routes';

import {EditZoneForm} from './components/EditZoneForm';
import {NewZoneForm} from './components/NewZoneForm';

export function ZoneFormScreen({route: {params}}: RouteProps<'ZoneForm'>) {
  return 'zoneId' in params ? (
    <EditZoneForm {...params} />
  ) : (
    <NewZoneForm {...params} />
  );
}
