import {useSetAtom} from 'jotai';
import {type ReactNode, useCallback} from 'react';
import {Keyboard} from 'react-native';

import {openSheetsAtom} from '@/atoms/overlays';
import {createId} from '@/models/ids';

export type CloseSheet<Result> = (result?: Result) => void;

/** The returned function shows a sheet and resolves with the value passed to `closeSheet`. */
export function usePresentSheet() {
  const setOpenSheets = useSetAtom(openSheetsAtom);
  return useCallback(
    <Result>(renderSheet: (closeSheet: CloseSheet<Result>) => ReactNode) =>
      new Promise<Result | undefined>(resolve => {
        const id = createId();
        const content = renderSheet(result => {
          setOpenSheets(sheets => sheets.filter(sheet => sheet.id !== id));
          resolve(result);
        });
        Keyboard.dismiss();
        setOpenSheets(sheets => [...sheets, {id, content}]);
      }),
    [setOpenSheets],
  );
}
