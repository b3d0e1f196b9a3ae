import {Screen} from '@/components/Screen';

export function ChecklistDetailScreen() {
  // NOT_IMPLEMENTED
  return <Screen title="ChecklistDetail" />;
}
