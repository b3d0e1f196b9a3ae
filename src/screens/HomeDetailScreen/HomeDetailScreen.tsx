import {Screen} from '@/components/Screen';

export function HomeDetailScreen() {
  // NOT_IMPLEMENTED
  return <Screen title="HomeDetail" />;
}
