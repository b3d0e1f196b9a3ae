import type {Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';

import {MAX_TEXT_SCALE} from '@/components/AppText';
import {mergeClassNames} from '@/components/mergeClassNames';
import {usePalette} from '@/hooks/usePalette';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
}

export function Input({isInvalid, className, ...props}: InputProps) {
  const palette = usePalette();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={palette.placeholder}
      selectionColor={palette.accent}
      className={mergeClassNames(
        // A size without a line height: iOS misaligns single-line input that has one.
        'min-h-12 rounded-control border px-3 py-3 text-[length:1rem] text-ink',
        isInvalid ? 'border-danger' : 'border-outline focus:border-ink',
        props.multiline && 'min-h-22',
        className,
      )}
      {...props}
    />
  );
}
