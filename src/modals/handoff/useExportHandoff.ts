import {useRequirePro} from '@/modals/paywall/useRequirePro';
import {useAppNavigation} from '@/navigation/useAppNavigation';

/** The returned function opens the export summary of a home, after the paywall if needed. */
export function useExportHandoff(): (homeId: string) => Promise<void> {
  const requirePro = useRequirePro();
  const navigation = useAppNavigation();
  return async homeId => {
    if (await requirePro('handoff')) {
      navigation.push('ExportHandoff', {homeId});
    }
  };
}
