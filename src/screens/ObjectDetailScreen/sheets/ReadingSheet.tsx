import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';

import {ChoiceChips} from '@/components/ChoiceChips';
import {TextField} from '@/components/form/TextField';
import {saveRow} from '@/database/objects/saveRow';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import type {CloseSheet} from '@/hooks/usePresentSheet';
import {useServices} from '@/hooks/useServices';
import {useUnitSystem} from '@/hooks/useUnitSystem';
import {FormSheet} from '@/modals/forms/FormSheet';
import {formatDecimal} from '@/models/decimalText';
import {createReadingFormSchema, SUGGESTED_UNITS} from '@/models/recordForms';
import type {Reading} from '@/models/rows';

function LimitField({name, label}: {name: 'min' | 'max'; label: string}) {
  return (
    <TextField
      name={name}
      label={label}
      // The decimal keypad has no minus key.
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      className="flex-1"
    />
  );
}

interface ReadingSheetProps {
  objectId: string;
  /** Absent for a new reading. */
  reading?: Reading;
  onClose: CloseSheet<void>;
}

export function ReadingSheet({objectId, reading, onClose}: ReadingSheetProps) {
  const decimalMark = useServices().device.getDecimalMark();
  const {unitSystem} = useUnitSystem();
  const commitWrite = useCommitWrite();
  const form = useForm({
    resolver: zodResolver(createReadingFormSchema(decimalMark)),
    defaultValues: {
      name: reading?.name ?? '',
      min: formatDecimal(reading?.min ?? null, decimalMark),
      max: formatDecimal(reading?.max ?? null, decimalMark),
      unit: reading?.unit ?? '',
    },
  });

  function saveReading(fields: Omit<Reading, 'id' | 'objectId'>) {
    return commitWrite(({db}) =>
      saveRow(db, 'readings', reading?.id, {objectId, ...fields}),
    );
  }

  return (
    <FormSheet
      title={reading ? 'Edit reading range' : 'New reading range'}
      form={form}
      onSave={saveReading}
      onClose={onClose}>
      <TextField
        name="name"
        label="Name"
        placeholder="Such as Pressure"
        autoFocus={!reading}
      />
      <View className="flex-row items-end gap-3">
        <LimitField name="min" label="Minimum" />
        <LimitField name="max" label="Maximum" />
      </View>
      <View className="gap-2">
        <TextField
          name="unit"
          label="Unit"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <ChoiceChips
          label="Suggested units"
          choices={SUGGESTED_UNITS[unitSystem].map(unit => ({
            value: unit,
            label: unit,
          }))}
          value={form.watch('unit')}
          onChange={unit => form.setValue('unit', unit, {shouldDirty: true})}
        />
      </View>
    </FormSheet>
  );
}
