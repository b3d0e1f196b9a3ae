import {useAtom} from 'jotai';

import {preparedByAtom} from '@/atoms/preparedBy';
import {unitSystemAtom} from '@/atoms/settings';
import type {BackupSettings} from '@/models/handoff/backupIndex';

/** The returned function fills in the settings that the user has not chosen on this phone. */
export function useApplyBackupSettings() {
  const [unitSystem, setUnitSystem] = useAtom(unitSystemAtom);
  const [preparedBy, setPreparedBy] = useAtom(preparedByAtom);
  return (settings: BackupSettings) => {
    setUnitSystem(unitSystem ?? settings.unitSystem);
    setPreparedBy(preparedBy ?? settings.preparedBy);
  };
}
