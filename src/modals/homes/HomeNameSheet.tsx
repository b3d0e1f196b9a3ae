import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';

import {TextField} from '@/components/form/TextField';
import {createHome, renameHome} from '@/database/homes';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import type {CloseSheet} from '@/hooks/usePresentSheet';
import {FormSheet} from '@/modals/forms/FormSheet';
import {type Home, homeSchema} from '@/models/rows';

const homeNameSchema = homeSchema.pick({name: true});

interface HomeNameSheetProps {
  /** The home to rename. Without it the sheet creates a home. */
  home?: Home;
  /** Receives the id of the saved home. */
  onClose: CloseSheet<string>;
}

export function HomeNameSheet({home, onClose}: HomeNameSheetProps) {
  const commitWrite = useCommitWrite();
  const form = useForm({
    resolver: zodResolver(homeNameSchema),
    defaultValues: {name: home?.name ?? ''},
  });

  function saveHome({name}: Pick<Home, 'name'>) {
    return commitWrite(async ({db, clock}) => {
      if (home) {
        await renameHome(db, home.id, name, clock.getNow());
        return home.id;
      }
      return (await createHome(db, name, clock.getNow())).id;
    });
  }

  return (
    <FormSheet
      title={home ? 'Rename home' : 'New home'}
      form={form}
      onClose={onClose}
      onSave={saveHome}>
      {submitForm => (
        <TextField
          name="name"
          label="Name"
          placeholder="Flat, Cabin, 12 Oak Lane"
          autoFocus
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      )}
    </FormSheet>
  );
}
