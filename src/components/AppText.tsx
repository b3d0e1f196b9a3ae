import {Text, type TextProps} from 'react-native';

import {mergeClassNames} from './mergeClassNames';

export const MAX_TEXT_SCALE = 2;

/** Body text by default; `className` overrides size, weight and colour. */
export function AppText({className, ...props}: TextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      className={mergeClassNames('min-w-0 text-body text-ink', className)}
      {...props}
    />
  );
}
