import {Screen} from '@/components/Screen';

export function ExportHandoffScreen() {
  // NOT_IMPLEMENTED
  return <Screen title="ExportHandoff" />;
}
