import {Screen} from '@/components/Screen';

export function ZoneFormScreen() {
  // NOT_IMPLEMENTED
  return <Screen title="ZoneForm" />;
}
