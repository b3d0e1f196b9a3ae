import {Screen} from '@/components/Screen';

export function TaskDetailScreen() {
  // NOT_IMPLEMENTED
  return <Screen title="TaskDetail" />;
}
