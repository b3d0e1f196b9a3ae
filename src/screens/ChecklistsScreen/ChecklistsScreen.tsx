import {Screen} from '@/components/Screen';

export function ChecklistsScreen() {
  // NOT_IMPLEMENTED
  return <Screen title="Checklists" exitButton="none" />;
}
