import {Screen} from '@/components/Screen';

export function ChecklistFormScreen() {
  // NOT_IMPLEMENTED
  return <Screen title="ChecklistForm" />;
}
