import {Screen} from '@/components/Screen';

export function TaskFormScreen() {
  // NOT_IMPLEMENTED
  return <Screen title="TaskForm" />;
}
