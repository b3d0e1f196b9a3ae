import {Screen} from '@/components/Screen';

export function ObjectFormScreen() {
  // NOT_IMPLEMENTED
  return <Screen title="ObjectForm" />;
}
