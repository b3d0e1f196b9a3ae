import {Screen} from '@/components/Screen';

export function SearchScreen() {
  // NOT_IMPLEMENTED
  return <Screen title="Search" exitButton="none" />;
}
