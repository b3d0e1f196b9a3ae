import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import type {ZoneOverview} from '@/database/zoneOverview';
import {useActionMenu} from '@/modals/useActionMenu';
import {useDeleteZone} from '@/modals/zones/useDeleteZone';
import {useMoveZone} from '@/modals/zones/useMoveZone';
import {useReorderSheets} from '@/modals/zones/useReorderSheets';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {usePrintActions} from './usePrintActions';

export function useZoneMenu(zoneId: string) {
  const navigation = useAppNavigation();
  const showMenu = useActionMenu();
  const moveZone = useMoveZone();
  const deleteZone = useDeleteZone(navigation.goBack);
  const {reorderZones} = useReorderSheets();
  // Repeated here because their rows come after an object list of any length.
  const printActions = usePrintActions(zoneId);

  return ({zone, childZones}: ZoneOverview) => {
    const reorderAction = {
      label: 'Reorder child zones',
      icon: ArrowUpDown,
      onSelect: () => reorderZones(childZones),
    };
    return showMenu<unknown>(zone.name, [
      {
        label: 'Edit zone',
        icon: Pencil,
        onSelect: () => navigation.push('ZoneForm', {zoneId}),
      },
      {label: 'Move zone', icon: FolderInput, onSelect: () => moveZone(zone)},
      ...(childZones.length > 1 ? [reorderAction] : []),
      ...printActions,
      {
        label: 'Delete zone',
        icon: Trash,
        isDestructive: true,
        onSelect: () => deleteZone(zone),
      },
    ]);
  };
}
