import {useRef} from 'react';

import {useToast} from './useToast';

/** Wraps `action` so that calls are ignored while it is pending and a failure shows a toast. */
export function useAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => unknown,
) {
  const {showFailure} = useToast();
  const isPending = useRef(false);
  return async (...args: Arguments): Promise<void> => {
    if (isPending.current) {
      return;
    }
    isPending.current = true;
    try {
      await action(...args);
    } catch (error) {
      showFailure(error);
    } finally {
      isPending.current = false;
    }
  };
}
