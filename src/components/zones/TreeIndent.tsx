import type {ReactNode} from 'react';
import {View} from 'react-native';

interface TreeIndentProps {
  /** 1 is not indented. */
  depth: number;
  children: ReactNode;
}

/** Indents a list row, with one vertical guide for each ancestor. */
export function TreeIndent({depth, children}: TreeIndentProps) {
  return (
    <View className="flex-row">
      {Array.from({length: depth - 1}, (_, index) => (
        <View
          key={index}
          pointerEvents="none"
          className="left-6.5 w-4 border-l-2 border-line"
        />
      ))}
      <View className="flex-1">{children}</View>
    </View>
  );
}
