import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import {IconButton} from '@/components/IconButton';
import {deleteRow} from '@/database/rowQueries';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import {useActionMenu} from '@/modals/useActionMenu';
import {useConfirm} from '@/modals/useConfirm';

const MENU_TEXTS = {
  readings: {
    editLabel: 'Edit reading range',
    deleteLabel: 'Delete reading range',
    consequence: 'You cannot undo this.',
  },
  connections: {
    editLabel: 'Edit note',
    deleteLabel: 'Delete connection',
    consequence: 'Both objects are kept. Only the link between them goes.',
  },
  documents: {
    editLabel: 'Rename document',
    deleteLabel: 'Delete document',
    consequence: 'Its file is removed from Hearthpin. You cannot undo this.',
  },
  serviceEntries: {
    editLabel: 'Edit service entry',
    deleteLabel: 'Delete service entry',
    consequence: 'You cannot undo this.',
  },
};

interface RecordMenuButtonProps {
  table: keyof typeof MENU_TEXTS;
  rowId: string;
  title: string;
  onEdit(): unknown;
}

/** Offers to edit or delete one of an object's records. */
export function RecordMenuButton({
  table,
  rowId,
  title,
  onEdit,
}: RecordMenuButtonProps) {
  const showMenu = useActionMenu();
  const confirmAction = useConfirm();
  const commitWrite = useCommitWrite();
  const {editLabel, deleteLabel, consequence} = MENU_TEXTS[table];

  async function deleteRecord() {
    const isConfirmed = await confirmAction({
      title: `${deleteLabel}?`,
      message: consequence,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await commitWrite(({db}) => deleteRow(db, table, rowId));
    }
  }

  return (
    <IconButton
      label={`Options: ${title}`}
      icon={Ellipsis}
      color="muted"
      onPress={() =>
        showMenu(title, [
          {label: editLabel, icon: Pencil, onSelect: onEdit},
          {
            label: deleteLabel,
            icon: Trash,
            isDestructive: true,
            onSelect: deleteRecord,
          },
        ])
      }
    />
  );
}
