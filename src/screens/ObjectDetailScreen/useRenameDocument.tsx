import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {TextField} from '@/components/form/TextField';
import {updateRow} from '@/database/rowQueries';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import {type CloseSheet, usePresentSheet} from '@/hooks/usePresentSheet';
import {FormSheet} from '@/modals/forms/FormSheet';
import {requireText} from '@/models/fields';
import type {ObjectDocument} from '@/models/rows';

const titleFormSchema = z.object({title: requireText('Enter a title.')});

interface DocumentTitleSheetProps {
  document: ObjectDocument;
  onClose: CloseSheet<void>;
}

function DocumentTitleSheet({document, onClose}: DocumentTitleSheetProps) {
  const commitWrite = useCommitWrite();
  const form = useForm({
    resolver: zodResolver(titleFormSchema),
    defaultValues: {title: document.title},
  });
  return (
    <FormSheet
      title="Name this document"
      form={form}
      onSave={fields =>
        commitWrite(({db}) => updateRow(db, 'documents', document.id, fields))
      }
      onClose={onClose}>
      {submitForm => (
        <TextField
          name="title"
          label="Title"
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      )}
    </FormSheet>
  );
}

export function useRenameDocument() {
  const presentSheet = usePresentSheet();
  return (document: ObjectDocument) =>
    presentSheet<void>(closeSheet => (
      <DocumentTitleSheet document={document} onClose={closeSheet} />
    ));
}
