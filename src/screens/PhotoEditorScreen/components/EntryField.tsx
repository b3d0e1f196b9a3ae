import {useController} from 'react-hook-form';

import {Field} from '@/components/form/Field';
import {Input, type InputProps} from '@/components/form/Input';

interface EntryFieldProps extends InputProps {
  name: string;
  label: string;
}

/** A field too narrow for its error, which `EntryStatus` shows. Return keeps the keyboard open. */
export function EntryField({
  name,
  label,
  className,
  ...inputProps
}: EntryFieldProps) {
  const {field, fieldState} = useController<Record<string, string>>({name});
  return (
    <Field label={label} className={className}>
      <Input
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        isInvalid={fieldState.invalid}
        blurOnSubmit={false}
        {...inputProps}
      />
    </Field>
  );
}
