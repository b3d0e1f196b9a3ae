import {Screen} from '@/components/Screen';

export function ArScreen() {
  // NOT_IMPLEMENTED
  return <Screen title="Ar" />;
}
