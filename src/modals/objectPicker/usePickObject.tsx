import {usePresentSheet} from '@/hooks/usePresentSheet';
import type {HomeObject} from '@/models/rows';

import {ObjectPickerSheet, type ObjectRequest} from './ObjectPickerSheet';

/** The returned function shows a searchable object list. It resolves with undefined on cancel. */
export function usePickObject() {
  const presentSheet = usePresentSheet();
  return (request: ObjectRequest) =>
    presentSheet<HomeObject>(closeSheet => (
      <ObjectPickerSheet request={request} onClose={closeSheet} />
    ));
}
