import {Screen} from '@/components/Screen';

export function ObjectDetailScreen() {
  // NOT_IMPLEMENTED
  return <Screen title="ObjectDetail" />;
}
