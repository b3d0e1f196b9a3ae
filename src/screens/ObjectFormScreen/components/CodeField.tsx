import type {ComponentProps} from 'react';

import {TextField} from '@/components/form/TextField';

/** For text copied from a label or a rating plate, which the keyboard must not correct. */
export function CodeField(props: ComponentProps<typeof TextField>) {
  return (
    <TextField
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      {...props}
    />
  );
}
