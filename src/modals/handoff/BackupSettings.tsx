import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';

import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {SwitchRow} from '@/components/SwitchRow';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {useDeviceBackup} from './useDeviceBackup';
import {useImportFile} from './useImportFile';

/** The rows of the backup section in Settings, without its header. */
export function BackupSettings() {
  const navigation = useAppNavigation();
  const importFile = useImportFile();
  const {choice, setDeviceBackupEnabled} = useDeviceBackup();
  return (
    <>
      <ListRow
        title="Export backup"
        aria-label="Export backup"
        subtitle="Save all your homes as one file"
        leading={<IconTile icon={Archive} />}
        onPress={() => navigation.push('ExportBackup')}
      />
      <ListRow
        title="Restore backup"
        aria-label="Restore backup"
        subtitle="Add homes from a backup file"
        leading={<IconTile icon={ArchiveRestore} />}
        onPress={importFile}
      />
      <SwitchRow
        label="Include in iCloud Backup"
        description="Lets this iPhone’s own backup hold your homes and photos."
        value={choice === 'included'}
        onChange={setDeviceBackupEnabled}
        className="px-5 py-2.5"
      />
    </>
  );
}
