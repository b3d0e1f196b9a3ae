import ScanEye from 'lucide-react-native/icons/scan-eye';

import {Button} from '@/components/Button';
import {findArSearchZoneId} from '@/database/arMaps';
import {useIsPro} from '@/hooks/useIsPro';
import {useServices} from '@/hooks/useServices';
import type {HomeObject} from '@/models/rows';
import {useAppNavigation} from '@/navigation/useAppNavigation';

/** Renders nothing without Pro or without world tracking. */
export function ArSearchButton({
  object,
}: {
  object: Pick<HomeObject, 'id' | 'zoneId'>;
}) {
  const {ar, db} = useServices();
  const navigation = useAppNavigation();
  const isPro = useIsPro();

  async function openArSearch() {
    const zoneId = await findArSearchZoneId(db, object);
    navigation.push('Ar', {zoneId, targetObjectId: object.id});
  }

  if (!isPro || !ar.isWorldTrackingSupported()) {
    return null;
  }
  return (
    <Button
      label="AR search"
      icon={ScanEye}
      variant="plain"
      isCompact
      onPress={openArSearch}
    />
  );
}
