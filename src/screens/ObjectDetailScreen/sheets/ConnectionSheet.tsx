import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';

import {TextField} from '@/components/form/TextField';
import type {Database} from '@/database/schema';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import type {CloseSheet} from '@/hooks/usePresentSheet';
import {FormSheet} from '@/modals/forms/FormSheet';
import {connectionSchema} from '@/models/rows';

const noteFormSchema = connectionSchema.pick({note: true});

interface ConnectionSheetProps {
  targetName: string;
  initialNote: string | null;
  writeNote(db: Database, note: string | null): Promise<void>;
  onClose: CloseSheet<void>;
}

export function ConnectionSheet({
  targetName,
  initialNote,
  writeNote,
  onClose,
}: ConnectionSheetProps) {
  const commitWrite = useCommitWrite();
  const form = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: {note: initialNote ?? ''},
  });
  return (
    <FormSheet
      title={`Connection to “${targetName}”`}
      form={form}
      onSave={({note}) => commitWrite(({db}) => writeNote(db, note))}
      onClose={onClose}>
      <TextField
        name="note"
        label="Note"
        placeholder="Optional"
        hint="The connection and its note show on both objects."
        multiline
      />
    </FormSheet>
  );
}
