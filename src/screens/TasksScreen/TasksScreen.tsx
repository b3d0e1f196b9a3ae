import {Screen} from '@/components/Screen';

export function TasksScreen() {
  // NOT_IMPLEMENTED
  return <Screen title="Tasks" exitButton="none" />;
}
