import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';

import {ProBadge} from '@/components/ProBadge';
import type {HomeWithZoneCount} from '@/database/homes';
import {usePresentSheet} from '@/hooks/usePresentSheet';
import {useExportHandoff} from '@/modals/handoff/useExportHandoff';
import {useActionMenu} from '@/modals/useActionMenu';

import {DeleteHomeSheet} from './DeleteHomeSheet';
import {HomeNameSheet} from './HomeNameSheet';

/** The returned function offers Rename, Export handoff and Delete for `home`. */
export function useHomeMenu(onDeleted?: () => void) {
  const showMenu = useActionMenu();
  const presentSheet = usePresentSheet();
  const exportHandoff = useExportHandoff();

  async function deleteHome(home: HomeWithZoneCount) {
    const isDeleted = await presentSheet<boolean>(closeSheet => (
      <DeleteHomeSheet home={home} onClose={closeSheet} />
    ));
    if (isDeleted) {
      onDeleted?.();
    }
  }

  return (home: HomeWithZoneCount) =>
    showMenu<unknown>(home.name, [
      {
        label: 'Rename',
        icon: Pencil,
        onSelect: () =>
          presentSheet<string>(closeSheet => (
            <HomeNameSheet home={home} onClose={closeSheet} />
          )),
      },
      {
        label: 'Export handoff',
        icon: Share,
        trailing: <ProBadge />,
        onSelect: () => exportHandoff(home.id),
      },
      {
        label: 'Delete',
        icon: Trash,
        isDestructive: true,
        onSelect: () => deleteHome(home),
      },
    ]);
}
