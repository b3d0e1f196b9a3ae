import {UnavailableScreen} from '@/components/UnavailableScreen';
import {findObjectDetail} from '@/database/objects/objectDetail';
import {useDatabaseQuery} from '@/hooks/useDatabaseQuery';
import type {RouteProps} from '@/navigation/routes';

import {ObjectDetailView} from './components/ObjectDetailView';

export function ObjectDetailScreen({route}: RouteProps<'ObjectDetail'>) {
  const {objectId} = route.params;
  const detail = useDatabaseQuery(['objectDetail', objectId], db =>
    findObjectDetail(db, objectId),
  );
  if (!detail) {
    return <UnavailableScreen data={detail} noun="object" />;
  }
  return <ObjectDetailView detail={detail} />;
}
