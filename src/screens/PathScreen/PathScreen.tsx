import {Screen} from '@/components/Screen';

export function PathScreen() {
  // NOT_IMPLEMENTED
  return <Screen title="Path" />;
}
