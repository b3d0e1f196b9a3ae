import {useSetAtom} from 'jotai';
import {useMemo} from 'react';

import {toastAtom} from '@/atoms/overlays';
import {describeFailure} from '@/models/errors';

export function useToast() {
  const setToast = useSetAtom(toastAtom);
  return useMemo(
    () => ({
      showToast: (text: string) => setToast({text, tone: 'info'}),
      showFailure: (error: unknown) =>
        setToast({text: describeFailure(error), tone: 'danger'}),
    }),
    [setToast],
  );
}
