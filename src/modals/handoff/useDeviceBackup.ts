import {useAtom} from 'jotai';

import {deviceBackupChoiceAtom} from '@/atoms/settings';
import {useServices} from '@/hooks/useServices';

/** Whether the phone's own backup includes the database and media. */
export function useDeviceBackup() {
  const {files} = useServices();
  const [choice, setChoice] = useAtom(deviceBackupChoiceAtom);

  async function setDeviceBackupEnabled(isEnabled: boolean) {
    await files.setDeviceBackupEnabled(isEnabled);
    setChoice(isEnabled ? 'included' : 'excluded');
  }

  return {choice, setDeviceBackupEnabled};
}
