import Printer from 'lucide-react-native/icons/printer';
import Tags from 'lucide-react-native/icons/tags';

import {ProBadge} from '@/components/ProBadge';
import {useRequirePro} from '@/modals/paywall/useRequirePro';
import type {MenuAction} from '@/modals/useActionMenu';
import {useAppNavigation} from '@/navigation/useAppNavigation';

const PRINT_LAYOUTS = [
  {layout: 'register', label: 'Print register', icon: Printer},
  {layout: 'labels', label: 'Print labels', icon: Tags},
] as const;

export function usePrintActions(zoneId: string): MenuAction[] {
  const navigation = useAppNavigation();
  const requirePro = useRequirePro();
  return PRINT_LAYOUTS.map(({layout, label, icon}) => ({
    label,
    icon,
    trailing: <ProBadge />,
    async onSelect() {
      if (await requirePro('printing')) {
        navigation.push('PrintPreview', {layout, zoneId});
      }
    },
  }));
}
