import {View} from 'react-native';

import {PIN_DIAMETER} from '@/models/photoEditor/marks';

import {mergeClassNames} from '../mergeClassNames';

const CORNER_CLASS_NAMES = [
  '-left-2 -top-2',
  '-right-2 -top-2',
  '-bottom-2 -left-2',
  '-bottom-2 -right-2',
];

export function PinDot({isActive}: {isActive?: boolean}) {
  return (
    <View
      className={mergeClassNames(
        'rounded-full bg-scrim',
        isActive ? 'border-[3px] border-highlight p-1' : 'p-px',
      )}>
      <View
        className="rounded-full border-[3px] border-white bg-ember"
        style={{width: PIN_DIAMETER, height: PIN_DIAMETER}}
      />
    </View>
  );
}

interface RegionOutlineProps {
  isActive?: boolean;
  hasHandles?: boolean;
}

/** Fills its parent. The dark line under the light one keeps it visible on any photo. */
export function RegionOutline({isActive, hasHandles}: RegionOutlineProps) {
  return (
    <>
      <View className="absolute -inset-0.5 rounded-label border-4 border-scrim" />
      <View
        className={mergeClassNames(
          'absolute -inset-px rounded-label border-2',
          isActive ? 'border-highlight' : 'border-white',
        )}
      />
      {hasHandles &&
        CORNER_CLASS_NAMES.map(cornerClassName => (
          <View
            key={cornerClassName}
            className={mergeClassNames(
              'absolute h-4 w-4 rounded-[3px] border-2 border-chip bg-white',
              cornerClassName,
            )}
          />
        ))}
    </>
  );
}
