import {useController} from 'react-hook-form';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {type Choice, ChoiceChips} from '@/components/ChoiceChips';
import {Field} from '@/components/form/Field';
import {Input} from '@/components/form/Input';
import type {IntervalUnit} from '@/models/rows';

const UNIT_CHOICES: Choice<IntervalUnit>[] = [
  {value: 'day', label: 'Days'},
  {value: 'week', label: 'Weeks'},
  {value: 'month', label: 'Months'},
  {value: 'year', label: 'Years'},
];

export function IntervalField() {
  const {field, fieldState} = useController<{intervalValue: string}>({
    name: 'intervalValue',
  });
  const {field: unitField} = useController<{intervalUnit: IntervalUnit}>({
    name: 'intervalUnit',
  });
  return (
    <Field label="Interval" error={fieldState.error?.message}>
      <View className="mb-1 flex-row items-center gap-3">
        <AppText>Every</AppText>
        <Input
          ref={field.ref}
          aria-label="Interval"
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          isInvalid={fieldState.invalid}
          keyboardType="number-pad"
          selectTextOnFocus
          className="w-20 pr-1"
        />
        <AppText className="flex-1">
          {Number(field.value) === 1 ? unitField.value : `${unitField.value}s`}
        </AppText>
      </View>
      <ChoiceChips
        label="Interval unit"
        choices={UNIT_CHOICES}
        value={unitField.value}
        onChange={unitField.onChange}
      />
    </Field>
  );
}
