import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';

import {useConfirmDiscard} from './useConfirmDiscard';

/** Asks before the screen is left while `hasChanges`. Call the returned function once they are saved. */
export function useUnsavedChangesGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isReleased = useRef(false);

  usePreventRemove(hasChanges, async ({data}) => {
    if (isReleased.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function releaseGuard() {
    isReleased.current = true;
  };
}
