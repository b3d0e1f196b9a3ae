import {Screen} from '@/components/Screen';

export function ImportScreen() {
  // NOT_IMPLEMENTED
  return <Screen title="Import" />;
}
