import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';

import {DateField} from '@/components/form/DateField';
import {TextField} from '@/components/form/TextField';
import {saveRow} from '@/database/objects/saveRow';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import type {CloseSheet} from '@/hooks/usePresentSheet';
import {useServices} from '@/hooks/useServices';
import {FormSheet} from '@/modals/forms/FormSheet';
import {getCalendarDay} from '@/models/calendarDay';
import {formatDecimal} from '@/models/decimalText';
import {createServiceEntryFormSchema} from '@/models/recordForms';
import type {ServiceEntry} from '@/models/rows';

interface ServiceEntrySheetProps {
  objectId: string;
  /** Absent for a new entry. */
  entry?: ServiceEntry;
  onClose: CloseSheet<void>;
}

export function ServiceEntrySheet({
  objectId,
  entry,
  onClose,
}: ServiceEntrySheetProps) {
  const {clock, device} = useServices();
  const commitWrite = useCommitWrite();
  const decimalMark = device.getDecimalMark();
  const form = useForm({
    resolver: zodResolver(createServiceEntryFormSchema(decimalMark)),
    defaultValues: {
      description: entry?.description ?? '',
      date: entry?.date ?? getCalendarDay(clock.getNow()),
      performedBy: entry?.performedBy ?? '',
      cost: formatDecimal(entry?.cost ?? null, decimalMark),
    },
  });

  function saveEntry(fields: Omit<ServiceEntry, 'id' | 'objectId'>) {
    return commitWrite(({db}) =>
      saveRow(db, 'serviceEntries', entry?.id, {objectId, ...fields}),
    );
  }

  return (
    <FormSheet
      title={entry ? 'Edit service entry' : 'New service entry'}
      form={form}
      onSave={saveEntry}
      onClose={onClose}>
      <TextField
        name="description"
        label="Description"
        placeholder="What was done"
        multiline
        autoFocus={!entry}
      />
      <DateField name="date" label="Date" />
      <TextField
        name="performedBy"
        label="Performed by"
        placeholder="Optional"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        name="cost"
        label="Cost"
        placeholder="Optional"
        keyboardType="decimal-pad"
      />
    </FormSheet>
  );
}
