import {useAtomValue} from 'jotai';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Sparkles from 'lucide-react-native/icons/sparkles';

import {entitlementAtom} from '@/atoms/settings';
import {AppText} from '@/components/AppText';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {useClockValue} from '@/hooks/useClockValue';
import {useIsPro} from '@/hooks/useIsPro';
import {useRequirePro} from '@/modals/paywall/useRequirePro';
import {describeEntitlement} from '@/models/entitlement';

export function ProSection() {
  const entitlement = useAtomValue(entitlementAtom);
  const status = useClockValue(now => describeEntitlement(entitlement, now));
  const isPro = useIsPro();
  const requirePro = useRequirePro();
  return (
    <ListRow
      title={isPro ? 'Hearthpin Pro' : 'Get Hearthpin Pro'}
      leading={
        isPro ? (
          <IconTile icon={BadgeCheck} color="success" />
        ) : (
          <IconTile icon={Sparkles} color="accent" />
        )
      }
      onPress={isPro ? undefined : () => requirePro()}>
      <AppText className="text-detail text-muted">{status}</AppText>
    </ListRow>
  );
}
