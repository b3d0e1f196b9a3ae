import {moveToTemporaryDirectory} from '@/features/storage/temporaryFiles';
import {useServices} from '@/hooks/useServices';
import {useAppNavigation} from '@/navigation/useAppNavigation';

/** The returned function lets the user pick a package or a backup, and opens its preview. */
export function useImportFile(): () => Promise<void> {
  const {files, pickers} = useServices();
  const navigation = useAppNavigation();
  return async () => {
    const file = await pickers.pickFile();
    if (file) {
      const path = await moveToTemporaryDirectory(files, file.path);
      navigation.push('Import', {path, isIncoming: false});
    }
  };
}
