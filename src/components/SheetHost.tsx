import {useAtomValue} from 'jotai';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {openSheetsAtom} from '@/atoms/overlays';

/**
 * Draws sheets over `children` as ordinary views. A native Modal would block
 * the system pickers and the share sheet while it closes.
 */
export function SheetHost({children}: {children: ReactNode}) {
  const sheets = useAtomValue(openSheetsAtom);
  return (
    <View className="flex-1 overflow-hidden">
      <View
        testID="sheet-layer"
        collapsable={false}
        aria-hidden={sheets.length > 0}
        className="flex-1">
        {children}
      </View>
      {sheets.map((sheet, index) => (
        <View
          key={sheet.id}
          testID="sheet-layer"
          collapsable={false}
          aria-hidden={index < sheets.length - 1}
          className="absolute inset-0">
          {sheet.content}
        </View>
      ))}
    </View>
  );
}
