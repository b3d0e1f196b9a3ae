import {useController} from 'react-hook-form';

import {Field} from './Field';
import {Input, type InputProps} from './Input';

interface TextFieldProps extends InputProps {
  /** The field's path in the enclosing form. */
  name: string;
  label: string;
  hint?: string;
}

export function TextField({
  name,
  label,
  hint,
  className,
  ...inputProps
}: TextFieldProps) {
  const {field, fieldState} = useController<Record<string, string | null>>({
    name,
  });
  return (
    <Field
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      className={className}>
      <Input
        ref={field.ref}
        aria-label={label}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        isInvalid={fieldState.invalid}
        {...inputProps}
      />
    </Field>
  );
}
