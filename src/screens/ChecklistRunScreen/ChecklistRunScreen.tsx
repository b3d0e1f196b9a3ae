import {Screen} from '@/components/Screen';

export function ChecklistRunScreen() {
  // NOT_IMPLEMENTED
  return <Screen title="ChecklistRun" />;
}
