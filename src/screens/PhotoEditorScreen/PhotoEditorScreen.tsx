import {Screen} from '@/components/Screen';

export function PhotoEditorScreen() {
  // NOT_IMPLEMENTED
  return <Screen title="PhotoEditor" />;
}
