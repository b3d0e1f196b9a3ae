import {Screen} from '@/components/Screen';

export function SettingsScreen() {
  // NOT_IMPLEMENTED
  return <Screen title="Settings" exitButton="none" />;
}
