import {View} from 'react-native';

import {AppText} from './AppText';
import {mergeClassNames} from './mergeClassNames';

interface LabelChipProps {
  label: string;
  /** A large chip wraps, so it always shows the whole label. */
  isLarge?: boolean;
  isHighlighted?: boolean;
  className?: string;
}

/** An object's physical label. It looks the same in lists, on pins and in the path. */
export function LabelChip({
  label,
  isLarge,
  isHighlighted,
  className,
}: LabelChipProps) {
  return (
    <View
      className={mergeClassNames(
        'rounded-label border border-outline bg-chip',
        isLarge ? 'max-w-full px-3 py-1' : 'max-w-28 px-1.5 py-px',
        className,
      )}>
      <AppText
        numberOfLines={isLarge ? undefined : 1}
        className={mergeClassNames(
          'font-bold',
          isLarge ? 'text-title' : 'text-detail',
          isHighlighted ? 'text-highlight' : 'text-white',
        )}>
        {label}
      </AppText>
    </View>
  );
}
