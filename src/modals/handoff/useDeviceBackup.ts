import {useAtom} from 'jotai';

import {deviceBackupChoiceAtom} from '@/atoms/settings';
import {useServices} from '@/hooks/useServices';

/** Whether the phone's own backup includes the database and media. */
export function useDeviceBackup() {
  const {files} = useServices();
  const [choice, setChoice] = useAtom(deviceBackupChoiceAtom);

  async function setDeviceBackupEnabled(isEnabled: boolean) {
    // Set first: a native Switch reverts unless its value changes in the same render.
    setChoice(isEnabled ? 'included' : 'excluded');
    try {
      await files.setDeviceBackupEnabled(isEnabled);
    } catch (error) {
      setChoice(choice);
      throw error;
    }
  }

  return {choice, setDeviceBackupEnabled};
}
