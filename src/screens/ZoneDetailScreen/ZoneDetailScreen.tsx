import {Screen} from '@/components/Screen';

export function ZoneDetailScreen() {
  // NOT_IMPLEMENTED
  return <Screen title="ZoneDetail" />;
}
