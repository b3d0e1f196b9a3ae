import {Screen} from '@/components/Screen';

export function ReplacePhotoScreen() {
  // NOT_IMPLEMENTED
  return <Screen title="ReplacePhoto" />;
}
