import {Screen} from '@/components/Screen';

export function PrintPreviewScreen() {
  // NOT_IMPLEMENTED
  return <Screen title="PrintPreview" />;
}
