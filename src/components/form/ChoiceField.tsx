import {useController} from 'react-hook-form';

import {type Choice, ChoiceChips} from '@/components/ChoiceChips';

import {Field} from './Field';

interface ChoiceFieldProps {
  name: string;
  label: string;
  choices: readonly Choice<string>[];
}

export function ChoiceField({name, label, choices}: ChoiceFieldProps) {
  const {field, fieldState} = useController<Record<string, string>>({name});
  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChoiceChips
        label={label}
        choices={choices}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
