import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import {IconButton} from '@/components/IconButton';
import {countObjectDependents} from '@/database/objects/dependentCounts';
import {deleteRow} from '@/database/rowQueries';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import {useServices} from '@/hooks/useServices';
import {useActionMenu} from '@/modals/useActionMenu';
import {useConfirm} from '@/modals/useConfirm';
import {useMoveObject} from '@/modals/zones/useMoveObject';
import {describeObjectDeletion} from '@/models/objects';
import type {HomeObject} from '@/models/rows';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function ObjectHeaderActions({object}: {object: HomeObject}) {
  const {db} = useServices();
  const navigation = useAppNavigation();
  const showMenu = useActionMenu();
  const confirmAction = useConfirm();
  const commitWrite = useCommitWrite();
  const moveObject = useMoveObject();

  async function deleteObject() {
    const counts = await countObjectDependents(db, object.id);
    const isConfirmed = await confirmAction({
      title: `Delete “${object.name}”?`,
      message: describeObjectDeletion(counts),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await commitWrite(async () => {
        await deleteRow(db, 'objects', object.id);
        navigation.goBack();
      });
    }
  }

  function showObjectMenu() {
    return showMenu<unknown>(object.name, [
      {
        label: 'Move object',
        icon: FolderInput,
        onSelect: () => moveObject(object),
      },
      {
        label: 'Delete object',
        icon: Trash,
        isDestructive: true,
        onSelect: deleteObject,
      },
    ]);
  }

  return (
    <>
      <IconButton
        label="Edit object"
        icon={Pencil}
        onPress={() => navigation.push('ObjectForm', {objectId: object.id})}
      />
      <IconButton
        label="Object options"
        icon={Ellipsis}
        onPress={showObjectMenu}
      />
    </>
  );
}
