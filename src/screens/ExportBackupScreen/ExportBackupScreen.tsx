import {Screen} from '@/components/Screen';

export function ExportBackupScreen() {
  // NOT_IMPLEMENTED
  return <Screen title="ExportBackup" />;
}
