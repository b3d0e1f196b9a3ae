import ScanEye from 'lucide-react-native/icons/scan-eye';

import {AppText} from '@/components/AppText';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {ProBadge} from '@/components/ProBadge';
import {useServices} from '@/hooks/useServices';
import {useRequirePro} from '@/modals/paywall/useRequirePro';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function OpenArRow({zoneId}: {zoneId: string}) {
  const {ar} = useServices();
  const navigation = useAppNavigation();
  const requirePro = useRequirePro();

  async function openAr() {
    if (await requirePro('ar')) {
      navigation.push('Ar', {zoneId});
    }
  }

  if (!ar.isWorldTrackingSupported()) {
    return (
      <AppText className="px-5 py-3 text-detail text-muted">
        AR needs a newer iPhone
      </AppText>
    );
  }
  return (
    <ListRow
      aria-label="Open AR"
      title="Open AR"
      leading={<IconTile icon={ScanEye} />}
      trailing={<ProBadge />}
      onPress={openAr}
    />
  );
}
